import { pastReviews } from '../history/past-reviews';
import type { Verdict } from '../model/entities';
import { rowFor, runEach, type Command, type Records } from '../model/records';
import { answerArea, answersOf, type Answer } from './answers';

export type Hint = Pick<Verdict, 'decision' | 'impact' | 'hypothesisCheck'> & { isThirdFailure?: boolean };

function failedLastTwoReviews(records: Records, areaId: string): boolean {
  const [last, beforeLast] = pastReviews(records.closed);
  return [last, beforeLast].every(
    (review) => rowFor(review?.perAreaJson, areaId)?.hypothesisCheck === 'not_held',
  );
}

/** Rests on the user's own answers alone: never on the correlation, nor on a draft. */
export function hintFor(records: Records, answer: Answer): Hint | undefined {
  const { impact, hypothesisCheck } = answer.own;
  if (!impact || !hypothesisCheck) return undefined;
  const given = { impact, hypothesisCheck };
  const notHeld = hypothesisCheck === 'not_held';

  if (notHeld && impact <= 2) return { decision: 'stop', ...given };
  if (notHeld && impact === 3 && failedLastTwoReviews(records, answer.area.id)) {
    return { decision: 'stop', ...given, isThirdFailure: true };
  }
  if (hypothesisCheck === 'held' && impact >= 4) return { decision: 'grow', ...given };
  return { decision: notHeld || impact <= 2 ? 'test' : 'keep', ...given };
}

/** The hints that differ from the decisions as they stand. */
export const untakenHints = (records: Records) =>
  answersOf(records).flatMap((answer) => {
    const decision = hintFor(records, answer)?.decision;
    return decision && decision !== answer.decision ? { areaId: answer.area.id, decision } : [];
  });

export const takeHints: Command = (records, _, now) => {
  // Stops go first, to free the slots that the others may need.
  const hints = untakenHints(records).sort(
    (a, b) => Number(b.decision === 'stop') - Number(a.decision === 'stop'),
  );
  return runEach(answerArea, hints, records, now);
};
