import { pastReviews } from '../history/past-reviews';
import type { Draft, Review, Settings, Verdict } from '../model/entities';
import { withOpenWeek, type Command, type Records } from '../model/records';
import { refuse } from '../model/result';
import { outcomeOf } from '../week/outcome';
import { weekTime } from '../week/totals';
import { withOwnAnswer } from './answering';
import { answerFor, answersOf } from './answers';
import { changeProgress, changeReview, losesPlanWork, progressOf } from './progress';

export const DRAFT_UNAVAILABLE = 'Draft unavailable — continue with your own review';

const NO_DRAFT = refuse('There is no draft for this review.');

/** The free draft belongs to the first review, and outlives it only if it failed there. */
export function hasFreeDraft({ closed }: Pick<Records, 'closed'>, { freeAiDraftUsed }: Settings): boolean {
  const firstReview = pastReviews(closed).at(-1);
  return !freeAiDraftUsed && (!firstReview || firstReview.aiDraftStatus === 'failed');
}

export const setDraftStatus: Command<Review['aiDraftStatus']> = (records, aiDraftStatus, now) =>
  changeReview(records, { aiDraftStatus }, now);

/** A request found pending at launch or in a backup will never be answered. */
export function withoutPendingDraft(records: Records): Records {
  const { review } = records.open;
  return review?.aiDraftStatus === 'pending'
    ? withOpenWeek(records, { review: { ...review, aiDraftStatus: 'failed' } })
    : records;
}

/** The reviewed week's figures as one text. A draft keeps the one that it was written from. */
export function draftBasis(records: Records): string {
  const minutes = weekTime(records, records.open)
    .filter(({ plannedMin, loggedMin }) => plannedMin + loggedMin > 0)
    .map(({ area, plannedMin, loggedMin }) => [area.id, plannedMin, loggedMin]);
  return JSON.stringify([outcomeOf(records.open)?.value, minutes]);
}

export function isDraftStale(records: Records): boolean {
  const basis = records.open.review?.progress?.draft?.basis;
  return basis !== undefined && basis !== draftBasis(records);
}

/** The summary to show and to keep: that of a draft in use, while the week's figures are the ones it read. */
export function currentDraftSummary(records: Records): string | undefined {
  const draft = records.open.review?.progress?.draft;
  return draft?.applied && !isDraftStale(records) ? draft.summary : undefined;
}

export const receiveDraft: Command<Draft & { basis?: string }> = (
  records,
  { areas, summary, basis = draftBasis(records) },
  now,
) => {
  const draft = { areas: areas.map((area) => ({ ...area, aiSuggested: true })), summary, basis };
  // An action typed and then erased is unanswered again.
  const own = progressOf(records).answers.map((given) =>
    given.action?.trim() ? given : { ...given, action: undefined },
  );
  const applied = changeProgress(records, { draft: { ...draft, applied: true }, answers: own }, now);

  // A draft that would go unseen, or would undo work on the plan, waits until the user brings it in.
  // What an earlier draft had filled in then stays, since the plan rests on it.
  const mustWait = progressOf(records).step === 'plan' || losesPlanWork(records, applied);
  const shown = answersOf(records).map(({ area, impact, hypothesisCheck, decision, action }) => ({
    areaId: area.id,
    impact,
    hypothesisCheck,
    decision,
    action,
  }));
  const drafted = mustWait
    ? changeProgress(records, { draft: { ...draft, applied: false }, answers: shown }, now)
    : applied;
  return drafted.ok ? setDraftStatus(drafted.value, 'done', now) : drafted;
};

/** Undoes the draft, or brings it back without another request. */
export const setDraftApplied: Command<boolean> = (records, applied, now) => {
  const { draft } = progressOf(records);
  return draft ? changeProgress(records, { draft: { ...draft, applied } }, now) : NO_DRAFT;
};

/** Gives up the user's own answer for the suggestion beside it. */
export const takeSuggestion: Command<{ areaId: string; field: keyof Verdict }> = (
  records,
  { areaId, field },
  now,
) => {
  const answer = answerFor(records, areaId);
  return answer?.suggestion
    ? withOwnAnswer(
        records,
        { ...answer, own: { ...answer.own, [field]: undefined }, aiSuggested: true },
        now,
      )
    : NO_DRAFT;
};
