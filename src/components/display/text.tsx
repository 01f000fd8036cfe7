import { clsx } from 'clsx';
import type { Ref } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

export const TONE_COLOURS = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  page: 'text-page',
  clay: 'text-clay',
  'on-clay': 'text-on-clay',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  stop: 'text-stop',
  keep: 'text-keep',
  test: 'text-test',
  grow: 'text-grow',
};

const VARIANTS = {
  hero: 'font-display text-hero',
  title: 'font-display text-title',
  headline: 'font-heavy text-hero',
  figure: 'font-heavy text-figure',
  heading: 'font-heavy text-heading',
  amount: 'font-heavy text-control',
  body: 'font-regular text-body',
  strong: 'font-semi text-body',
  control: 'font-semi text-control',
  detail: 'font-regular text-detail',
  caption: 'font-semi text-caption',
  small: 'font-semi text-eyebrow tracking-normal',
  eyebrow: 'font-heavy text-eyebrow uppercase',
};

export type Tone = keyof typeof TONE_COLOURS;
type Props = TextProps & { variant?: keyof typeof VARIANTS; tone?: Tone; ref?: Ref<NativeText> };

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({ variant = 'body', tone, className, ...text }: Props) {
  const usualTone = variant === 'detail' || variant === 'eyebrow' ? 'quiet' : 'ink';
  return (
    <NativeText
      // A browser lets a long word push out of a row unless the text may shrink to nothing.
      className={clsx('min-w-0', VARIANTS[variant], TONE_COLOURS[tone ?? usualTone], className)}
      style={variant === 'figure' || variant === 'amount' ? TABULAR : undefined}
      {...text}
    />
  );
}
