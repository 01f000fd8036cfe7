import { useFonts } from 'expo-font';

import { FONT_FILES } from './font-files';

/** A font that fails to load must not keep the app shut, so that counts as ready too. */
export function useAreFontsReady(): boolean {
  const [areLoaded, error] = useFonts(FONT_FILES);
  return areLoaded || error !== null;
}
