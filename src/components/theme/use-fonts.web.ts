import { loadAsync } from 'expo-font';

import { FONT_FILES } from './font-files';

// A browser redraws text as each font arrives, so nothing has to wait for them.
void loadAsync(FONT_FILES);

export const useAreFontsReady = (): boolean => true;
