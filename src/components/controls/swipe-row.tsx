import { clsx } from 'clsx';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, WASHES, type IconName, type WashTone } from '../display/icon';
import { Words } from '../display/text';

export { GestureHandlerRootView as SwipeRoot } from 'react-native-gesture-handler';

const Revealed = ({ icon, label, tone }: { icon: IconName; label: string; tone: WashTone }) => (
  <View aria-hidden className={clsx('w-24 items-center justify-center rounded-button', WASHES[tone])}>
    <Icon name={icon} tone={tone} />
    <Words kind="caption" tone={tone}>
      {label}
    </Words>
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
      renderLeftActions={() => <Revealed icon="edit-2" label="Edit" tone="keep" />}
      renderRightActions={() => <Revealed icon="trash-2" label="Delete" tone="stop" />}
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
