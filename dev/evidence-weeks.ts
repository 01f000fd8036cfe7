import { shiftDay } from '@/domain/model/calendar';

import { Story } from './story';

type Week = { minutes: number[]; outcome?: number };

/** Closes one week for each given, with minutes by area, and stops on Thursday 7 January 2027 in the week after. */
export function closedWeeks(weeks: Week[], goal: Parameters<typeof Story.setUp>[1] = {}): Story {
  const story = Story.setUp(shiftDay('2027-01-04', -7 * weeks.length), goal);
  for (const { minutes, outcome } of weeks) {
    story.on(story.records.open.endDate);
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

/** Each hour of Content brings one meeting exactly two weeks later, and its guess says so. */
export function slowWeeks(): Story {
  const story = meetingWeeks(
    [10, 14, 15, 17, 22, 26, 27, 28, 32, 37, 39, 40],
    [[60, 120, 300, 240, 60, 60, 240, 300, 120, 60, 300, 180]],
    {
      areas: [{ name: 'Content', hypothesis: 'An article brings meetings once it has been passed around.' }],
    },
  );
  story.records = {
    ...story.records,
    areas: story.records.areas.map((area) => ({ ...area, delayWeeks: 2 })),
  };
  return story.log(0, 120).outcome(45);
}

/** Revenue in dollars, with the last value in the open week. */
export const revenueWeeks = (values: number[], target: number): Story =>
  closedWeeks(
    values.slice(0, -1).map((outcome, week) => ({ outcome, minutes: [[25, 90, 150, 205][week % 4] ?? 0] })),
    { measureName: 'Revenue', measureUnit: '$', baseline: undefined, target },
  ).outcome(values.at(-1) ?? 0);
