import { shiftDay, type Day } from '@/domain/model/calendar';

import { RadioGroup } from '../controls/radio-group';
import { DayPicker, type DayPickerProps } from './day-picker';
import { FieldLabel, FieldNote } from './text-field';

export function DayField({ today, error, ...picker }: DayPickerProps & { today: Day; error?: string }) {
  const shortcuts = [
    { label: 'Today', value: today },
    { label: 'Yesterday', value: shiftDay(today, -1) },
  ].filter(({ value }) => value >= picker.range.min && value <= picker.range.max);

  return (
    <FieldLabel label="Date">
      {shortcuts.length > 0 && (
        <RadioGroup
          label="Day"
          options={shortcuts}
          cellWidth={90}
          value={picker.value}
          onChange={picker.onChange}
        />
      )}
      <DayPicker {...picker} />
      <FieldNote error={error} />
    </FieldLabel>
  );
}
