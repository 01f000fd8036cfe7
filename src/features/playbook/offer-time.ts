import { router } from 'expo-router';

import { showMessage } from '@/components/frames/messages';
import { inSentence } from '@/domain/wording';

export const offerTime = (areaName: string): void =>
  showMessage(`${inSentence(areaName)} has no time planned this week.`, {
    label: 'Move time',
    onPress: () => router.navigate('/plan'),
  });
