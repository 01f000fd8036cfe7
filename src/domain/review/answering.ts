import type { Verdict } from '../model/entities';
import { AREA_LIMIT_MESSAGE, MAX_ACTIVE_AREAS, MAX_LENGTH } from '../model/limits';
import type { Command, Now, Records } from '../model/records';
import { refuse, type Result } from '../model/result';
import {
  answerFor,
  continuingCount,
  savedProgress,
  VERDICT_FIELDS,
  type Answer,
  type OwnAnswer,
} from './answers';
import { changeProgress } from './progress';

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

export const answerArea: Command<OwnAnswer & { areaId: string }> = (records, { areaId, ...given }, now) => {
  const answer = answerFor(records, areaId);
  if (!answer) return refuse('That area is not part of this review.');
  if ((given.action?.length ?? 0) > MAX_LENGTH.action)
    return refuse(`Use at most ${MAX_LENGTH.action} characters.`);

  const changes = (field: keyof Verdict) => field in given && given[field] !== answer[field];
  const isEdit = VERDICT_FIELDS.some(changes);
  // A reopened review holds its ticks and the draft's marks among the user's own answers.
  const outdated: OwnAnswer = {
    ...(isEdit && { aiSuggested: undefined }),
    ...(changes('action') && { actionDone: undefined }),
    ...(changes('decision') && { reason: undefined }),
    ...(changes('decision') && answer.own.aiSuggested && { action: undefined, actionDone: undefined }),
  };
  return withOwnAnswer(
    records,
    { ...answer, own: { ...answer.own, ...outdated, ...given }, aiSuggested: answer.aiSuggested && !isEdit },
    now,
  );
};
