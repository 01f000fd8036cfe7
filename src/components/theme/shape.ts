export const COLUMN_WIDTH = 560;
export const GUTTER = 16;
export const TAB_BAR_HEIGHT = 62;

/** Each weight is a family of its own, registered under this name. */
export const FONTS = {
  regular: 'Figtree_400Regular',
  semi: 'Figtree_600SemiBold',
  heavy: 'Figtree_800ExtraBold',
  display: 'SpaceGrotesk_700Bold',
};

export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(20, 23, 31, 0.05)' },
  floating: { boxShadow: '0 8px 20px rgba(10, 14, 24, 0.16)' },
};

export const MOTION_MS = { press: 100, step: 200, value: 400 };
