import type { DurationField } from '@/domain/duration-reader';
import { readDuration, readNumber } from '@/domain/typed-input';
import { amountText, NUMBER_LOCALE, spokenTime } from '@/domain/wording';

// A field says back what it understood, so that a misreading is seen before it is saved.

export function echoDuration(text: string, field?: DurationField): string | undefined {
  const read = readDuration(text, field);
  return read.ok ? spokenTime(read.value) : undefined;
}

export const echoAmount = (unit: string) => (text: string) => {
  const read = readNumber(text, NUMBER_LOCALE, unit);
  return read.ok ? amountText(read.value, unit) : undefined;
};
