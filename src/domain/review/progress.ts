import type { Progress, Review, ReviewStep } from '../model/entities';
import { REVIEW_STEPS } from '../model/options';
import { withOpenWeek, type Command, type Now, type Records } from '../model/records';
import { accept, refuse, type Result } from '../model/result';
import { answersOf, savedProgress } from './answers';

const REQUIRED = [
  { step: 'impact', field: 'impact', request: 'Rate' },
  { step: 'check', field: 'hypothesisCheck', request: 'Check your guess for' },
  { step: 'decide', field: 'decision', request: 'Make a decision for' },
] as const;

const NOT_IN_REVIEW = refuse('This week is not being reviewed.');

/** The first step before `target` that still lacks an answer, with what to tell the user. */
export function unansweredBefore(records: Records, target: ReviewStep) {
  for (const { step, field, request } of REQUIRED) {
    if (REVIEW_STEPS.indexOf(step) >= REVIEW_STEPS.indexOf(target)) break;
    const [first, ...others] = answersOf(records).filter((answer) => !answer[field]);
    const more = others.length > 0 ? ` and ${others.length} more` : '';
    if (first) return { step, reason: `${request} ${first.area.name}${more} to go on.` };
  }
  return undefined;
}

/** The saved progress, moved back if an area added since, or an undone draft, has left a step unanswered. */
export function progressOf(records: Records): Progress {
  const progress = savedProgress(records);
  return { ...progress, step: unansweredBefore(records, progress.step)?.step ?? progress.step };
}

export const reviewOf = ({ open }: Records, now: Now): Review =>
  open.review ?? {
    id: now.newId(),
    weekId: open.id,
    perAreaJson: [],
    evidenceText: '',
    aiDraftUsed: false,
    aiDraftStatus: 'none',
  };

export const changeReview = (records: Records, changes: Partial<Review>, now: Now): Result<Records> =>
  records.open.state === 'in_review'
    ? accept(withOpenWeek(records, { review: { ...reviewOf(records, now), ...changes } }))
    : NOT_IN_REVIEW;

const decisionsOf = (records: Records) =>
  answersOf(records)
    .map((answer) => answer.decision)
    .join();

/** What clears every hand edit. A short week is a fact about the calendar, so it stays. */
export const withoutEdits = ({ shortWeek }: Progress) => ({
  planEdits: [],
  newBudgetMin: undefined,
  shortWeek: shortWeek && { ...shortWeek, usualEdits: [] },
});

/** Hand edits and compared plans rest on the decisions, so they go when a decision changes. */
export function changeProgress(records: Records, changes: Partial<Progress>, now: Now): Result<Records> {
  const progress = { ...progressOf(records), ...changes };
  const changed = changeReview(records, { progress }, now);
  return changed.ok && decisionsOf(changed.value) !== decisionsOf(records)
    ? changeReview(
        records,
        { progress: { ...progress, ...withoutEdits(progress), comparison: undefined } },
        now,
      )
    : changed;
}

export const goToStep: Command<ReviewStep> = (records, step, now) => {
  const unanswered = unansweredBefore(records, step);
  return unanswered ? refuse(unanswered.reason) : changeProgress(records, { step }, now);
};

function hasPlanWork(records: Records): boolean {
  const { planEdits, comparison, shortWeek } = progressOf(records);
  return planEdits.length > 0 || !!shortWeek?.usualEdits.length || comparison !== undefined;
}

export const losesPlanWork = (before: Records, after: Result<Records>): boolean =>
  after.ok && hasPlanWork(before) && !hasPlanWork(after.value);
