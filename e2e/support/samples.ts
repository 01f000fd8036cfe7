import { shiftDay } from '@/domain/model/calendar';
import { activeAreas } from '@/domain/model/records';
import { receiveDraft } from '@/domain/review/draft';
import { goToStep } from '@/domain/review/progress';
import { startReview } from '@/domain/review/start';
import { saveChangeNote, saveLog } from '@/domain/week/entries';
import { Story } from '@dev/story';

import { TODAY } from './app';

export const LAST_DAY = '2027-01-10';

export const firstWeek = () => Story.setUp('2027-01-04').on(TODAY);

export const subscribed = (day = TODAY) => ({
  entitlementActive: true,
  entitlementCheckedAt: `${day}T09:00:00Z`,
});

const WEEKS = [
  { minutes: [255, 150, 105], outcome: 4, decisions: ['keep', 'keep', 'keep'] },
  { minutes: [300, 90, 120], outcome: 5, decisions: ['keep', 'keep', 'test'] },
  { minutes: [270, 60, 60], outcome: 5, decisions: ['keep', 'grow', 'keep'] },
  { minutes: [225, 210, 90], outcome: 8, decisions: ['keep', 'grow', 'test'] },
  { minutes: [240, 120, 135], outcome: 9, decisions: ['keep', 'keep', 'keep'] },
];

/** A readable Sales history that ends in the week of 4 January. */
export function salesWeeks(closedCount = WEEKS.length) {
  const story = Story.setUp(shiftDay('2027-01-04', -7 * closedCount), { baseline: 2, target: 15 });
  for (const { minutes, outcome, decisions } of WEEKS.slice(-closedCount)) {
    story.on(story.records.open.endDate).outcome(outcome);
    minutes.forEach((spent, place) => story.log(place, spent));
    if (outcome === 8)
      story.do(saveChangeNote, {
        areaId: story.areaId(1),
        date: story.today,
        text: 'Wrote a two-line intro to forward',
      });
    story.decide(...decisions).answer(0, { impact: 2, action: 'Try a shorter first email' });
    story
      .answer(1, { impact: 4, hypothesisCheck: 'held', action: 'Ask three customers for an intro' })
      .confirm();
  }
  story.on('2027-01-04').log(0, 150).log(1, 75).on('2027-01-05').log(2, 75);
  story.do(saveChangeNote, {
    areaId: story.areaId(1),
    date: story.today,
    text: 'Started asking right after onboarding calls',
  });
  story
    .on(TODAY)
    .do(saveLog, { areaId: story.areaId(0), minutes: 120, date: TODAY, note: 'Follow-ups from December' });
  return story.log(1, 120).outcome(11);
}

const LONG_NAMES = [
  'Quarterly partner enablement work (EMEA)',
  'Kundenzufriedenheitsbefragungsauswertung',
  'Writing long-form technical case studies',
  'Following up on dormant enterprise leads',
  'Preparing and rehearsing conference talk',
];
const longText = (length) =>
  'It went better than expected, though the afternoon was lost to meetings. '.repeat(8).slice(0, length);

/** Five areas with 40-character names, 500-character notes and large figures, over twelve weeks with a gap. */
export function crowdedWeeks() {
  const story = Story.setUp('2026-10-12', {
    title: longText(120),
    measureName: 'Annual recurring revenue from enterprise accounts',
    measureUnit: '$',
    target: 1_500_000,
    weeklyBudgetMin: 3585,
    areas: LONG_NAMES.map((name) => ({ name, hypothesis: longText(280) })),
  });
  const liveWeek = (week) => {
    LONG_NAMES.forEach((_, place) => story.log(place, 600 + ((week * 53 + place * 97) % 300)));
    story.outcome(1_200_000.5 + week * week * 1234);
    story.do(saveChangeNote, { areaId: story.areaId(0), date: story.today, text: longText(500) });
  };
  for (let week = 0; story.records.open.endDate < TODAY; week += 1) {
    story.on(story.records.open.endDate);
    liveWeek(week);
    story.on(shiftDay(story.today, week === 4 ? 8 : 0)).review('keep', 'grow');
  }
  story.on(TODAY);
  liveWeek(12);
  return story;
}

export const answered = (story = salesWeeks()) =>
  story
    .decide()
    .answer(0, {
      impact: 2,
      hypothesisCheck: 'not_held',
      decision: 'stop',
      action: 'Close the open sequences',
    })
    .answer(1, {
      impact: 5,
      hypothesisCheck: 'held',
      decision: 'grow',
      action: 'Ask after every onboarding call',
    })
    .answer(2, { hypothesisCheck: 'too_early' });

export const atStep = (step, story = answered()) => story.do(startReview, undefined).do(goToStep, step);

export function drafted(story = salesWeeks()) {
  const areas = activeAreas(story.records).map(({ id }, place) => ({
    areaId: id,
    impact: place === 0 ? 2 : 4,
    hypothesisCheck: place === 0 ? 'not_held' : 'held',
    decision: place === 0 ? 'stop' : 'grow',
    action: place === 0 ? 'Close the open sequences' : 'Give it the first hour on Tuesday',
    aiSuggested: true,
  }));
  const summary =
    'Meetings rose by 2. Cold outreach took half of your time and has been rated 2 for five weeks, so it is the one to stop.';
  return story.do(startReview, undefined).do(receiveDraft, { areas, summary });
}

export const oneArea = () => Story.setUp('2027-01-04', { areas: [{ name: 'Writing', hypothesis: '' }] });

export const afterReview = () => answered().confirm();

export const crowdedReview = () => answered(crowdedWeeks());
