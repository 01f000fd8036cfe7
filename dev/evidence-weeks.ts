import { tickAction } from '@/domain/history/actions';
import { shiftDay } from '@/domain/model/calendar';
import type { Decision, FocusArea } from '@/domain/model/entities';

import { Story } from './story';

type Week = { minutes: number[]; outcome?: number };

/** Closes one week for each given, with minutes by area, and stops on Thursday 7 January 2027 in the week after. */
function closedWeeks(weeks: Week[], goal: Parameters<typeof Story.setUp>[1] = {}): Story {
  const story = Story.setUp(shiftDay('2027-01-04', -7 * weeks.length), goal);
  for (const { minutes, outcome } of weeks) {
    story.atWeekEnd();
    minutes.forEach((spent, place) => spent > 0 && story.log(place, spent));
    if (outcome !== undefined) story.outcome(outcome);
    story.review();
  }
  return story.on('2027-01-07');
}

function meetingWeeks(
  outcomes: number[],
  minutesByArea: number[][],
  goal?: Parameters<typeof closedWeeks>[1],
): Story {
  const weeks = outcomes.map((outcome, week) => ({
    outcome,
    minutes: minutesByArea.map((minutes) => minutes[week] ?? 0),
  }));
  return closedWeeks(weeks, { baseline: 6, target: 40, ...goal });
}

/** Cold outreach is steady, Referral asks leans on one week, and Social posts shows nothing. */
export const patternWeeks = (): Story =>
  meetingWeeks(
    [6, 9, 10, 15, 17, 21, 22, 25],
    [
      [60, 180, 90, 240, 120, 210, 75, 150],
      [195, 210, 180, 30, 165, 195, 210, 180],
      [90, 60, 120, 105, 45, 90, 75, 120],
    ],
  )
    .log(0, 195)
    .log(1, 200)
    .log(2, 30)
    .outcome(28);

/** Each hour of Content brings one meeting exactly two weeks later. `delayWeeks` is what its guess says. */
export const slowWeeks = (delayWeeks: FocusArea['delayWeeks'] = 2): Story =>
  meetingWeeks(
    [10, 14, 15, 17, 22, 26, 27, 28, 32, 37, 39, 40],
    [[60, 120, 300, 240, 60, 60, 240, 300, 120, 60, 300, 180]],
    {
      areas: [
        {
          name: 'Content',
          hypothesis: 'An article brings meetings once it has been passed around.',
          delayWeeks,
        },
      ],
    },
  )
    .log(0, 120)
    .outcome(45);

/** Revenue in dollars, with the last value in the open week. */
export const revenueWeeks = (values: number[], target: number): Story =>
  closedWeeks(
    values.slice(0, -1).map((outcome, week) => ({ outcome, minutes: [[25, 90, 150, 205][week % 4] ?? 0] })),
    { measureName: 'Revenue', measureUnit: '$', baseline: undefined, target },
  ).outcome(values.at(-1) ?? 0);

/** Four reviews: Cold outreach is stopped, Referral asks has its actions ticked, and Social posts is on a second test. */
export function lessonWeeks(): Story {
  const story = Story.setUp('2026-12-07');
  const review = (...decisions: Decision[]) =>
    story
      .atWeekEnd()
      .log(0, 240)
      .log(1, 120)
      .log(2, 60)
      .decide(...decisions)
      .answer(0, { impact: 2, hypothesisCheck: 'not_held' })
      .answer(1, { impact: 5, hypothesisCheck: 'held' });
  const done = { areaId: story.areaId(1), isDone: true };

  review('keep', 'keep', 'test').answer(1, { action: 'Ask three customers' });
  story.answer(2, { testWeeks: 2, action: 'A post brings one meeting' }).confirm().do(tickAction, done);
  review('keep', 'keep', 'test').answer(1, { action: 'Write an intro to forward' }).confirm();
  review().answer(1, { action: 'Write an intro to forward' }).confirm().do(tickAction, done);
  review('stop', 'grow', 'test')
    .answer(1, { action: 'Ask after every call' })
    .answer(2, { testWeeks: 3 })
    .confirm();
  return story.on('2027-01-07');
}
