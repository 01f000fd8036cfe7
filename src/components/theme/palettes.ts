const light = {
  page: '#FFFFFF',
  card: '#F7F6F2',
  sunken: '#EDE9E2',
  raised: '#FFFFFF',
  line: '#E7E2DA',
  scrim: '#14171F80',
  ink: '#14171F',
  quiet: '#586174',
  clay: '#B8441A',
  'on-clay': '#FFFFFF',
  'clay-wash': '#FCECE6',
  // For lines and marks only: it is too light for text.
  ember: '#E26B3A',
  stop: '#B3362F',
  'stop-wash': '#FBE9E7',
  keep: '#4B5194',
  'keep-wash': '#EBECF8',
  test: '#855600',
  'test-wash': '#FDF1D6',
  grow: '#1F7048',
  'grow-wash': '#E3F3EA',
};

const dark: typeof light = {
  page: '#0E1B2E',
  card: '#1B2A42',
  sunken: '#142238',
  raised: '#2B3A55',
  line: '#2B3A55',
  scrim: '#03070EB3',
  ink: '#E8ECF2',
  quiet: '#A3AEC2',
  clay: '#F58B5C',
  'on-clay': '#0E1B2E',
  'clay-wash': '#3D2F35',
  ember: '#E26B3A',
  stop: '#FC8C9B',
  'stop-wash': '#402C40',
  keep: '#A5ABFF',
  'keep-wash': '#2B3560',
  test: '#FBBF24',
  'test-wash': '#3C3A33',
  grow: '#4ADEA5',
  'grow-wash': '#1A4147',
};

// Status colours share the decisions' hues.
const withStatusColours = (colours: typeof light) => ({
  ...colours,
  danger: colours.stop,
  'danger-wash': colours['stop-wash'],
  warning: colours.test,
  'warning-wash': colours['test-wash'],
  success: colours.grow,
  'success-wash': colours['grow-wash'],
});

export type Palette = ReturnType<typeof withStatusColours>;

/** The only place where the theme's colours are written. Class names, charts and navigation all read it. */
export const PALETTES = { light: withStatusColours(light), dark: withStatusColours(dark) };
