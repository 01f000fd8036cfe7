import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const tapHaptic = (): void => void impactAsync(ImpactFeedbackStyle.Light);
export const successHaptic = (): void => void notificationAsync(NotificationFeedbackType.Success);
