import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { PALETTES, type Palette } from './palettes';

function subscribe(onChange: () => void) {
  const listening = Appearance.addChangeListener(onChange);
  return () => listening.remove();
}

export const currentPalette = (): Palette =>
  Appearance.getColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;

/** For what a class name cannot reach: icons, drawings and native controls. */
export const usePalette = (): Palette => useSyncExternalStore(subscribe, currentPalette);
