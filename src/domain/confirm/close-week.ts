import { withAreas } from '../goal/areas';
import { AREA_LIMIT_MESSAGE } from '../input/forms';
import type { Span } from '../model/calendar';
import type { PlanComparison, PlanName, Review } from '../model/entities';
import { MAX_ACTIVE_AREAS } from '../model/limits';
import type { Command, Dated, Now, Records, WeekRecord } from '../model/records';
import { accept, refuse } from '../model/result';
import { comparedPlans } from '../plan/comparison';
import { continuing, nextPlan, sourceOf } from '../plan/next-plan';
import { answersOf, progressOf, reviewOf, unansweredBefore } from '../review/answers';
import { nextWeekSpan } from '../week/dates';
import { entriesOf } from '../week/entries';
import { allocate, newWeek } from '../week/new-week';
import { budgetOf, isLate } from '../week/totals';
import { evidenceText } from '../wording/evidence';

function completedReview(records: Records, now: Now): Review {
  const { id, weekId, aiDraftStatus } = reviewOf(records, now);
  const { draft } = progressOf(records);
  return {
    id,
    weekId,
    perAreaJson: answersOf(records).flatMap(
      ({ area, impact, hypothesisCheck, decision, action = '', aiSuggested }) =>
        impact && hypothesisCheck && decision
          ? {
              areaId: area.id,
              impact,
              hypothesisCheck,
              decision,
              action: action.trim(),
              aiSuggested,
              hypothesis: area.hypothesis,
            }
          : [],
    ),
    evidenceText: evidenceText(records),
    aiDraftUsed: draft?.applied ?? false,
    // A reply still on its way will be dropped, and must not cost the free draft.
    aiDraftStatus: aiDraftStatus === 'pending' ? 'failed' : aiDraftStatus,
    ...(draft?.applied && { aiSummary: draft.summary }),
    completedAt: now.instant,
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

/** `week`, holding those of `source`'s entries that belong to it. */
function withEntriesFrom(
  week: WeekRecord,
  source: WeekRecord,
  belongs: (entry: Dated) => boolean,
): WeekRecord {
  const taken = <Item extends Dated>(items: Item[]) =>
    items.filter(belongs).map((item) => ({ ...item, weekId: week.id }));
  return {
    ...week,
    timeLogs: taken(source.timeLogs),
    changeNotes: taken(source.changeNotes),
    outcomeEntries: taken(source.outcomeEntries),
  };
}

/** Weeks that passed unreviewed but have records. They close with the old plan; the others stay gaps. */
function missedWeeks(records: Records, next: Span, now: Now): WeekRecord[] {
  const { goal, open } = records;
  const days = entriesOf(open).flatMap(({ item }) =>
    isLate(open, item) && item.date < next.startDate ? item.date : [],
  );
  const spans = [...new Set(days)].sort().map((day) => nextWeekSpan(records, day));
  return spans
    .filter((span, index) => span.startDate !== spans[index - 1]?.startDate)
    .map((span) => {
      const week = {
        ...newWeek({ goal, span, state: 'closed', plan: open.allocations }, now),
        budgetMin: budgetOf(records, open),
      };
      return withEntriesFrom(week, open, ({ date }) => date >= span.startDate && date <= span.endDate);
    });
}

/** Locks the review, applies its decisions and opens the next week, as one change. */
export const confirmNextWeek: Command = (records, _, now) => {
  const { goal, open } = records;
  if (open.state !== 'in_review') return refuse('This week has already been confirmed.');
  const unanswered = unansweredBefore(records, 'plan');
  if (unanswered) return refuse(unanswered.reason);

  const rows = nextPlan(records);
  const plan = continuing(rows);
  if (plan.length === 0) return refuse('Every area is stopped. Keep one, add one or bring one back.');
  if (plan.length > MAX_ACTIVE_AREAS) return refuse(AREA_LIMIT_MESSAGE);

  const span = nextWeekSpan(records, now.today);
  const next = newWeek({ goal, span, state: 'active', plan }, now);
  const reviewed: WeekRecord = { ...open, state: 'closed', review: completedReview(records, now) };
  return accept({
    ...records,
    areas: withAreas(
      records.areas,
      rows.map((row) => ({ ...row.area, status: plan.includes(row) ? 'active' : 'stopped' })),
    ),
    closed: [
      ...records.closed,
      withEntriesFrom(reviewed, open, (entry) => !isLate(open, entry)),
      ...missedWeeks(records, span, now),
    ],
    open: {
      ...withEntriesFrom(next, open, ({ date }) => date >= span.startDate),
      confirmedAt: now.instant,
      ...(progressOf(records).comparison && { comparison: savedComparison(records, next.id, now) }),
    },
  });
};
