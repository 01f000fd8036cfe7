import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH, GUTTER } from './shape';
import { useTextScale } from './text-scale';

const CARD_INSET = 17;

/** The width inside a card. Known before layout, so that a screen is drawn in one pass. */
export const useCardWidth = (): number =>
  Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * (GUTTER + CARD_INSET);

/** The card width divided by the text scale, since large text leaves less room. */
export const useTextWidth = (): number => useCardWidth() / useTextScale();

/** Whether things that sit side by side should be stacked instead. */
export const useIsCompact = (): boolean => useTextWidth() < 220;
