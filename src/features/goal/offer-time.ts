import { router } from 'expo-router';

import { showMessage } from '@/components/overlays/messages';
import { isolateRtl } from '@/domain/format/text';

export const offerTime = (areaName: string): void =>
  showMessage(`${isolateRtl(areaName)} has no time planned this week.`, {
    label: 'Move time',
    onPress: () => router.navigate('/plan'),
  });
