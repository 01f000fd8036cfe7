import { earlierDay, type Day } from '../model/calendar';
import { hasEntries, openWeeks, type Command, type Records, type WeekRecord } from '../model/records';
import { refuse } from '../model/result';
import { currentWeek, weekFor } from '../week/open-weeks';
import { isDue } from '../week/review-day';
import { changeProgress } from './progress';

export const hasAnswers = ({ review }: WeekRecord): boolean =>
  (review?.progress?.answers ?? review?.perAreaJson ?? []).length > 0 ||
  review?.progress?.draft !== undefined ||
  review?.aiDraftStatus === 'pending';

/** The open weeks up to the current one, oldest first. A later one exists only through a wrong clock. */
function weeksSoFar(records: Records, today: Day): WeekRecord[] {
  const current = currentWeek(records, today);
  return [...openWeeks(records).filter((week) => week.startDate < current.startDate), current];
}

/** A review with answers keeps its week. Otherwise it is the latest due week or, with none, the current one. */
export function weekToReview(records: Records, today: Day): WeekRecord {
  const weeks = weeksSoFar(records, today);
  if (weeks.includes(records.open) && hasAnswers(records.open)) return records.open;
  return (
    weeks.findLast((week) => hasAnswers(week) || isDue(records.goal, week, today)) ??
    currentWeek(records, today)
  );
}

/**
 * The unreviewed weeks with records that could be reviewed in place of the one in review, newest first.
 * A reopened review comes before later weeks, since confirming one of those would erase it.
 */
export function otherWeeksToReview(records: Records, today: Day): WeekRecord[] {
  const { open } = records;
  return weeksSoFar(records, open.review?.reopenedAt ? earlierDay(open.endDate, today) : today)
    .filter((week) => week !== open && hasEntries(week))
    .reverse();
}

/** A week that gives up being the open one. It keeps its answers and plan edits, but gives up the slots of areas yet to join. */
export function setAside(week: WeekRecord): WeekRecord {
  const { review } = week;
  if (!review || !hasAnswers(week)) return { ...week, state: 'planning', review: undefined };
  const progress = review.progress && { ...review.progress, joining: [] };
  const aiDraftStatus = review.aiDraftStatus === 'pending' ? 'none' : review.aiDraftStatus;
  return { ...week, state: 'planning', review: { ...review, aiDraftStatus, progress } };
}

/** Starts or resumes the review: of the week that holds the day given, or else of `weekToReview`. */
export const startReview: Command<Day | undefined> = (records, day, now) => {
  if (records.open.state === 'planning') return refuse('Confirm your first week before you review it.');
  const week = day ? weekFor(records, day) : weekToReview(records, now.today);
  const otherOpen = openWeeks(records)
    .filter(({ id }) => id !== week.id)
    .map((other) => (other === records.open ? setAside(other) : other));

  return changeProgress(
    { ...records, open: { ...week, state: 'in_review' }, otherOpen },
    day ? { step: 'outcome' } : {},
    now,
  );
};
