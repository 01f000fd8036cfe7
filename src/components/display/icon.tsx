import Feather from '@expo/vector-icons/Feather';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { usePalette } from '../theme/use-palette';
import type { Tone } from './text';

export type IconName = keyof typeof Feather.glyphMap;

/** The tones that have a tint of their own to sit on. */
export const WASHES = {
  ink: 'bg-sunken',
  quiet: 'bg-sunken',
  clay: 'bg-clay-wash',
  stop: 'bg-stop-wash',
  keep: 'bg-keep-wash',
  test: 'bg-test-wash',
  grow: 'bg-grow-wash',
};

export type WashTone = keyof typeof WASHES;

export function Icon({ name, size = 18, tone = 'ink' }: { name: IconName; size?: number; tone?: Tone }) {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

export function IconTile({
  name,
  tone = 'clay',
  isDisc,
}: {
  name: IconName;
  tone?: WashTone;
  isDisc?: boolean;
}) {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        WASHES[tone],
        isDisc ? 'h-14 w-14 rounded-full' : 'h-11 w-11 rounded-control',
      )}
    >
      <Icon name={name} tone={tone} size={isDisc ? 24 : 20} />
    </View>
  );
}
