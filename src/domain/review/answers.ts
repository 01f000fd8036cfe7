import { AREA_LIMIT_MESSAGE } from '../input/forms';
import {
  REVIEW_STEPS,
  type FocusArea,
  type Progress,
  type Review,
  type ReviewArea,
  type ReviewStep,
  type Verdict,
} from '../model/entities';
import { MAX_ACTIVE_AREAS, MAX_LENGTH } from '../model/limits';
import { memoize } from '../model/memoize';
import { activeAreas, rowFor, withOpenWeek, type Command, type Now, type Records } from '../model/records';
import { accept, refuse, type Result } from '../model/result';

export type Answer = Partial<Verdict> & {
  area: FocusArea;
  /** What the user chose. The other fields fall back to the draft where this is unanswered. */
  own: Partial<Verdict>;
  suggestion?: ReviewArea;
  aiSuggested: boolean;
};

const VERDICT_FIELDS = ['impact', 'hypothesisCheck', 'decision', 'action'] as const;

const REQUIRED = [
  { step: 'impact', field: 'impact', request: 'Rate' },
  { step: 'check', field: 'hypothesisCheck', request: 'Check your guess for' },
  { step: 'decide', field: 'decision', request: 'Make a decision for' },
] as const;

const NOT_IN_REVIEW = refuse('This week is not being reviewed.');

// A file with only the spec's fields has no progress, so its review resumes from the start.
const savedProgress = ({ open: { review } }: Records): Progress =>
  review?.progress ?? { step: 'outcome', answers: review?.perAreaJson ?? [], joining: [], planEdits: [] };

/** One answer for each active area, however far it has got. */
export const answersOf = memoize((records: Records): Answer[] => {
  const { answers, draft } = savedProgress(records);
  return activeAreas(records).map((area) => {
    const own: Partial<Verdict> = rowFor(answers, area.id) ?? {};
    const suggestion = draft?.applied ? rowFor(draft.areas, area.id) : undefined;
    return {
      area,
      own,
      suggestion,
      impact: own.impact ?? suggestion?.impact,
      hypothesisCheck: own.hypothesisCheck ?? suggestion?.hypothesisCheck,
      decision: own.decision ?? suggestion?.decision,
      action: own.action ?? suggestion?.action,
      aiSuggested:
        (suggestion?.aiSuggested ?? false) && VERDICT_FIELDS.some((field) => own[field] === undefined),
    };
  });
});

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

/** How many areas next week would have. A pending Stop frees its slot. */
export const continuingCount = (records: Records): number =>
  answersOf(records).filter((answer) => answer.decision !== 'stop').length +
  savedProgress(records).joining.length;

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

/** Hand edits and compared plans rest on the decisions, so they go when a decision changes. */
export function changeProgress(records: Records, changes: Partial<Progress>, now: Now): Result<Records> {
  const progress = { ...progressOf(records), ...changes };
  const changed = changeReview(records, { progress }, now);
  return changed.ok && decisionsOf(changed.value) !== decisionsOf(records)
    ? changeReview(records, { progress: { ...progress, planEdits: [], comparison: undefined } }, now)
    : changed;
}

export const startReview: Command = (records, _, now) =>
  records.open.state === 'planning'
    ? refuse('Confirm your first week before you review it.')
    : changeProgress(withOpenWeek(records, { state: 'in_review' }), {}, now);

export const goToStep: Command<ReviewStep> = (records, step, now) => {
  const unanswered = unansweredBefore(records, step);
  return unanswered ? refuse(unanswered.reason) : changeProgress(records, { step }, now);
};

/** Sets an area's own answers, and whether what the draft still fills in counts as its suggestion. */
export function withOwnAnswer(
  records: Records,
  { area, own, aiSuggested }: Answer,
  now: Now,
): Result<Records> {
  const { answers, draft } = savedProgress(records);
  const changed = changeProgress(
    records,
    {
      answers: [...answers.filter(({ areaId }) => areaId !== area.id), { ...own, areaId: area.id }],
      draft: draft && {
        ...draft,
        areas: draft.areas.map((row) => (row.areaId === area.id ? { ...row, aiSuggested } : row)),
      },
    },
    now,
  );
  const limit = Math.max(MAX_ACTIVE_AREAS, continuingCount(records));
  return changed.ok && continuingCount(changed.value) > limit ? refuse(AREA_LIMIT_MESSAGE) : changed;
}

export const answerFor = (records: Records, areaId: string): Answer | undefined =>
  answersOf(records).find(({ area }) => area.id === areaId);

export const answerArea: Command<Partial<Verdict> & { areaId: string }> = (
  records,
  { areaId, ...given },
  now,
) => {
  const answer = answerFor(records, areaId);
  if (!answer) return refuse('That area is not part of this review.');
  if ((given.action?.length ?? 0) > MAX_LENGTH.action)
    return refuse(`Use at most ${MAX_LENGTH.action} characters.`);
  const isEdit = VERDICT_FIELDS.some((field) => field in given && given[field] !== answer[field]);
  return withOwnAnswer(
    records,
    { ...answer, own: { ...answer.own, ...given }, aiSuggested: answer.aiSuggested && !isEdit },
    now,
  );
};

function hasPlanWork(records: Records): boolean {
  const { planEdits, comparison } = progressOf(records);
  return planEdits.length > 0 || comparison !== undefined;
}

export const losesPlanWork = (before: Records, after: Result<Records>): boolean =>
  after.ok && hasPlanWork(before) && !hasPlanWork(after.value);
