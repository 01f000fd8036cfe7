import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '../controls/button';
import { useTextRoom } from '../theme/widths';
import { agreesTo } from '../overlays/questions';

/** A screen opened by a link has nothing behind it, so it goes home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export const BackButton = () => <IconButton icon="chevron-left" label="Back" onPress={goBack} />;

/** A step's main button with Back beside it, as an icon where the words would not fit. */
export function StepButtons({ onBack, children }: { onBack?: () => void; children: ReactNode }) {
  const isTight = useTextRoom() < 280;
  return (
    <View className="flex-row items-center gap-2">
      {onBack && isTight && (
        <IconButton look="outline" size="large" icon="chevron-left" label="Back" onPress={onBack} />
      )}
      {onBack && !isTight && <Button look="outline" label="Back" onPress={onBack} />}
      {children}
    </View>
  );
}

export const agreesToDiscard = (): Promise<boolean> =>
  agreesTo(
    { title: 'Discard what you typed?', message: 'It has not been saved.', dismiss: 'Keep editing' },
    { label: 'Discard', look: 'danger' },
  );

/**
 * Asks before any way of leaving would lose typed text. Returns a function that saves once, however often it is
 * called, and then leaves without asking.
 */
export function useSaveAndLeave(hasUnsaved: boolean) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (isSaved.current || (await agreesToDiscard())) navigation.dispatch(data.action);
  });

  return (save: () => boolean, leave = goBack) => {
    if (isSaved.current) return;
    isSaved.current = save();
    if (isSaved.current) leave();
  };
}
