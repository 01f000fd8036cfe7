import { router } from 'expo-router';

import { showMessage } from '@/components/frames/messages';

export const offerTime = (areaName: string): void =>
  showMessage(`${areaName} has no time planned this week.`, {
    label: 'Move time',
    onPress: () => router.navigate('/plan'),
  });
