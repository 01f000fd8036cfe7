import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { DocumentStore } from './document-store';

export const phoneStore = new DocumentStore(AsyncStorage, randomUUID);
