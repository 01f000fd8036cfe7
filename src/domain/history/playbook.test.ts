import { Story } from '@dev/story';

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
