import { spokenTime } from '@/domain/format/durations';
import { amountText, NUMBER_LOCALE } from '@/domain/format/numbers';
import { readDuration, type DurationField } from '@/domain/input/duration-reader';
import { readNumber } from '@/domain/input/number-reader';

// A field says back what it understood, so that a misreading is seen before it is saved.

export function echoDuration(text: string, field?: DurationField): string | undefined {
  const read = readDuration(text, field);
  return read.ok ? spokenTime(read.value) : undefined;
}

export const echoAmount = (unit: string) => (text: string) => {
  const read = readNumber(text, NUMBER_LOCALE, unit);
  return read.ok ? amountText(read.value, unit) : undefined;
};
