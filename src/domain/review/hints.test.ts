import { Story } from '@dev/story';

import { reactivateArea } from '../goal/areas';
import { hintReason } from '../wording/review';
import { answersOf } from './answers';
import { hintFor, takeHints } from './hints';
import { startReview } from './start';

const inReview = () => Story.setUp('2027-01-10').do(startReview);
const firstAnswer = (story) => answersOf(story.records)[0];
const hint = (story, impact, hypothesisCheck) =>
  hintFor(story.answer(0, { impact, hypothesisCheck }).records, firstAnswer(story));

test.each([
  ['held', ['test', 'test', 'keep', 'grow', 'grow']],
  ['partly', ['test', 'test', 'keep', 'keep', 'keep']],
  ['not_held', ['stop', 'stop', 'test', 'test', 'test']],
  ['too_early', ['test', 'test', 'keep', 'keep', 'keep']],
])('with the guess %s, impacts 1 to 5 give %p', (check, decisions) => {
  expect([1, 2, 3, 4, 5].map((impact) => hint(inReview(), impact, check).decision)).toEqual(decisions);
});

test('a middling area is stopped at its third failed guess running', () => {
  const story = inReview();
  const hints = ['not_held', 'partly', 'not_held', 'not_held', 'not_held'].map((check) => {
    const given = hint(story.atWeekEnd().log(0, 240).decide(), 3, check);
    story.confirm();
    return given;
  });
  expect(hints.map((given) => given.decision)).toEqual(['test', 'keep', 'test', 'test', 'stop']);
  expect(hintReason(hints.at(-1))).toBe('Your guess has not held three reviews running.');
});

test('taking them all fills only what the user has not decided', () => {
  const story = inReview();
  for (const place of [0, 1, 2])
    story.answer(place, { impact: 1 + 2 * place, hypothesisCheck: place ? 'held' : 'not_held' });
  story.answer(2, { decision: 'test' }).do(takeHints);
  expect(answersOf(story.records).map((answer) => answer.decision)).toEqual(['stop', 'keep', 'test']);
});

/** The first area's hint in each week, given as [impact, minutes logged, what the user then decides]. */
function hintsOver(weeks, story = Story.setUp('2027-01-04')) {
  return weeks.map(([impact, minutes = 240, decided = {}]) => {
    const { decision, basis } = hint(story.atWeekEnd().log(0, minutes).decide(), impact, 'partly');
    story.answer(0, decided).confirm();
    return basis === 'answers' ? decision : `${decision}: ${basis}`;
  });
}

test('three low ratings running are a Stop, and a better one starts the count again', () => {
  expect(hintsOver([[2], [1], [3], [2], [2], [2]])).toEqual([
    'test',
    'test',
    'keep',
    'test',
    'test',
    'stop: lowRun',
  ]);
});

test('low ratings within an area’s delay do not count', () => {
  const story = Story.setUp('2027-01-04', { areas: [{ name: 'Articles', hypothesis: '', delayWeeks: 2 }] });
  expect(hintsOver(Array(5).fill([2]), story)).toEqual(['test', 'test', 'test', 'test', 'stop: lowRun']);
});

test('under a quarter of the plan three times running is a Stop, unless it is rated well', () => {
  expect(
    hintsOver([
      [3, 60],
      [3, 59],
      [3, 59],
      [3, 59],
      [4, 59],
    ]),
  ).toEqual(['keep', 'keep', 'keep', 'stop: barelyLoggedRun', 'keep']);
});

test('a test runs its length whatever the rating, and then a low one is a Stop', () => {
  const test = { decision: 'test' };
  expect(
    hintsOver([
      [3, 240, { ...test, testWeeks: 2 }],
      [5, 120, test],
      [2, 120],
    ]),
  ).toEqual(['keep', 'test: testRunning', 'stop: weeksOnTest']);
  expect(
    hintsOver([
      [3, 240, test],
      [2, 120, test],
      [2, 120],
    ]),
  ).toEqual(['keep', 'test', 'stop: weeksOnTest']);
});

test('an area that is brought back starts with a clean slate', () => {
  const story = Story.setUp('2027-01-04');
  hintsOver([[2], [2, 240, { decision: 'stop' }]], story);
  story.do(reactivateArea, { areaId: story.areaId(0), starting: 'now' });
  expect(hintsOver([[2]], story)).toEqual(['test']);
});
