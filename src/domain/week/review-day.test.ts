import { Story } from '@dev/story';

import { spanText } from '../format/days';
import { setReviewDay } from '../goal/goal';
import { startReview, weekToReview } from '../review/start';
import { saveChangeNote } from './entries';
import { weekFor } from './open-weeks';
import { comingReviewDays, dueDayOf, reviewDayOf } from './review-day';

const coming = ({ records, today }) => comingReviewDays(records, today, 3);

test('the review day moves up to two days, and a week is due by its last day at the latest', () => {
  const week = { startDate: '2027-01-04', endDate: '2027-01-10' };
  const days = [-2, 0, 2].map((reviewDayOffset) => [
    reviewDayOf({ reviewDayOffset }, week),
    dueDayOf({ reviewDayOffset }, week),
  ]);
  expect(days).toEqual([
    ['2027-01-08', '2027-01-08'],
    ['2027-01-10', '2027-01-10'],
    ['2027-01-12', '2027-01-10'],
  ]);
});

test('a week with only a note owes no review', () => {
  const story = Story.setUp('2027-01-04').do(saveChangeNote, { date: '2027-01-04', text: 'Away' });
  expect(weekToReview(story.records, '2027-01-12').startDate).toBe('2027-01-11');
});

test('a Friday reviewer who is a week late plans the coming week', () => {
  const story = Story.setUp('2027-01-04').do(setReviewDay, -2).log(0, 30).on('2027-01-15').review();
  expect(story.records.open.startDate).toBe('2027-01-18');
});

test('a review with answers keeps its week, and a mere look does not', () => {
  const later = (story) => weekToReview(story.on('2027-01-17').log(0, 30).records, story.today).startDate;
  const logged = () => Story.setUp('2027-01-04').log(0, 30);
  expect([later(logged().answer(0, { impact: 3 })), later(logged().do(startReview))]).toEqual([
    '2027-01-04',
    '2027-01-11',
  ]);
});

test('review days pass over a reviewed week, and follow a bridge', () => {
  expect(coming(Story.setUp('2027-01-08'))).toEqual(['2027-01-10', '2027-01-17', '2027-01-24']);
  expect(coming(Story.setUp('2027-01-08').review())).toEqual(['2027-01-17', '2027-01-24', '2027-01-31']);
  expect(coming(Story.setUp('2027-01-08').do(setReviewDay, 2).on('2027-01-11'))).toEqual([
    '2027-01-12',
    '2027-01-19',
    '2027-01-26',
  ]);
  expect(coming(Story.setUp('2027-04-21').changeGoal({ weekStartDay: 0 }))).toEqual([
    '2027-04-25',
    '2027-05-01',
    '2027-05-08',
  ]);
});

test('a new start day leaves alone the weeks that passed unreviewed, and this one', () => {
  const { records } = Story.setUp('2027-04-05').on('2027-04-21').changeGoal({ weekStartDay: 0 });
  const spans = ['2027-04-18', '2027-04-25', '2027-04-26', '2027-05-02'].map((day) =>
    spanText(weekFor(records, day)),
  );
  expect(spans).toEqual(['12–18 Apr', '19–25 Apr', '26 Apr – 1 May', '2–8 May']);
});
