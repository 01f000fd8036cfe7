import { Pressable } from 'react-native';

/** For fingers only. Keyboards and screen readers use the panel's own buttons. */
export const Backdrop = ({ onPress }: { onPress: () => void }) => (
  <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-scrim" onPress={() => onPress()} />
);
