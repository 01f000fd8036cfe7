import { tickAction } from '@/domain/history/actions';
import { lastVerdict } from '@/domain/history/past-reviews';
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

/** Week 12, with a dated target, Social posts at the end of a two-week test and little of its time used. */
export function twelfthWeek(areas?) {
  const story = Story.setUp('2026-10-19', { baseline: 2, target: 50, targetDate: '2027-02-14', areas });
  const places = story.records.areas.map((_, place) => place);
  let meetings = 2;
  for (let week = 1; ; week += 1) {
    const referralMin = [60, 180, 90, 240, 120, 210, 75, 150][week % 8];
    meetings += Math.round(referralMin / 60);
    story.on(week < 12 ? story.records.open.endDate : TODAY).outcome(meetings);
    for (const place of places)
      story.log(place, [200 + 15 * (week % 3), referralMin, 150 - 10 * week][place] ?? 30);
    if (week === 12) break;

    story.decide().answer(0, { action: 'Try a shorter first email' });
    if (places.length > 2) {
      story.answer(1, {
        impact: week < 10 ? 4 : 5,
        hypothesisCheck: 'held',
        decision: week < 10 ? 'keep' : 'grow',
        action: 'Ask three customers for an intro',
      });
      story.answer(
        2,
        week < 10
          ? { impact: week < 8 ? 3 : 2 }
          : { impact: 1, decision: 'test', testWeeks: 2, action: 'Keep if a post brings one meeting' },
      );
    }
    story.confirm();
  }
  return story.do(tickAction, { areaId: story.areaId(0), isDone: true }).do(saveChangeNote, {
    areaId: story.areaId(places.at(-2) ?? 0),
    date: TODAY,
    text: 'Three intros after one onboarding call',
  });
}

/** Steps 3 and 4 answered as in the review before, and nothing decided. */
export function rated(story = twelfthWeek()) {
  story.records.areas.forEach(({ id }, place) => {
    const { impact = 3, hypothesisCheck = 'partly' } = lastVerdict(story.records, id) ?? {};
    story.answer(place, { impact, hypothesisCheck });
  });
  return story;
}

export const FIVE_AREAS = [
  'Cold outreach',
  'Referral asks',
  'Social posts',
  'Event follow-ups',
  'Case studies',
].map((name) => ({ name, hypothesis: '' }));

export const WORLD_AREAS = ['新規顧客への訪問', 'مكالمات العملاء', '🎙️ Podcast 🚀'].map((name) => ({
  name,
  hypothesis: name,
}));

/** What `App.launch` needs to open a story on its own day. */
export const asOf = ({ records, today }, path = '/') => ({ records, path, now: `${today}T15:00Z` });
