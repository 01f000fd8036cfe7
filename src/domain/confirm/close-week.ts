import { withAreas } from '../goal/areas';
import type { Day } from '../model/calendar';
import type { PlanComparison, PlanName, Review, ReviewArea } from '../model/entities';
import { AREA_LIMIT_MESSAGE, MAX_ACTIVE_AREAS } from '../model/limits';
import {
  entriesOf,
  hasEntries,
  rowFor,
  type Command,
  type Now,
  type Records,
  type WeekRecord,
} from '../model/records';
import { accept, refuse } from '../model/result';
import { comparedPlans } from '../plan/comparison';
import { continuing, nextBudget, nextPlan, sourceOf, usualBudget } from '../plan/next-plan';
import { answersOf, type Answer } from '../review/answers';
import { currentDraftSummary } from '../review/draft';
import { progressOf, reviewOf, unansweredBefore } from '../review/progress';
import { hasBegun } from '../week/dates';
import { allocate } from '../week/new-week';
import { withEntries } from '../week/open-weeks';
import { weekToPlan } from '../week/review-day';
import { budgetOf } from '../week/totals';
import { evidenceText } from '../wording/evidence';

function verdictOf(answer: Answer, plannedStart: Day): ReviewArea | [] {
  const {
    area,
    own,
    impact,
    hypothesisCheck,
    decision,
    action = '',
    aiSuggested,
    hypothesis,
    reason,
    test,
    testWeeks,
  } = answer;
  if (!impact || !hypothesisCheck || !decision) return [];
  return {
    areaId: area.id,
    impact,
    hypothesisCheck,
    decision,
    action: action.trim(),
    aiSuggested,
    hypothesis,
    reason,
    actionDone: own.actionDone,
    ...(decision === 'test' && { testWeeks, testStart: test && !test.hasEnded ? test.start : plannedStart }),
  };
}

function completedReview(records: Records, plannedStart: Day, now: Now): Review {
  const { progress, reopenedAt, ...review } = reviewOf(records, now);
  const evidence = evidenceText(records);
  return {
    ...review,
    perAreaJson: answersOf(records).flatMap((answer) => verdictOf(answer, plannedStart)),
    evidenceText: evidence,
    aiDraftUsed: progress?.draft?.applied || review.aiDraftUsed,
    // A reply still on its way will be dropped, and must not cost the free draft.
    aiDraftStatus: review.aiDraftStatus === 'pending' ? 'failed' : review.aiDraftStatus,
    // A reopened review keeps its summary only if its figures are the same.
    aiSummary:
      currentDraftSummary(records) ?? (evidence === review.evidenceText ? review.aiSummary : undefined),
    completedAt: now.instant,
    plannedStart,
    joinedAreaIds: progress?.joining.map(({ id }) => id) ?? [],
    formerBudgetMin: progress?.newBudgetMin && records.goal.weeklyBudgetMin,
  };
}

function savedComparison(records: Records, weekId: string, now: Now): PlanComparison {
  const plans = comparedPlans(records);
  const allocations = (name: PlanName) =>
    allocate(
      weekId,
      plans[name].map((line) => ({ ...line, source: sourceOf(name) })),
      now,
    );
  return { id: now.newId(), weekId, planA: allocations('A'), planB: allocations('B'), chosen: plans.chosen };
}

/** After Reopen: the week that the review planned before, if the plan in force is still the one on screen. */
function alreadyPlanned(records: Records, target: WeekRecord): WeekRecord | undefined {
  const plan = continuing(nextPlan(records));
  const isSame =
    budgetOf(records, target) === nextBudget(records) &&
    plan.length === target.allocations.length &&
    plan.every((row) => row.plannedMin === rowFor(target.allocations, row.areaId)?.plannedMin);
  return records.otherOpen.find(
    (week) => isSame && week.confirmedAt && week.startDate === records.open.review?.plannedStart,
  );
}

function plannedWeek(records: Records, target: WeekRecord, now: Now): WeekRecord {
  const { comparison, shortWeek } = progressOf(records);
  return {
    ...target,
    confirmedAt: now.instant,
    budgetMin: nextBudget(records),
    usualBudgetMin: shortWeek && usualBudget(records),
    allocations: allocate(target.id, continuing(nextPlan(records)), now),
    comparison: comparison && savedComparison(records, target.id, now),
  };
}

/** Locks the review, applies its decisions and opens the week that it plans, as one change. */
export const confirmNextWeek: Command = (records, _, now) => {
  const { goal, open, otherOpen } = records;
  if (open.state !== 'in_review') return refuse('This week has already been confirmed.');
  const unanswered = unansweredBefore(records, 'plan');
  if (unanswered) return refuse(unanswered.reason);

  const rows = nextPlan(records);
  const plan = continuing(rows);
  if (plan.length === 0) return refuse('Every area is stopped. Keep one, add one or bring one back.');
  if (plan.length > MAX_ACTIVE_AREAS) return refuse(AREA_LIMIT_MESSAGE);

  const target = weekToPlan(records, now.today);
  const unchanged = alreadyPlanned(records, target);
  const next = unchanged ?? plannedWeek(records, target, now);
  // Earlier weeks close unreviewed, with the plan they had. One without records becomes a gap.
  const skipped = otherOpen.filter((week) => week.startDate < open.startDate && hasEntries(week));
  const later = otherOpen.filter((week) => week.startDate > open.startDate && week !== (unchanged ?? target));
  // Later weeks that have begun stay open from the first with records, for a review of their own.
  const firstKept = later.findIndex(hasEntries);
  const replanned = unchanged
    ? []
    : later.filter((week, index) => !hasBegun(week, now.today) || firstKept < 0 || index < firstKept);

  const confirmed: Records = {
    ...records,
    goal: { ...goal, weeklyBudgetMin: usualBudget(records) },
    areas: withAreas(
      records.areas,
      rows.map((row) => ({ ...row.area, status: plan.includes(row) ? 'active' : 'stopped' })),
    ),
    closed: [
      ...records.closed,
      ...skipped.map((week): WeekRecord => ({ ...week, state: 'closed', review: undefined })),
      { ...open, state: 'closed', review: completedReview(records, next.startDate, now) },
    ],
    open: { ...next, state: 'active' },
    // This is now the latest confirm, so an earlier Reopen no longer stands in the way of undoing it.
    otherOpen: later
      .filter((week) => !replanned.includes(week))
      .map((week) => ({ ...week, review: week.review && { ...week.review, reopenedAt: undefined } })),
  };
  return accept(withEntries(confirmed, replanned.flatMap(entriesOf)));
};
