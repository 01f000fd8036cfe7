import { Story } from '@dev/story';

import { addArea } from '../goal/areas';
import { editNextPlan } from '../plan/edits';
import { answersOf } from './answers';
import { receiveDraft, setDraftApplied, setDraftStatus, takeSuggestion } from './draft';
import { draftGate } from './draft-gate';
import { hintFor, takeHints } from './hints';
import { goToStep, progressOf } from './progress';
import { startReview } from './start';

const inReview = () => Story.setUp('2027-01-10').do(startReview);
const firstAnswer = (story) => answersOf(story.records)[0];

test('nothing is preselected, and a step cannot be left unanswered', () => {
  const story = inReview().do(goToStep, 'impact');
  expect(firstAnswer(story)).toMatchObject({
    impact: undefined,
    hypothesisCheck: undefined,
    decision: undefined,
  });
  expect(story.answer(0, { impact: 3 }).try(goToStep, 'check').reason).toBe(
    'Rate Referral asks and 1 more to go on.',
  );
});

test('an area added since the review began sends it back to be rated', () => {
  const story = inReview()
    .decide()
    .do(goToStep, 'plan')
    .do(addArea, { name: 'Events', hypothesis: '', starting: 'now' });
  expect(progressOf(story.records).step).toBe('impact');
  expect(progressOf(story.answer(3, { impact: 4 }).records).step).toBe('impact');
});

describe('a draft', () => {
  const SUGGESTED = {
    impact: 5,
    hypothesisCheck: 'held',
    decision: 'grow',
    action: 'Ask again',
    aiSuggested: true,
  };
  const drafted = (story) =>
    story.do(receiveDraft, {
      areas: story.records.areas.map(({ id }) => ({ areaId: id, ...SUGGESTED })),
      summary: 'A good week.',
    });

  test('fills only what is unanswered, and undoes to exactly that', () => {
    const story = drafted(inReview().answer(0, { impact: 2, action: '' }));
    expect(firstAnswer(story)).toMatchObject({ ...SUGGESTED, impact: 2 });
    expect(hintFor(story.records, firstAnswer(story))).toBeUndefined();
    expect(firstAnswer(story.do(setDraftApplied, false))).toMatchObject({
      impact: 2,
      decision: undefined,
      aiSuggested: false,
    });
    expect(firstAnswer(story.do(setDraftApplied, true)).decision).toBe('grow');
  });

  test('that arrives after the last question waits to be brought in', () => {
    const story = drafted(inReview().decide().do(goToStep, 'plan'));
    expect([progressOf(story.records).draft.applied, firstAnswer(story).action]).toEqual([false, undefined]);
  });

  test('that would wipe edits to the plan waits too', () => {
    const story = drafted(inReview());
    story.do(editNextPlan, { areaId: story.areaId(2), plannedMin: 45 });
    story.do(receiveDraft, {
      areas: story.records.areas.map(({ id }) => ({ areaId: id, ...SUGGESTED, decision: 'keep' })),
      summary: 'Another.',
    });
    expect(progressOf(story.records)).toMatchObject({
      draft: { applied: false },
      planEdits: [{ plannedMin: 45 }],
    });
  });

  test('gives way to hints, whose Stops go first to keep within five areas', () => {
    const story = Story.setUp('2027-01-10', {
      areas: [...'ABCDE'].map((name) => ({ name, hypothesis: '' })),
    });
    story.do(startReview).do(receiveDraft, {
      areas: story.records.areas.map(({ id }, place) => ({
        areaId: id,
        ...SUGGESTED,
        decision: place ? 'grow' : 'stop',
      })),
      summary: 'Stop A.',
    });
    story.do(addArea, { name: 'F', hypothesis: '', starting: 'nextWeek' });
    story
      .answer(0, { impact: 3, hypothesisCheck: 'held' })
      .answer(4, { impact: 1, hypothesisCheck: 'not_held' });
    expect(answersOf(story.do(takeHints).records).map((answer) => answer.decision)).toEqual([
      'keep',
      'grow',
      'grow',
      'grow',
      'stop',
    ]);
  });

  test('gives no ground for a hint, even once its action is edited', () => {
    const story = drafted(inReview()).answer(0, { action: 'My own' });
    expect(hintFor(story.records, firstAnswer(story))).toBeUndefined();
  });

  test('gives way to the user, until they take its suggestion', () => {
    const story = drafted(inReview().answer(0, { impact: 2 }));
    expect(firstAnswer(story.do(takeSuggestion, { areaId: story.areaId(0), field: 'impact' })).impact).toBe(
      5,
    );
  });

  test('stops being credited for an area that is edited', () => {
    const { review } = drafted(inReview()).answer(1, { action: 'My own' }).answer(2, { impact: 5 }).confirm()
      .records.closed[0];
    expect(review).toMatchObject({ aiDraftUsed: true, aiDraftStatus: 'done', aiSummary: 'A good week.' });
    expect(review.perAreaJson.map((area) => area.aiSuggested)).toEqual([true, false, true]);
    expect(review.evidenceText).not.toMatch('A good week.');
  });

  test.each([
    ['none', false],
    ['failed', true],
    ['pending', true],
  ])('that was %s when the first review ended is still free: %p', (status, isFree) => {
    const story = inReview().do(setDraftStatus, status);
    const hasFreeDraft = (records, settings) =>
      draftGate(records, settings, '2027-01-10T12:00Z').access === 'free';
    expect(hasFreeDraft(story.records, { freeAiDraftUsed: false })).toBe(true);
    expect(hasFreeDraft(story.review().review().records, { freeAiDraftUsed: false })).toBe(isFree);
    expect(hasFreeDraft(story.records, { freeAiDraftUsed: true })).toBe(false);
  });
});

test('a week whose areas have all been replaced since still has something to rate', () => {
  const story = Story.setUp('2027-01-10').decide('stop', 'stop', 'stop').on('2027-01-17').log(0, 30);
  for (const name of ['Events', 'Partners'])
    story.do(addArea, { name, hypothesis: '', starting: 'nextWeek' });
  const { records } = story.confirm().answer(3, { impact: 3 });
  expect(answersOf(records).map(({ area }) => area.name)).toEqual(['Events', 'Partners']);
});
