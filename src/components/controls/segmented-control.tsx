import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { useIsCompact } from '../theme/widths';
import { Pressable } from './pressable';
import type { RadioGroupProps } from './radio-group';

/** Two or three options in one track. As `tabs` it switches views rather than setting a value. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  as = 'radios',
}: RadioGroupProps<Value> & { as?: 'radios' | 'tabs' }) {
  const isStacked = useIsCompact();
  return (
    <View
      role={as === 'tabs' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={clsx('rounded-button bg-sunken p-1', !isStacked && 'flex-row')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            grow={!isStacked}
            {...(as === 'tabs'
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            aria-label={option.spoken ?? option.label}
            onPress={() => onChange(option.value)}
            className={clsx(
              'flex-row items-center justify-center gap-1.5 rounded-control border px-1 py-1.5',
              isSelected ? 'border-line bg-raised' : 'border-transparent bg-sunken',
            )}
          >
            {option.icon && <Icon name={option.icon} tone="quiet" size={14} />}
            <Text variant="control" tone={isSelected ? 'ink' : 'quiet'} className="shrink text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
