import { cva, type VariantProps } from 'class-variance-authority';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '../display/icon';
import { Text, type Tone } from '../display/text';
import { usePalette } from '../theme/use-palette';
import { Pressable, type PressableProps } from './pressable';

const button = cva('flex-row items-center justify-center', {
  variants: {
    variant: {
      primary: 'bg-clay',
      outline: 'border border-line bg-card',
      chip: 'bg-sunken',
      tonal: 'bg-clay-wash',
      danger: 'bg-danger',
      link: '',
    },
    size: {
      large: 'min-h-14 gap-2 rounded-button px-4 py-2',
      small: 'gap-1.5 rounded-control px-3 py-2',
      compact: 'gap-1.5 rounded-control py-2',
    },
    isDimmed: { true: 'opacity-40' },
  },
});

export type ButtonVariant = NonNullable<VariantProps<typeof button>['variant']>;

const TONES: Record<ButtonVariant, Tone> = {
  primary: 'on-clay',
  outline: 'ink',
  chip: 'ink',
  tonal: 'clay',
  danger: 'on-clay',
  link: 'clay',
};

type ButtonProps = PressableProps & {
  label: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small' | 'compact';
  icon?: IconName;
  iconAfter?: IconName;
  isBusy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  iconAfter,
  isBusy,
  disabled,
  ...pressable
}: ButtonProps) {
  const tone = TONES[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={button({ variant, size })}
      {...pressable}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={size === 'large' ? 19 : 16} />
      )}
      <Text
        variant={size === 'large' ? 'heading' : 'control'}
        tone={tone}
        className={icon ? 'shrink text-left' : 'shrink text-center'}
      >
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} tone={tone} />}
    </Pressable>
  );
}

type IconButtonProps = PressableProps & {
  label: string;
  icon: IconName;
  variant?: ButtonVariant;
  size?: 'large' | 'compact';
  tone?: Tone;
};

export function IconButton({
  label,
  icon,
  variant = 'chip',
  size = 'compact',
  tone,
  ...pressable
}: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      className={button({ variant, size, isDimmed: pressable.disabled })}
      {...pressable}
    >
      <Icon name={icon} tone={tone ?? TONES[variant]} />
    </Pressable>
  );
}

export function Spinner({ tone }: { tone: Tone }) {
  return <ActivityIndicator aria-hidden color={usePalette()[tone]} />;
}

/** A link between a card's rows. Its target reaches into the gaps, so it takes little more room than its text. */
export const InlineLink = (link: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) => (
  <View className="-my-2 items-start">
    <Button variant="link" size="compact" {...link} />
  </View>
);
