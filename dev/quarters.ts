import { shiftDay } from '@/domain/model/calendar';
import type { Check, Impact } from '@/domain/model/entities';
import { takeOffer } from '@/domain/plan/offers';
import { planArea } from '@/domain/plan/open-plan';
import { setNextBudget } from '@/domain/plan/short-week';
import { takeHints } from '@/domain/review/hints';
import { saveLog } from '@/domain/week/entries';
import { currentWeek } from '@/domain/week/open-weeks';

import { Story } from './story';

// Three twelve-week stories. Each can be stopped at any review, with its ratings given and nothing decided.

type Week = (story: Story, number: number) => void;

function rate(story: Story, ratings: [Impact, Check][]) {
  story.atWeekEnd();
  for (const { areaId, plannedMin } of currentWeek(story.records, story.today).allocations) {
    story.do(saveLog, { areaId, minutes: plannedMin, date: story.today });
  }
  ratings.forEach(([impact, hypothesisCheck], place) => {
    if (story.records.areas[place]?.status === 'active') story.answer(place, { impact, hypothesisCheck });
  });
}

const quarter =
  (setUp: () => Story, live: Week, decide?: Week) =>
  (untilReview = 13) => {
    const story = setUp();
    for (let number = 1; number <= 12; number += 1) {
      live(story, number);
      if (number === untilReview) break;
      story.do(takeHints, undefined);
      decide?.(story, number);
      story.confirm();
    }
    return story;
  };

const sales = () => Story.setUp('2027-01-04');
const middling: Week = (story) => rate(story, Array(3).fill([3, 'partly']));

/** Cold outreach is always rated 2, Referral asks 5, and every hint is taken. */
export const takingEveryHint = quarter(sales, (story) =>
  rate(story, [
    [2, 'too_early'],
    [5, 'held'],
    [3, 'partly'],
  ]),
);

export const CRITERION = 'Keep if a new list brings two meetings';

/** The fourth review puts Cold outreach on a two-week test, and the sixth keeps it. */
export const twoWeekTest = quarter(sales, middling, (story, number) => {
  if (number === 4) story.answer(0, { decision: 'test', testWeeks: 2, action: CRITERION });
  if (number === 6) story.do(takeOffer, story.areaId(0));
});

/** A plan of 3h, 3h and 4h. The fifth review comes after a week away, and plans a week of 4h. */
export const awayThenShort = quarter(
  () => {
    const story = sales();
    [180, 180, 240].forEach((plannedMin, place) =>
      story.do(planArea, { areaId: story.areaId(place), plannedMin }),
    );
    return story;
  },
  (story, number) => {
    middling(story, number);
    if (number === 5) story.on(shiftDay(story.today, 8));
  },
  (story, number) => number === 5 && story.do(setNextBudget, 240),
);
