import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '../display/icon';
import { Words } from '../display/text';
import { useIsCramped } from '../theme/widths';
import { Touch } from './pressable';
import type { ChoicesProps } from './radio-group';

/** Two or three options in one track. As `tabs` it switches views rather than setting a value. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  as = 'radios',
}: ChoicesProps<Value> & { as?: 'radios' | 'tabs' }) {
  const isStacked = useIsCramped();
  return (
    <View
      role={as === 'tabs' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={clsx('rounded-button bg-sunken p-1', !isStacked && 'flex-row')}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <View key={option.label} className={isStacked ? undefined : 'flex-1'}>
            <Touch
              {...(as === 'tabs'
                ? { role: 'tab', 'aria-selected': isChosen }
                : { role: 'radio', 'aria-checked': isChosen })}
              aria-label={option.spoken ?? option.label}
              onPress={() => onChange(option.value)}
              className={clsx(
                'flex-row items-center justify-center gap-1.5 rounded-control border px-1 py-1.5',
                isChosen ? 'border-line bg-raised' : 'border-transparent bg-sunken',
              )}
            >
              {option.icon && <Icon name={option.icon} tone="quiet" size={14} />}
              <Words kind="control" tone={isChosen ? 'ink' : 'quiet'} className="shrink text-center">
                {option.label}
              </Words>
            </Touch>
          </View>
        );
      })}
    </View>
  );
}
