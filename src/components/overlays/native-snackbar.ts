import { TurboModuleRegistry } from 'react-native';
import type { Snackbar } from 'react-native-snackbar';

/** The library throws on import where its native half is absent, as in Expo Go. */
export const nativeSnackbar = (): typeof Snackbar | undefined =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  TurboModuleRegistry.get('RNSnackbar') ? require('react-native-snackbar').Snackbar : undefined;
