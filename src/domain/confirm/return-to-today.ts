import { reviewedWeeks } from '../history/past-reviews';
import { dayOfInstant, laterWeekFor, weekContaining, type Day } from '../model/calendar';
import { allWeeks, openWeeks, type Command, type Records } from '../model/records';
import { accept } from '../model/result';
import { hasBegun } from '../week/dates';
import { carriedOn, currentWeek, firstOpenWeek, refiled, withWeeks } from '../week/open-weeks';
import { hasCurrentMeasure, measureOf } from '../week/outcome';
import { afterReopening, reopenableWeek } from './reopen';

/** A measure that was changed while the calendar was ahead starts from the current week. */
function withMeasureBroughtBack(records: Records, today: Day): Records {
  const { goal } = records;
  const current = currentWeek(records, today);
  if (hasCurrentMeasure(goal, current)) return records;

  const { measureName, measureUnit } = goal;
  const weeks = openWeeks(records)
    .filter((week) => week.startDate >= current.startDate)
    .map((week) => ({
      ...week,
      measureName,
      measureUnit,
      outcomeEntries: week.outcomeEntries.map(({ formerMeasure = measureOf(goal, week), ...entry }) =>
        formerMeasure.measureName === measureName && formerMeasure.measureUnit === measureUnit
          ? entry
          : { ...entry, formerMeasure },
      ),
    }));
  return withWeeks({ ...records, goal: { ...goal, measureSince: current.startDate } }, weeks);
}

/** Undoes confirms until an open week holds today. */
const rewind: Command = (records, _, now) => {
  const { today } = now;
  const first = firstOpenWeek(records);
  if (hasBegun(first, today)) return accept(records);

  const last = records.closed.at(-1);
  const confirmedAt = reopenableWeek(records, today)?.review.completedAt;
  if (last && (last.endDate >= today || (confirmedAt && dayOfInstant(confirmedAt) > today))) {
    return afterReopening(rewind)(records, undefined, now);
  }
  // No confirm put the calendar ahead, as when setup itself had the wrong date.
  const { weekStartDay } = records.goal;
  const span = last ? laterWeekFor(today, last, weekStartDay) : weekContaining(today, weekStartDay);
  if (span.endDate >= first.startDate) return accept(records);
  return accept(
    refiled(
      { ...records, open: { ...carriedOn(records, first, span), state: 'active' }, otherOpen: [] },
      openWeeks(records),
    ),
  );
};

/** The way back from trial reviews or a wrong clock. */
export const returnToToday: Command = (records, _, now) => {
  const rewound = rewind(records, undefined, now);
  return rewound.ok ? accept(withMeasureBroughtBack(rewound.value, now.today)) : rewound;
};

/** How many confirmed reviews are gone in `after`. A trial, confirmed before its week began, does not count. */
export function discardedReviewCount(before: Records, after: Records): number {
  const kept = new Set(allWeeks(after).map((week) => week.review?.id));
  return reviewedWeeks(before.closed).filter((week) => {
    const { id, completedAt } = week.review;
    return !kept.has(id) && (!completedAt || hasBegun(week, dayOfInstant(completedAt)));
  }).length;
}
