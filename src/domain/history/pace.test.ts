import { Story } from '@dev/story';

import { paceText } from '../wording/pace';
import { paceOf } from './pace';

function lived(values, goal) {
  const story = Story.setUp('2027-01-04', goal);
  for (const value of values) story.atWeekEnd().outcome(value).review();
  return story;
}
const line = ({ records, today }) => paceText(records.goal, paceOf(records, today));

test.each([
  [
    '19 to go. Needs 3.8 a week. Lately 3.',
    [1, 19, 22, 25, 28, 31],
    { target: 50, targetDate: '2027-03-21' },
  ],
  ['19 to go. Lately 3 a week.', [31], { baseline: 28, target: 50 }],
  ['19 to go.', [31], { target: 50 }],
  ['43 to go. Lately 7 a week.', [50, 43], { target: 0, lowerIsBetter: true }],
  ['29 to go. Lately up 2 a week.', [27, 29], { target: 0, lowerIsBetter: true }],
  [
    '$8,730 to go. Needs $485 a week. Lately $130.',
    [1140, 1270],
    { measureUnit: '$', target: 10_000, targetDate: '2027-05-23' },
  ],
  ['Target not met in your last 4 weeks.', [9, 3, 4, 1, 2], { target: 5, resetsWeekly: true }],
  ['Target met in 2 of your last 4 weeks.', [9, 5, 4, 6, 2], { target: 5, resetsWeekly: true }],
  ['You reached your target of 50 meetings.', [50], { target: 50 }],
])('%s', (expected, values, goal) => {
  expect(line(lived(values, goal))).toBe(expected);
});

test('a gap is averaged over its weeks, and old values are not called recent', () => {
  const story = lived([10], { target: 50 }).on('2027-01-31').outcome(16);
  expect([line(story), line(story.on('2027-04-01'))]).toEqual(['34 to go. Lately 2 a week.', '34 to go.']);
});

test('a date that has passed needs nothing a week', () => {
  const { records, today } = lived([10], { target: 50, targetDate: '2027-01-09' });
  expect(paceOf(records, today)).toMatchObject({ passedDate: '2027-01-09', neededPerWeek: undefined });
});

test.each([
  ['after weeks away', '2027-01-04', '2027-02-28', 26],
  ['after a setup on the week’s last day', '2027-01-10', '2027-01-17', 12],
])('the change from the baseline is spread over the weeks since it was set, %s', (_, setUpOn, day, value) => {
  const story = Story.setUp(setUpOn, { baseline: 10, target: 50 }).on(day).outcome(value);
  expect(line(story)).toMatch('Lately 2 a week.');
  expect(line(story.review())).toMatch('Lately 2 a week.');
});
