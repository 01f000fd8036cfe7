import { clsx } from 'clsx';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, TONE_BACKGROUNDS, type BackgroundTone, type IconName } from '../display/icon';
import { Text } from '../display/text';

export { GestureHandlerRootView as SwipeRoot } from 'react-native-gesture-handler';

const SwipeAction = ({ icon, label, tone }: { icon: IconName; label: string; tone: BackgroundTone }) => (
  <View
    aria-hidden
    className={clsx('w-24 items-center justify-center rounded-button', TONE_BACKGROUNDS[tone])}
  >
    <Icon name={icon} tone={tone} />
    <Text variant="caption" tone={tone}>
      {label}
    </Text>
  </View>
);

type Props = { id: string; onEdit: () => void; onDelete: () => void; children: ReactNode };

/** Swipe right to edit, left to delete. */
export function SwipeRow({ id, onEdit, onDelete, children }: Props) {
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      testID={id}
      leftThreshold={72}
      rightThreshold={72}
      renderLeftActions={() => <SwipeAction icon="edit-2" label="Edit" tone="keep" />}
      renderRightActions={() => <SwipeAction icon="trash-2" label="Delete" tone="danger" />}
      onSwipeableOpen={(direction) => {
        row.current?.close();
        if (direction === SwipeDirection.RIGHT) onEdit();
        else onDelete();
      }}
    >
      {children}
    </Swipeable>
  );
}
