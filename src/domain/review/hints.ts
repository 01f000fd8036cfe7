import { leadingRun, reviewsOfArea } from '../history/past-reviews';
import { onTestSince } from '../history/tests';
import { dayOfInstant, earlierDay, weeksBetween } from '../model/calendar';
import type { Decision, FocusArea, Verdict } from '../model/entities';
import { runEach, type Command, type Records, type WeekRecord } from '../model/records';
import { areaTime } from '../week/totals';
import { answerArea } from './answering';
import { answersOf, type Answer } from './answers';

const REVIEWS_RUNNING = 3;
const BARELY_LOGGED = 1 / 4;
const WEEKS_TO_JUDGE_A_TEST = 2;

type Rating = Pick<Verdict, 'impact' | 'hypothesisCheck'>;
type RatedWeek = { week: WeekRecord; verdict: Rating };

export type Hint = Rating & {
  decision: Decision;
  basis: 'answers' | 'testRunning' | 'notHeldRun' | 'lowRun' | 'barelyLoggedRun' | 'weeksOnTest';
  /** How many reviews or weeks the basis covers. */
  count: number;
};

/** This review and those before it since the area last started, newest first, and the day that it started. */
function currentRun(records: Records, area: FocusArea, verdict: Rating) {
  const all = reviewsOfArea(records, area.id);
  const past = leadingRun(all, (review) => review.verdict.decision !== 'stop');
  const firstDay = (past.at(-1)?.week ?? records.open).startDate;
  const run: RatedWeek[] = [{ week: records.open, verdict }, ...past];
  return {
    run,
    start: past.length < all.length ? firstDay : earlierDay(firstDay, dayOfInstant(area.createdAt)),
  };
}

/** Rests on the user's own answers and logs: never on the correlation, nor on a draft. The first rule that fits. */
export function hintFor(records: Records, { area, own, test }: Answer): Hint | undefined {
  const { impact, hypothesisCheck } = own;
  if (!impact || !hypothesisCheck) return undefined;
  const hint = (decision: Decision, basis: Hint['basis'] = 'answers', count = 1): Hint => ({
    impact,
    hypothesisCheck,
    decision,
    basis,
    count,
  });
  if (test && !test.hasEnded) return hint('test', 'testRunning', test.weeks - test.weekNumber);

  const isLow = impact <= 2;
  const isNotHeld = hypothesisCheck === 'not_held';
  if (isLow && isNotHeld) return hint('stop');

  const { run, start } = currentRun(records, area, { impact, hypothesisCheck });
  const notHeld = leadingRun(run, ({ verdict }) => verdict.hypothesisCheck === 'not_held').length;
  if (impact === 3 && notHeld >= REVIEWS_RUNNING) return hint('stop', 'notHeldRun', notHeld);

  const low = leadingRun(
    run,
    ({ week, verdict }) =>
      verdict.impact <= 2 && weeksBetween(start, week.startDate) >= (area.delayWeeks ?? 0),
  ).length;
  if (low >= REVIEWS_RUNNING) return hint('stop', 'lowRun', low);

  const barelyLogged = leadingRun(run, ({ week }) => {
    const { loggedMin, plannedMin } = areaTime(week, area);
    return loggedMin < plannedMin * BARELY_LOGGED;
  }).length;
  if (impact <= 3 && barelyLogged >= REVIEWS_RUNNING) return hint('stop', 'barelyLoggedRun', barelyLogged);

  if (impact >= 4 && hypothesisCheck === 'held') return hint('grow');
  if (!isLow && !isNotHeld) return hint('keep');

  const since = onTestSince(records, area.id);
  const weeksOnTest = since ? 1 + weeksBetween(since.start, records.open.startDate) : 0;
  return weeksOnTest >= WEEKS_TO_JUDGE_A_TEST ? hint('stop', 'weeksOnTest', weeksOnTest) : hint('test');
}

/** The hints for the areas that the user has not decided. */
export const untakenHints = (records: Records) =>
  answersOf(records).flatMap((answer) => {
    const decision = answer.own.decision ? undefined : hintFor(records, answer)?.decision;
    return decision ? { areaId: answer.area.id, decision } : [];
  });

export const takeHints: Command = (records, _, now) => {
  // Stops go first, to free the slots that the others may need.
  const hints = untakenHints(records).sort(
    (a, b) => Number(b.decision === 'stop') - Number(a.decision === 'stop'),
  );
  return runEach(answerArea, hints, records, now);
};
