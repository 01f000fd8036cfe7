import { cva, type VariantProps } from 'class-variance-authority';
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

// A browser lets a long word push out of a row unless the text may shrink to nothing.
const textClasses = cva('min-w-0', {
  variants: {
    variant: {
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
    },
    tone: TONE_COLOURS,
  },
});

type Variants = VariantProps<typeof textClasses>;
export type Tone = NonNullable<Variants['tone']>;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({
  variant = 'body',
  tone,
  className,
  ...text
}: TextProps & Variants & { ref?: Ref<NativeText> }) {
  const usualTone = variant === 'detail' || variant === 'eyebrow' ? 'quiet' : 'ink';
  return (
    <NativeText
      className={textClasses({ variant, tone: tone ?? usualTone, className })}
      style={variant === 'figure' || variant === 'amount' ? TABULAR : undefined}
      {...text}
    />
  );
}
