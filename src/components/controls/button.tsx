import { cva, type VariantProps } from 'class-variance-authority';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '../display/icon';
import { usePalette } from '../theme/use-palette';
import { Touch, type TouchProps } from './pressable';
import { Words, type Tone } from '../display/text';

const button = cva('flex-row items-center justify-center', {
  variants: {
    look: {
      main: 'bg-clay',
      outline: 'border border-line bg-card',
      chip: 'bg-sunken',
      wash: 'bg-clay-wash',
      danger: 'bg-stop',
      link: '',
    },
    size: {
      large: 'min-h-14 gap-2 rounded-button px-4 py-2',
      small: 'gap-1.5 rounded-control px-3 py-2',
      snug: 'gap-1.5 rounded-control py-2',
    },
    isDimmed: { true: 'opacity-40' },
  },
});

export type ButtonLook = NonNullable<VariantProps<typeof button>['look']>;

const TONES: Record<ButtonLook, Tone> = {
  main: 'on-clay',
  outline: 'ink',
  chip: 'ink',
  wash: 'clay',
  danger: 'on-clay',
  link: 'clay',
};

type ButtonProps = TouchProps & {
  label: string;
  look?: ButtonLook;
  size?: 'large' | 'small' | 'snug';
  icon?: IconName;
  iconAfter?: IconName;
  isBusy?: boolean;
};

export function Button({
  label,
  look = 'main',
  size = 'large',
  icon,
  iconAfter,
  isBusy,
  disabled,
  ...touch
}: ButtonProps) {
  const tone = TONES[look];
  return (
    <Touch
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={button({ look, size })}
      {...touch}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={size === 'large' ? 19 : 16} />
      )}
      <Words kind={size === 'large' ? 'heading' : 'control'} tone={tone} className="shrink text-center">
        {label}
      </Words>
      {iconAfter && <Icon name={iconAfter} tone={tone} />}
    </Touch>
  );
}

type IconButtonProps = TouchProps & {
  label: string;
  icon: IconName;
  look?: ButtonLook;
  size?: 'large' | 'snug';
  tone?: Tone;
};

export function IconButton({ label, icon, look = 'chip', size = 'snug', tone, ...touch }: IconButtonProps) {
  return (
    <Touch aria-label={label} className={button({ look, size, isDimmed: touch.disabled })} {...touch}>
      <Icon name={icon} tone={tone ?? TONES[look]} />
    </Touch>
  );
}

export function Spinner({ tone }: { tone: Tone }) {
  return <ActivityIndicator aria-hidden color={usePalette()[tone]} />;
}
