import { dayText } from '../format/days';
import { amountText, changeText, countText, figureText } from '../format/numbers';
import type { Goal } from '../model/entities';
import type { LatestOutcome } from '../week/latest-outcome';
import type { OutcomeReading } from '../week/outcome';

export const NO_PREVIOUS_WEEK = 'No previous week yet';

/** What the week is set against: "7 the week before", "+400 since 21 Mar (4 weeks)". */
export function comparisonText({ isFirstWeek, before, change }: OutcomeReading, unit = ''): string {
  if (!before) return isFirstWeek ? NO_PREVIOUS_WEEK : 'No earlier value recorded';
  if (before.weeksAgo === 1) return `${figureText(before.value, unit)} the week before`;
  const gap = countText(before.weeksAgo, 'week');
  return change === undefined
    ? `${figureText(before.value, unit)} on ${dayText(before.endDate)} (${gap} before)`
    : `${changeText(change, unit)} since ${dayText(before.endDate)} (${gap})`;
}

function changeSuffix(unit: string, { change, before }: OutcomeReading): string {
  const gap = before && before.weeksAgo > 1 ? ` in ${countText(before.weeksAgo, 'week')}` : '';
  return change ? ` · ${changeText(change, unit)}${gap}` : '';
}

/** "9 meetings · +2". A change across missed weeks says how many. */
export const chipText = (value: number, unit: string, reading: OutcomeReading): string =>
  amountText(value, unit) + changeSuffix(unit, reading);

/** "31 of 50 meetings · +3". This week's value comes with its change, and any other with its date. */
export function latestOutcomeText(
  { measureUnit: unit, target, lowerIsBetter }: Goal,
  latest: LatestOutcome,
): string {
  const { entry, reading, isPartial } = latest;
  if (!entry) return 'No outcome yet';
  const isOnTheWayUp = !lowerIsBetter && target !== undefined && entry.value >= 0 && entry.value < target;
  const amount = isOnTheWayUp
    ? `${figureText(entry.value, unit)} of ${amountText(target, unit)}`
    : amountText(entry.value, unit);
  if (reading) return amount + changeSuffix(unit, reading);
  return `${amount} ${isPartial ? 'so far' : `· ${dayText(entry.date)}`}`;
}

/** "Up 4, to 32 meetings." */
export function movementText({ value, change }: OutcomeReading, unit: string): string | undefined {
  if (value === undefined) return undefined;
  const amount = amountText(value, unit);
  if (!change) return `${change === 0 ? 'Still at' : 'The week ended at'} ${amount}.`;
  return `${change > 0 ? 'Up' : 'Down'} ${figureText(Math.abs(change), unit)}, to ${amount}.`;
}
