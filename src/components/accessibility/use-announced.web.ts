import type { TextProps } from 'react-native';

export const useAnnounced = (message: string | undefined): TextProps => (message ? { role: 'alert' } : {});
