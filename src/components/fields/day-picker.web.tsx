import type { DayPickerProps } from './day-picker';

export const DayPicker = ({ value, range, onChange }: DayPickerProps) => (
  <input
    type="date"
    aria-label="Date"
    className="min-h-11 rounded-control border border-line bg-page px-3 py-2 font-regular text-body text-ink"
    value={value}
    min={range.min}
    max={range.max}
    onChange={({ target }) => onChange(target.value)}
  />
);
