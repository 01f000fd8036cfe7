import type { FocusArea, ReviewArea } from '../model/entities';
import type { Command, Records } from '../model/records';
import { accept, refuse } from '../model/result';
import { lastVerdict, reviewedWeeks } from './past-reviews';

/** A Test's words say what would count as success, so there is nothing in them to tick. */
export const hasAction = (verdict: ReviewArea): boolean =>
  verdict.action !== '' && verdict.testWeeks === undefined;

/** What the last review set out to do in an area. Winding up no longer applies to one that was brought back. */
export function lastAction(records: Pick<Records, 'closed'>, area: FocusArea): ReviewArea | undefined {
  const verdict = lastVerdict(records, area.id);
  return verdict && hasAction(verdict) && (verdict.decision !== 'stop' || area.status === 'stopped')
    ? verdict
    : undefined;
}

export const tickAction: Command<{ areaId: string; isDone: boolean }> = (records, { areaId, isDone }) => {
  const [week] = reviewedWeeks(records.closed);
  const verdict = lastVerdict(records, areaId);
  if (!week || !verdict || !hasAction(verdict))
    return refuse('Your last review set no action for this area.');
  const perAreaJson = week.review.perAreaJson.map((row) =>
    row === verdict ? { ...row, actionDone: isDone } : row,
  );
  const ticked = { ...week, review: { ...week.review, perAreaJson } };
  return accept({ ...records, closed: records.closed.map((past) => (past === week ? ticked : past)) });
};
