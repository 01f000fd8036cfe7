import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { IconButton, InlineLink } from '@/components/controls/button';
import { DayPicker } from '@/components/fields/day-picker';
import { FieldLabel, FieldNote } from '@/components/fields/text-field';
import { fullDayText } from '@/domain/format/days';
import { countText } from '@/domain/format/numbers';
import type { GoalInput, TypedGoal } from '@/domain/input/forms';
import { daysBetween, earlierDay, isDay, shiftDay } from '@/domain/model/calendar';
import { useToday } from '@/state/store';

const QUARTER_DAYS = 91;
const FURTHEST_DAYS = 3650;

/** Shown once there is a target, and one link until a date is wanted. */
export function TargetDateField({ control }: { control: Control<TypedGoal, unknown, GoalInput> }) {
  const today = useToday();
  const hasTarget = useWatch({ control, name: 'target' }).trim() !== '';
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'targetDate' });
  const [isOpen, setOpen] = useState(value !== '');
  function toggle() {
    onChange(isOpen ? '' : shiftDay(today, QUARTER_DAYS));
    setOpen(!isOpen);
  }

  if (!hasTarget) return null;
  if (!isOpen) {
    return <InlineLink icon="calendar" label="Add a target date" onPress={toggle} />;
  }
  const shown = isDay(value) ? value : today;
  return (
    <FieldLabel label="Reach it by">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <DayPicker
            value={value}
            range={{ min: earlierDay(shown, today), max: shiftDay(today, FURTHEST_DAYS) }}
            onChange={onChange}
          />
        </View>
        <IconButton icon="x" label="Remove the target date" onPress={toggle} />
      </View>
      <FieldNote
        error={fieldState.error?.message}
        hint={
          shown > today
            ? `${fullDayText(shown)}, in ${countText(daysBetween(today, shown), 'day')}`
            : undefined
        }
      />
    </FieldLabel>
  );
}
