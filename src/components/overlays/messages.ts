import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

import { announce } from '../accessibility/assistive';
import { acceptPress } from '../controls/double-tap';
import { TAB_BAR_HEIGHT } from '../theme/shape';
import { currentPalette } from '../theme/use-palette';
import { nativeSnackbar } from './native-snackbar';

export type Message = { text: string; action?: { label: string; onPress: () => void } };

const SHOWN_MS = 6000;

export const useMessage = create<{ message?: Message }>(() => ({}));

let expiry: ReturnType<typeof setTimeout> | undefined;

export function clearMessage(): void {
  clearTimeout(expiry);
  nativeSnackbar()?.dismiss();
  useMessage.setState({ message: undefined });
}

/** A passing message: the platform's snackbar where there is one, and the app's own bar elsewhere. */
export function showMessage(text: string, action?: Message['action']): void {
  // On iOS the snackbar would lie behind the keyboard, and it says nothing to VoiceOver.
  const snackbar = Keyboard.isVisible() ? undefined : nativeSnackbar();
  if (!snackbar) {
    clearTimeout(expiry);
    expiry = setTimeout(clearMessage, SHOWN_MS);
    return useMessage.setState({ message: { text, action } });
  }
  if (Platform.OS === 'ios') announce(text);
  const { ink, page } = currentPalette();
  snackbar.show({
    text,
    duration: SHOWN_MS,
    numberOfLines: 5,
    marginBottom: 2 * TAB_BAR_HEIGHT,
    backgroundColor: ink,
    textColor: page,
    action: action && {
      text: action.label,
      textColor: page,
      // Any tap dismisses the snackbar, so after a stray one it is shown again.
      onPress: () => (acceptPress() ? action.onPress() : showMessage(text, action)),
    },
  });
}
