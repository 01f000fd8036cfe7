import Feather from '@expo/vector-icons/Feather';
import { clsx } from 'clsx';
import { Text as NativeText, View, type TextStyle } from 'react-native';

import { TONE_COLOURS, type Tone } from './text';

export type IconName = keyof typeof Feather.glyphMap;

/** The background that goes with each tone. */
export const TONE_BACKGROUNDS = {
  ink: 'bg-sunken',
  quiet: 'bg-sunken',
  clay: 'bg-clay-wash',
  danger: 'bg-danger-wash',
  warning: 'bg-warning-wash',
  success: 'bg-success-wash',
  stop: 'bg-stop-wash',
  keep: 'bg-keep-wash',
  test: 'bg-test-wash',
  grow: 'bg-grow-wash',
};

export type BackgroundTone = keyof typeof TONE_BACKGROUNDS;

type Props = { name: IconName; size?: number; tone?: Tone; className?: string; style?: TextStyle };

/** One glyph of the icon font. The library's component would check for the font at every icon. */
export const Icon = ({ name, size = 18, tone = 'ink', className, style }: Props) => (
  <NativeText
    aria-hidden
    allowFontScaling={false}
    className={clsx('web:select-none', TONE_COLOURS[tone], className)}
    style={{ fontFamily: Feather.getFontFamily(), fontSize: size, ...style }}
  >
    {String.fromCodePoint(Number(Feather.glyphMap[name]))}
  </NativeText>
);

export function IconTile({
  name,
  tone = 'clay',
  isRound,
}: {
  name: IconName;
  tone?: BackgroundTone;
  isRound?: boolean;
}) {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        TONE_BACKGROUNDS[tone],
        isRound ? 'h-14 w-14 rounded-full' : 'h-11 w-11 rounded-control',
      )}
    >
      <Icon name={name} tone={tone} size={isRound ? 24 : 20} />
    </View>
  );
}
