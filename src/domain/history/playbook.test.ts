import { Story } from '@dev/story';

import { lessonsOf } from '../wording/playbook';
import { areaSummary } from './playbook';

test('an area’s summary has its mean impact, and counts only the guesses that could be judged', () => {
  const story = Story.setUp('2027-01-04');
  for (const [impact, hypothesisCheck] of [
    [1, 'too_early'],
    [2, 'not_held'],
    [4, 'partly'],
    [4, 'held'],
  ]) {
    story.on(story.records.open.endDate).log(0, 30).decide().answer(0, { impact, hypothesisCheck }).confirm();
  }
  expect(areaSummary(story.records, story.records.areas[0], story.today)).toMatchObject({
    totalMin: 120,
    meanImpact: 2.8,
    judgedCount: 3,
    heldCount: 1,
  });
});

const lessonOn = (topic, { records, today }) =>
  lessonsOf(areaSummary(records, records.areas[0], today)).find((lesson) => lesson.topic === topic)?.text;

test.each([
  [['stop', 'grow', 'keep'], 'Stopping it freed 4h a week, which went to Referral asks.'],
  [
    ['stop', 'grow', 'grow'],
    'freed 4h a week. The next plan gave 2h more to Referral asks and 2h more to Social posts.',
  ],
  [['stop', 'grow', 'stop'], 'freed 4h a week. The next plan gave 6h more to Referral asks.'],
])('after %p, later plans do not change where the hours are said to have gone', (decisions, text) => {
  const story = Story.setUp('2027-01-04')
    .atWeekEnd()
    .review(...decisions);
  expect(lessonOn('stop', story.atWeekEnd().review('test', 'grow'))).toContain(text);
});

test('tests are told by how they ended, and actions only once one is ticked', () => {
  const story = Story.setUp('2027-01-04');
  for (const decision of ['test', 'keep', 'test', 'test', 'keep'])
    story.atWeekEnd().decide(decision).answer(0, { action: 'Call' }).confirm();
  expect(lessonOn('tests', story)).toBe('Of 3 tests, 2 ended in Keep and 1 in another test.');
  expect(lessonOn('actions', story)).toBeUndefined();
});
