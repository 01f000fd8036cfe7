import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { namedDayText } from '@/domain/format/days';
import { dayOf, noonOf, type Day } from '@/domain/model/calendar';
import type { DayRange } from '@/domain/week/dates';

import { Pressable } from '../controls/pressable';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { usePalette } from '../theme/use-palette';

export type DayPickerProps = { value: Day; range: DayRange; onChange: (day: Day) => void };

export function DayPicker({ value, range, onChange }: DayPickerProps) {
  const [isOpen, setOpen] = useState(false);
  const { clay } = usePalette();
  const toggle = () => {
    Keyboard.dismiss();
    setOpen(!isOpen);
  };
  return (
    <>
      <Pressable
        aria-label={`Date, ${namedDayText(value)}`}
        aria-expanded={isOpen}
        onPress={toggle}
        className="flex-row items-center gap-2 rounded-control border border-line px-3 py-2.5"
      >
        <Text className="flex-1">{namedDayText(value)}</Text>
        <Icon name="calendar" tone="quiet" />
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          accentColor={clay}
          value={noonOf(value)}
          minimumDate={noonOf(range.min)}
          maximumDate={noonOf(range.max)}
          onValueChange={(_, date) => {
            setOpen(false);
            onChange(dayOf(date));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
