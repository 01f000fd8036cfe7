import { testIn, type TestInWeek } from '../history/tests';
import type { FocusArea, Progress, ReviewArea, TestLength, Verdict } from '../model/entities';
import { memoize } from '../model/memoize';
import { rowFor, type Records } from '../model/records';
import { reviewedAreas, satOutAreas } from '../week/reviewed-areas';

export type OwnAnswer = Partial<ReviewArea>;

export type Answer = Partial<Verdict> & {
  area: FocusArea;
  /** What the user chose. The other fields fall back to the draft where this is unanswered. */
  own: OwnAnswer;
  suggestion?: ReviewArea;
  aiSuggested: boolean;
  /** The draft's reason, while the decision is the one that it drafted. */
  reason?: string;
  /** The guess that this review checks. */
  hypothesis: string;
  /** The test that the area was on in the week reviewed. */
  test?: TestInWeek;
  /** The length of the test that a Test decision starts or carries on. */
  testWeeks: TestLength;
};

export const VERDICT_FIELDS = ['impact', 'hypothesisCheck', 'decision', 'action'] as const;

// A file with only the spec's fields has no progress, so its review resumes from the start.
export const savedProgress = ({ open: { review } }: Records): Progress =>
  review?.progress ?? { step: 'outcome', answers: review?.perAreaJson ?? [], joining: [], planEdits: [] };

/** One answer for each area in the review, however far it has got. */
export const answersOf = memoize((records: Records): Answer[] => {
  const { answers, draft } = savedProgress(records);
  return reviewedAreas(records).map((area) => {
    const own: OwnAnswer = rowFor(answers, area.id) ?? {};
    const suggestion = draft?.applied ? rowFor(draft.areas, area.id) : undefined;
    const decision = own.decision ?? suggestion?.decision;
    // A drafted action, reason and length belong to the drafted decision.
    const drafted = suggestion?.decision === decision ? suggestion : undefined;
    const test = testIn(records, records.open, area.id);
    const running = decision === 'test' && !test?.hasEnded ? test : undefined;
    return {
      area,
      own,
      suggestion,
      impact: own.impact ?? suggestion?.impact,
      hypothesisCheck: own.hypothesisCheck ?? suggestion?.hypothesisCheck,
      decision,
      action: own.action ?? (running?.criterion || drafted?.action),
      aiSuggested: suggestion
        ? suggestion.aiSuggested && VERDICT_FIELDS.some((field) => own[field] === undefined)
        : (own.aiSuggested ?? false),
      reason: drafted?.reason ?? own.reason,
      hypothesis: own.hypothesis ?? area.hypothesis,
      test,
      testWeeks: own.testWeeks ?? running?.weeks ?? drafted?.testWeeks ?? 1,
    };
  });
});

/** In a reopened review: the area was stopped and has been brought back since, so it goes on despite its Stop. */
export const isBroughtBack = ({ open }: Records, { area, decision }: Answer): boolean =>
  decision === 'stop' && !!open.review?.joinedAreaIds?.includes(area.id);

/** How many areas next week would have. A pending Stop frees its slot. */
export const continuingCount = (records: Records): number =>
  answersOf(records).filter((answer) => answer.decision !== 'stop' || isBroughtBack(records, answer)).length +
  satOutAreas(records).length +
  savedProgress(records).joining.length;

export const answerFor = (records: Records, areaId: string): Answer | undefined =>
  answersOf(records).find(({ area }) => area.id === areaId);
