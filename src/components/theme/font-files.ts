import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';

import { FONTS } from './shape';

export const FONT_FILES = {
  [FONTS.regular]: Figtree_400Regular,
  [FONTS.semi]: Figtree_600SemiBold,
  [FONTS.heavy]: Figtree_800ExtraBold,
  [FONTS.display]: SpaceGrotesk_700Bold,
  ...Feather.font,
};

/** The system's font stands in for one that fails. */
export const startLoadingFonts = (): void => void loadAsync(FONT_FILES).catch(() => undefined);
