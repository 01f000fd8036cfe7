import { router } from 'expo-router';

import { showMessage } from '@/components/overlays/messages';
import { inSentence } from '@/domain/format/text';

export const offerTime = (areaName: string): void =>
  showMessage(`${inSentence(areaName)} has no time planned this week.`, {
    label: 'Move time',
    onPress: () => router.navigate('/plan'),
  });
