import { dayText } from '../format/days';
import { amountText, countText, numberText, signedText } from '../format/numbers';
import type { Goal } from '../model/entities';
import type { LatestOutcome } from '../week/latest-outcome';
import type { OutcomeReading } from '../week/outcome';

export const NO_PREVIOUS_WEEK = 'No previous week yet';

/** What the week is set against: "7 the week before", "+400 since 21 Mar (4 weeks)". */
export function comparisonText({ isFirstWeek, before, change }: OutcomeReading): string {
  if (!before) return isFirstWeek ? NO_PREVIOUS_WEEK : 'No earlier value recorded';
  if (before.weeksAgo === 1) return `${numberText(before.value)} the week before`;
  const gap = countText(before.weeksAgo, 'week');
  return change === undefined
    ? `${numberText(before.value)} on ${dayText(before.endDate)} (${gap} before)`
    : `${signedText(change)} since ${dayText(before.endDate)} (${gap})`;
}

/** "9 meetings · +2". A change across missed weeks says how many. */
export function chipText(value: number, unit: string, { change, before }: OutcomeReading): string {
  const gap = before && before.weeksAgo > 1 ? ` in ${countText(before.weeksAgo, 'week')}` : '';
  return `${amountText(value, unit)}${change ? ` · ${signedText(change)}${gap}` : ''}`;
}

/** This week's value comes with its change, and any other with its date. */
export function latestOutcomeText(
  { measureUnit }: Goal,
  { entry, reading, isPartial }: LatestOutcome,
): string {
  if (!entry) return 'No outcome yet';
  if (reading) return chipText(entry.value, measureUnit, reading);
  return `${amountText(entry.value, measureUnit)} ${isPartial ? 'so far' : `· ${dayText(entry.date)}`}`;
}
