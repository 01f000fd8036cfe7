import { spokenTime } from '@/domain/format/durations';
import { amountText, NUMBER_LOCALE } from '@/domain/format/numbers';
import { readDuration, type DurationField } from '@/domain/input/duration-reader';
import { readNumber } from '@/domain/input/number-reader';

// A field shows how its text was read, so that a misreading is seen before it is saved.

export function durationHint(text: string, field?: DurationField): string | undefined {
  const read = readDuration(text, field);
  return read.ok ? spokenTime(read.value) : undefined;
}

export const amountHint = (unit: string) => (text: string) => {
  const read = readNumber(text, NUMBER_LOCALE, unit);
  return read.ok ? amountText(read.value, unit) : undefined;
};
