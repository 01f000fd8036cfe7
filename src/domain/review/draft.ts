import type { Draft, Progress, Review, Verdict } from '../model/entities';
import { withOpenWeek, type Command, type Records } from '../model/records';
import { refuse } from '../model/result';
import { outcomeOf } from '../week/outcome';
import { weekTime } from '../week/totals';
import { answerArea, withOwnAnswer } from './answering';
import { answerFor, answersOf, type Answer } from './answers';
import { changeProgress, changeReview, losesPlanWork, progressOf } from './progress';

export const DRAFT_UNAVAILABLE = 'Draft unavailable — continue with your own review';

const NO_DRAFT = refuse('There is no draft for this review.');

export const draftStatusOf = ({ open }: Records): Review['aiDraftStatus'] =>
  open.review?.aiDraftStatus ?? 'none';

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

/** An answer with all that a draft has filled in, so that it stands without that draft. */
function withDraftedParts({ area, own, suggestion, ...shown }: Answer): Progress['answers'][number] {
  if (!suggestion) return { ...own, areaId: area.id };
  const { impact, hypothesisCheck, decision, action, reason } = shown;
  const testWeeks = decision === 'test' ? shown.testWeeks : undefined;
  // The mark makes a drafted action go if the decision changes.
  const aiSuggested = own.action === undefined || own.aiSuggested;
  return {
    ...own,
    areaId: area.id,
    impact,
    hypothesisCheck,
    decision,
    action,
    reason,
    testWeeks,
    aiSuggested,
  };
}

export const receiveDraft: Command<Draft & { basis?: string }> = (
  records,
  { areas, summary, basis = draftBasis(records) },
  now,
) => {
  // An area can have been removed while the request was out.
  const inReview = areas.filter(({ areaId }) => answerFor(records, areaId));
  const draft = { areas: inReview.map((area) => ({ ...area, aiSuggested: true })), summary, basis };
  // An action typed and then erased is unanswered again.
  const own = progressOf(records).answers.map((given) =>
    given.action?.trim() ? given : { ...given, action: undefined },
  );
  const applied = changeProgress(records, { draft: { ...draft, applied: true }, answers: own }, now);

  // A draft that would go unseen, or would undo work on the plan, waits until the user brings it in.
  // What an earlier draft had filled in then stays, since the plan rests on it.
  const mustWait = progressOf(records).step === 'plan' || losesPlanWork(records, applied);
  const drafted = mustWait
    ? changeProgress(
        records,
        { draft: { ...draft, applied: false }, answers: answersOf(records).map(withDraftedParts) },
        now,
      )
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
  const suggestion = answerFor(records, areaId)?.suggestion;
  if (!suggestion) return NO_DRAFT;
  // Answering first clears what belonged to the answer that is given up.
  const answered = answerArea(records, { areaId, [field]: suggestion[field] }, now);
  const answer = answered.ok && answerFor(answered.value, areaId);
  if (!answer) return answered;
  return withOwnAnswer(
    records,
    { ...answer, own: { ...answer.own, [field]: undefined }, aiSuggested: true },
    now,
  );
};
