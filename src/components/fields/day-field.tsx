import { shiftDay, type Day } from '@/domain/model/calendar';

import { Choices } from '../controls/radio-group';
import { DayPicker, type DayPickerProps } from './day-picker';
import { FieldNote, Labelled } from './text-field';

export function DayField({ today, error, ...picker }: DayPickerProps & { today: Day; error?: string }) {
  const shortcuts = [
    { label: 'Today', value: today },
    { label: 'Yesterday', value: shiftDay(today, -1) },
  ].filter(({ value }) => value >= picker.range.min && value <= picker.range.max);

  return (
    <Labelled label="Date">
      {shortcuts.length > 0 && (
        <Choices
          label="Day"
          options={shortcuts}
          cellWidth={90}
          value={picker.value}
          onChange={picker.onChange}
        />
      )}
      <DayPicker {...picker} />
      <FieldNote error={error} />
    </Labelled>
  );
}
