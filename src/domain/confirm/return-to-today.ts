import { dayOfInstant, laterWeekFor, weekContaining } from '../model/calendar';
import { openWeeks, type Command } from '../model/records';
import { accept } from '../model/result';
import { hasBegun } from '../week/dates';
import { carriedOn, firstOpenWeek, refiled } from '../week/open-weeks';
import { afterReopening, reopenableWeek } from './reopen';

/** The way back from trial reviews or a wrong clock: undoes confirms until an open week holds today. */
export const returnToToday: Command = (records, _, now) => {
  const { today } = now;
  const first = firstOpenWeek(records);
  if (hasBegun(first, today)) return accept(records);

  const last = records.closed.at(-1);
  const confirmedAt = reopenableWeek(records, today)?.review.completedAt;
  if (last && (last.endDate >= today || (confirmedAt && dayOfInstant(confirmedAt) > today))) {
    return afterReopening(returnToToday)(records, undefined, now);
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
