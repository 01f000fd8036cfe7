import { DAYS_IN_WEEK, daysOf, laterDay, shiftDay, type Day } from '@/domain/model/calendar';

import { DayPicker, type DayPickerProps } from './day-picker';
import { DayStrip } from './day-strip';
import { FieldLabel, FieldNote } from './text-field';

type Props = DayPickerProps & { today: Day; error?: string };

/** The last seven days of the range as chips, and a calendar for any earlier one. */
export function DayField({ today, error, ...picker }: Props) {
  const { min, max } = picker.range;
  const days = daysOf({ startDate: laterDay(min, shiftDay(max, 1 - DAYS_IN_WEEK)), endDate: max });
  return (
    <FieldLabel label="Date">
      <DayStrip
        days={days.map((day) => ({ day, detail: String(Number(day.slice(-2))) }))}
        today={today}
        value={picker.value}
        onChange={picker.onChange}
      />
      <DayPicker {...picker} />
      <FieldNote error={error} />
    </FieldLabel>
  );
}
