import { shiftDay, weeksBetween, type Day, type Span } from '../model/calendar';
import type { Decision, TestLength } from '../model/entities';
import { rowFor, type Records } from '../model/records';
import { leadingRun, reviewedWeeks, type ReviewedWeek } from './past-reviews';

export type AreaTest = { start: Day; weeks: TestLength; criterion: string };

export type TestInWeek = AreaTest & {
  /** From 1, by the calendar. It passes `weeks` if the verdict is late. */
  weekNumber: number;
  /** This week is its last, or later, so its review gives the verdict. */
  hasEnded: boolean;
};

/** The test that a review started or carried on. An area that joined there is on a test of one week. */
function testSetBy({ review, endDate }: ReviewedWeek, areaId: string): AreaTest | undefined {
  const verdict = rowFor(review.perAreaJson, areaId);
  if (verdict ? verdict.decision !== 'test' : !review.joinedAreaIds?.includes(areaId)) return undefined;
  return {
    start: verdict?.testStart ?? review.plannedStart ?? shiftDay(endDate, 1),
    weeks: verdict?.testWeeks ?? 1,
    criterion: verdict?.action ?? '',
  };
}

/** The test that an area is on in a week, if any. */
export function testIn(
  { closed }: Pick<Records, 'closed'>,
  week: Span,
  areaId: string,
): TestInWeek | undefined {
  const before = reviewedWeeks(closed).find(({ startDate }) => startDate < week.startDate);
  const test = before && testSetBy(before, areaId);
  if (!test) return undefined;
  const weekNumber = 1 + weeksBetween(test.start, week.startDate);
  return { ...test, weekNumber, hasEnded: weekNumber >= test.weeks };
}

/** For an area now on Test, through one test or several in a row: the week before the first, and its first day. */
export function onTestSince({ closed }: Pick<Records, 'closed'>, areaId: string) {
  const weekBefore = leadingRun(reviewedWeeks(closed), (week) => testSetBy(week, areaId) !== undefined).at(
    -1,
  );
  const first = weekBefore && testSetBy(weekBefore, areaId);
  return first && { weekBefore, start: first.start };
}

/** Each of an area's tests, oldest first. `endedIn` is the decision that followed it, once there is one. */
export function testsOf(
  { closed }: Pick<Records, 'closed'>,
  areaId: string,
): (AreaTest & { endedIn?: Decision })[] {
  const weeks = reviewedWeeks(closed);
  const tests = weeks.map((week) => testSetBy(week, areaId));
  return tests
    .flatMap((test, index) =>
      test && test.start !== tests[index - 1]?.start
        ? { ...test, endedIn: rowFor(weeks[index - 1]?.review.perAreaJson, areaId)?.decision }
        : [],
    )
    .reverse();
}
