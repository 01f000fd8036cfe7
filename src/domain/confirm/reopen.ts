import { canRemoveArea, withoutArea } from '../goal/remove-area';
import { reviewedWeeks, type ReviewedWeek } from '../history/past-reviews';
import { DAYS_IN_WEEK, shiftDay, type Day } from '../model/calendar';
import type { FocusArea, Goal, PlanLine, Progress, Review } from '../model/entities';
import { MAX_ACTIVE_AREAS } from '../model/limits';
import {
  activeAreas,
  allWeeks,
  openWeeks,
  rowFor,
  withOpenWeek,
  type Command,
  type Records,
  type WeekRecord,
} from '../model/records';
import { refuse } from '../model/result';
import { previewRows, sourceOf, type PlanRow } from '../plan/next-plan';
import { savedProgress } from '../review/answers';
import { changeReview } from '../review/progress';
import { setAside } from '../review/start';
import { hasBegun } from '../week/dates';
import { carriedOn, firstOpenWeek, refiled, weekFor } from '../week/open-weeks';
import { measureOf } from '../week/outcome';
import { weekToPlan } from '../week/review-day';
import { budgetOf, usualPlanned } from '../week/totals';
import { evidenceText } from '../wording/evidence';

/** The latest reviewed week. Once that is reopened, the one before can follow only while it has not begun. */
export const reopenableWeek = (records: Records, today: Day): ReviewedWeek | undefined =>
  openWeeks(records).some((week) => week.review?.reopenedAt && hasBegun(week, today))
    ? undefined
    : reviewedWeeks(records.closed)[0];

/** The closed weeks that Reopen opens: the reviewed one, and the unreviewed ones around it. */
export function reopenableWeeks(records: Records, today: Day): WeekRecord[] {
  const [, reviewedBefore] = reviewedWeeks(records.closed);
  return reopenableWeek(records, today)
    ? records.closed.slice(reviewedBefore ? records.closed.lastIndexOf(reviewedBefore) + 1 : 0)
    : [];
}

/** Stopped areas are active again, and those that joined are to join once more. */
function withEarlierAreas(records: Records, { perAreaJson, joinedAreaIds }: Review): Records {
  const unrated = activeAreas(records).filter(({ id }) => !rowFor(perAreaJson, id));
  // An area added since stays active while there is room. Format 1 does not tell the two kinds apart.
  const staying = unrated
    .filter(({ id }) => joinedAreaIds?.includes(id) === false)
    .slice(0, MAX_ACTIVE_AREAS - perAreaJson.length);
  const joining = unrated.filter((area) => !staying.includes(area));
  const areas = records.areas.map((area): FocusArea => ({
    ...area,
    status: rowFor(perAreaJson, area.id) || staying.includes(area) ? 'active' : 'stopped',
  }));

  // One that the review itself made, and that nothing names yet, did not exist before it.
  const isUnused = ({ id }: FocusArea) =>
    canRemoveArea({ ...records, areas }, id) &&
    !allWeeks(records).some((week) => rowFor(week.allocations, id));
  const earlier = joining
    .filter(isUnused)
    .reduce((soFar, { id }) => withoutArea(soFar, id), { ...records, areas });
  return withProgress(earlier, { joining });
}

// `changeProgress` would clear the plan edits that this file is putting back.
function withProgress(records: Records, changes: Partial<Progress>): Records {
  const { review } = records.open;
  return withOpenWeek(records, {
    review: review && { ...review, progress: { ...savedProgress(records), ...changes } },
  });
}

/** Makes the plan on screen the one that `planned` has now, with all that was changed since the confirm. */
function withPlanOf(records: Records, planned: WeekRecord): Records {
  const { allocations, comparison, usualBudgetMin } = planned;
  const lineOf = ({ areaId, plannedMin }: PlanLine) => ({ areaId, plannedMin });
  const differsFrom = (rows: PlanRow[]) => (line: PlanLine) =>
    line.plannedMin !== rowFor(rows, line.areaId)?.plannedMin;

  const usualPlan = allocations.map((row) => ({ areaId: row.areaId, plannedMin: usualPlanned(row) }));
  const shortWeek = usualBudgetMin
    ? {
        budgetMin: budgetOf(records, planned),
        usualEdits: usualPlan.filter(differsFrom(previewRows(records))),
      }
    : undefined;
  const isEdited = differsFrom(previewRows(withProgress(records, { shortWeek })));
  const isStillChosen = allocations.every(
    ({ source }) => comparison?.chosen && source === sourceOf(comparison.chosen),
  );
  return withProgress(records, {
    shortWeek,
    planEdits: allocations.filter((row) => row.source === 'manual' || isEdited(row)).map(lineOf),
    comparison: comparison && {
      A: comparison.planA.map(lineOf),
      B: comparison.planB.map(lineOf),
      chosen: isStillChosen ? comparison.chosen : undefined,
    },
  });
}

/** The empty week that a confirm passed over, if it holds today. The planned week's dates follow from its own. */
function passedOverWeek(records: Records, today: Day): WeekRecord[] {
  const last = records.closed.at(-1);
  const { startDate } = firstOpenWeek(records);
  const span = { startDate: shiftDay(startDate, -DAYS_IN_WEEK), endDate: shiftDay(startDate, -1) };
  return last && span.startDate > last.endDate && hasBegun(span, today) && today <= span.endDate
    ? [carriedOn(records, last, span)]
    : [];
}

/** Undoes the latest confirm. Nothing recorded or planned since is lost. */
export const reopenReview: Command = (records, _, now) => {
  const week = reopenableWeek(records, now.today);
  if (!week) return refuse('There is no review to reopen.');
  const { completedAt, joinedAreaIds, formerBudgetMin, perAreaJson, ...review } = week.review;
  const { goal } = records;
  const opened = reopenableWeeks(records, now.today);
  // A week that has not begun is planned again at confirm. One that has keeps its plan until then.
  const begun = openWeeks(records).filter((later) => hasBegun(later, now.today));
  const dropped = openWeeks(records).filter((later) => !begun.includes(later));

  const progress: Progress = {
    step: 'outcome',
    answers: perAreaJson,
    joining: [],
    planEdits: [],
    newBudgetMin: formerBudgetMin && goal.weeklyBudgetMin,
  };
  const broughtBack = activeAreas(records).filter(({ id }) => rowFor(perAreaJson, id)?.decision === 'stop');
  const reopened = withEarlierAreas(
    refiled(
      {
        ...records,
        goal: { ...goal, weeklyBudgetMin: formerBudgetMin ?? goal.weeklyBudgetMin },
        closed: records.closed.slice(0, -opened.length),
        open: {
          ...week,
          state: 'in_review',
          review: {
            ...review,
            perAreaJson: [],
            reopenedAt: now.instant,
            joinedAreaIds: broughtBack.map(({ id }) => id),
            progress,
          },
        },
        otherOpen: [
          ...opened.filter((other) => other !== week),
          ...passedOverWeek(records, now.today),
          ...begun.map((later) => withEarlyOutcomesMarked(goal, later)),
        ].map(setAside),
      },
      dropped.map((later) => withEarlyOutcomesMarked(goal, later)),
    ),
    week.review,
  );
  const count = activeAreas(reopened).length;
  if (count < 1 || count > MAX_ACTIVE_AREAS)
    return refuse('That review cannot be reopened with the areas you have now.');

  // The figures as they were confirmed, which tell at the next confirm whether the AI summary still holds.
  const { timeLogs, outcomeEntries } = week;
  const confirmedEvidence = evidenceText(withOpenWeek(reopened, { timeLogs, outcomeEntries }));
  const planned = weekFor(records, weekToPlan(reopened, now.today).endDate);
  return changeReview(withPlanOf(reopened, planned), { evidenceText: confirmedEvidence }, now);
};

/** Reopens the latest review and runs a command, or does neither. */
export const afterReopening =
  <Input>(command: Command<Input>): Command<Input> =>
  (records, input, now) => {
    const reopened = reopenReview(records, undefined, now);
    return reopened.ok ? command(reopened.value, input, now) : reopened;
  };

/** A new measure's value from before its first week must not pass for the old measure's in the week reopened. */
const withEarlyOutcomesMarked = (goal: Goal, week: WeekRecord): WeekRecord => ({
  ...week,
  outcomeEntries: week.outcomeEntries.map((entry) =>
    week.startDate === goal.measureSince && entry.date < week.startDate
      ? { formerMeasure: measureOf(goal, week), ...entry }
      : entry,
  ),
});
