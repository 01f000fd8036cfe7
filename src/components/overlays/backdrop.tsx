import { Pressable as NativePressable } from 'react-native';

import { useGuardedPress } from '../controls/double-tap';

/** For touch only. Keyboards and screen readers use the panel's own buttons. */
export const Backdrop = ({ onPress }: { onPress: () => void }) => (
  <NativePressable
    aria-hidden
    tabIndex={-1}
    className="absolute inset-0 bg-scrim"
    {...useGuardedPress(onPress)}
  />
);
