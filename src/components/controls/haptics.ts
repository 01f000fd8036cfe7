import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const feelLog = (): void => void impactAsync(ImpactFeedbackStyle.Light);
export const feelSuccess = (): void => void notificationAsync(NotificationFeedbackType.Success);
