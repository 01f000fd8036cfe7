import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '../controls/button';
import { confirm } from '../overlays/questions';
import { useTextWidth } from '../theme/widths';

/** A screen opened by a link has nothing behind it, so it goes home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export const BackButton = () => <IconButton icon="chevron-left" label="Back" onPress={goBack} />;

/** A step's main button with Back beside it, as an icon where the words would not fit. */
export function StepButtons({ onBack, children }: { onBack?: () => void; children: ReactNode }) {
  const isTight = useTextWidth() < 280;
  return (
    <View className="flex-row items-center gap-2">
      {onBack && isTight && (
        <IconButton variant="outline" size="large" icon="chevron-left" label="Back" onPress={onBack} />
      )}
      {onBack && !isTight && <Button variant="outline" label="Back" onPress={onBack} />}
      {children}
    </View>
  );
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm(
    { title: 'Discard what you typed?', message: 'It has not been saved.', dismiss: 'Keep editing' },
    { label: 'Discard', variant: 'danger' },
  );

/**
 * Asks before any way of leaving would lose typed text. Returns a function that saves once, however often it is
 * called, and then leaves without asking.
 */
export function useSaveAndLeave(hasUnsaved: boolean) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (save: () => boolean, leave = goBack) => {
    if (isSaved.current) return;
    isSaved.current = save();
    if (isSaved.current) leave();
  };
}
