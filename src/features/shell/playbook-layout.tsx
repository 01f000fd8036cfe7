import { Stack } from 'expo-router';

export const PlaybookLayout = () => <Stack screenOptions={{ headerShown: false }} />;
