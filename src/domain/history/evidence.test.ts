import { slowWeeks } from '@dev/evidence-weeks';
import { Story } from '@dev/story';

import { addArea } from '../goal/areas';
import { shiftDay } from '../model/calendar';
import { reachesTarget, readOutcome, trendOf } from '../week/outcome';
import {
  correlationText,
  DISCLAIMER,
  evidenceByArea,
  evidenceText,
  outcomeSentence,
  patternSentence,
} from '../wording/evidence';
import { comparisonText } from '../wording/outcome';
import { pearson } from './correlation';
import { evidenceFor, steadyPatternFor } from './evidence';

/** Lives and closes one week for each [minutes on the first area, outcome]. */
function live(story, weeks) {
  for (const [minutes, outcome] of weeks) {
    story.on(story.records.open.endDate);
    if (minutes) story.log(0, minutes);
    if (outcome !== undefined) story.outcome(outcome);
    story.review();
  }
  return story;
}
const lived = (weeks, goal = {}) => live(Story.setUp('2027-01-04', goal), weeks);
const pattern = (story, place = 0) => evidenceFor(story.records)[place].pattern;
const pairs = (story, place) => pattern(story, place).pairs.map(({ minutes, change }) => [minutes, change]);
const sentence = (story) => patternSentence(story.records.goal, pattern(story));

const RISING = [
  [60, 1],
  [120, 3],
  [180, 6],
  [240, 10],
];

/** [minutes, change] for each week. */
const STEADY = [60, 180, 90, 240, 120, 210, 75, 150].map((minutes, week) => [
  minutes,
  [0, 3, 1, 5, 2, 4, 1, 3][week],
]);

function runningTotals(weeks, start = 0) {
  let total = start;
  return weeks.map(([minutes, change]) => [minutes, (total += change)]);
}
const reversed = (weeks) => weeks.map(([minutes, change]) => [minutes, -change]);

test('pearson gives r, or null where it means nothing', () => {
  expect(pearson([1, 2, 3, 4, 5], [2, 1, 4, 3, 7])).toBeCloseTo(0.824163, 6);
  expect(pearson([1, 2, 3], [3e200, 2e200, 1e200])).toBeCloseTo(-1);
  expect([pearson([1, 2], [1, 2]), pearson([1, 2, 3], [0.1, 0.1, 0.1]), pearson([1, 2, 3], [1, 2])]).toEqual([
    null,
    null,
    null,
  ]);
});

test('the label needs four closed weeks, and the week in review is not one', () => {
  const three = lived(RISING.slice(0, 3)).decide();
  expect(pattern(three)).toBeUndefined();
  expect(evidenceText(three.records)).toContain(DISCLAIMER);
  expect(pattern(lived(RISING)).label).toBe('together');
});

test('only a steady pattern gets a sentence, and the summary says which it is', () => {
  const [brief, long] = [lived(RISING), lived(runningTotals(STEADY), { baseline: 0 })];
  expect(evidenceText(brief.records)).toContain('Moved together over 3 weeks, which could be chance.\n');
  expect(evidenceText(long.records)).toContain(
    'Moved together, steady over 8 weeks. Meetings booked so far rose more in weeks with more time here.\n',
  );
  const [none, steady] = [brief, long].map(({ records }) => steadyPatternFor(records, records.areas[0]));
  expect([none, steady.label]).toEqual([undefined, 'together']);
});

test('the baseline serves the first week, and a week without a value breaks two pairs', () => {
  expect(pairs(lived(RISING, { baseline: 0 }))).toEqual([
    [60, 1],
    [120, 2],
    [180, 3],
    [240, 4],
  ]);
  const holed = lived([[60, 1], [120], [180, 6], [240, 10]]);
  expect([pairs(holed), pattern(holed).label]).toEqual([[[240, 4]], 'unclear']);
  expect(sentence(holed)).toMatch('It has 1 week so far');
});

test('a change across missed weeks, and a bridge week, make no pair', () => {
  const story = lived(RISING);
  story.on(story.records.open.endDate).log(0, 10).outcome(11).on(shiftDay(story.today, 15)).review();
  live(story.changeGoal({ weekStartDay: 0 }), [
    [20, 50],
    [30, 60],
    [40, 61],
  ]);
  expect(pairs(story).slice(3)).toEqual([
    [10, 1],
    [40, 1],
  ]);
});

test('weeks before an area existed are left out', () => {
  const story = lived(RISING).do(addArea, { name: 'Events', hypothesis: '', starting: 'now' });
  expect(pairs(live(story, [[0, 12]]), 3)).toEqual([[0, 2]]);
});

test('an even rise in tenths is a constant change', () => {
  const story = lived([
    [60, 4.1],
    [120, 4.2],
    [30, 4.3],
    [240, 4.4],
    [15, 4.5],
  ]);
  expect(pattern(story)).toMatchObject({ r: null, label: 'unclear' });
  expect(sentence(story)).toMatch('changed by the same in all 4 weeks');
});

test('a weekly total is itself the change', () => {
  const weeks = [
    [60, 1],
    [300, 5],
    [360, 6],
    [420, 7],
  ];
  expect(pattern(lived(weeks)).label).toBe('opposite');
  expect(pattern(lived(weeks, { resetsWeekly: true })).r).toBeCloseTo(1);
});

test('r keeps its sign when lower is better, and the sentence gives the sense', () => {
  const story = lived(runningTotals(reversed(STEADY), 50), { measureName: 'Open bugs', lowerIsBetter: true });
  expect(pattern(story).label).toBe('opposite');
  expect(sentence(story)).toMatch('Open bugs fell more in weeks with more time here');
});

test('an empty week is put in words, not divided by', () => {
  const story = Story.setUp('2027-01-04').do(addArea, { name: 'Events', hypothesis: '', starting: 'now' });
  expect(evidenceText(story.records)).toMatch(
    /^Meetings booked so far: not recorded\. No previous week yet\./,
  );
  expect(evidenceText(story.records)).toMatch('Events: no time logged, unplanned.');
});

describe('the outcome', () => {
  const reading = ({ records }) => readOutcome(records, records.open);

  test('is the latest entry by date, then by when it was made', () => {
    const story = Story.setUp('2027-01-07').outcome(5).outcome(6).outcome(99, '2027-01-05');
    expect([reading(story).value, comparisonText(reading(story))]).toEqual([6, 'No previous week yet']);
  });

  test('changes at the precision entered', () => {
    expect(reading(lived([[0, 0.1]]).outcome(0.3)).change).toBe(0.2);
  });

  test('can be better when lower, down to a target of 0', () => {
    const goal = { lowerIsBetter: true, target: 0 };
    expect([trendOf(goal, -7), reachesTarget(goal, 1), reachesTarget(goal, 0)]).toEqual([
      'better',
      false,
      true,
    ]);
  });
});

test('a right-to-left name does not turn its sentence round', () => {
  const story = Story.setUp('2027-01-10', { areas: [{ name: 'مكالمات', hypothesis: '' }] }).log(0, 60);
  expect(evidenceText(story.records)).toContain('\n\u200e\u2068مكالمات\u2069\u200e: 1h of 10h planned');
});

test.each([
  [[2, 1, 6, 2], 0.29, 'unclear'],
  [[1, 0, 4, 1], 0.3, 'unclear'],
  [[1, 0, 3, 1], 0.31, 'together'],
  [[2, 6, 1, 2], -0.29, 'unclear'],
  [[1, 3, 0, 1], -0.31, 'opposite'],
])('totals of %p give an r near %p, which is %s', (totals, r, label) => {
  const story = lived(
    totals.map((total, week) => [60 * (week + 1), total]),
    { resetsWeekly: true },
  );
  expect(pattern(story)).toMatchObject({ r: expect.closeTo(r), label });
});

test('a weekly total is said to end higher or lower, as it did', () => {
  expect(sentence(lived(STEADY, { resetsWeekly: true }))).toMatch('ended higher');
  expect(sentence(lived(reversed(STEADY), { resetsWeekly: true }))).toMatch('ended lower');
});

test('each area has its time against plan and its share of all time', () => {
  const { records } = Story.setUp('2027-01-04').log(0, 180).log(2, 60);
  expect(evidenceFor(records).map(({ ofPlan, share }) => [ofPlan, share])).toEqual([
    [0.75, 0.75],
    [0, 0],
    [0.5, 0.25],
  ]);
});

describe('slow work', () => {
  test('leads with its own delay, and keeps the same-week label', () => {
    const story = slowWeeks();
    const [content] = evidenceFor(story.records);
    expect(pattern(slowWeeks(0)).label).toBe('opposite');
    expect(content.sameWeek).toMatchObject({ label: 'opposite', r: pattern(slowWeeks(0)).r });
    expect(steadyPatternFor(story.records, content.area)).toMatchObject({
      label: 'together',
      r: expect.closeTo(1),
    });
    expect(evidenceText(story.records)).toMatch(
      /Moved together 2 weeks later, steady over 10 weeks\. .* rose more 2 weeks after .* Moved opposite in the same week/,
    );
  });

  test('does not pair a bridge week’s time with a later change', () => {
    const story = lived([[10, 1]], {
      resetsWeekly: true,
      areas: [{ name: 'Content', hypothesis: '', delayWeeks: 1 }],
    });
    live(
      story.on('2027-01-12').changeGoal({ weekStartDay: 0 }),
      [20, 30, 40, 50].map((minutes) => [minutes, minutes / 10]),
    );
    expect(pairs(story).map(([minutes]) => minutes)).toEqual([10, 40]);
  });

  test('is not searched for a better delay', () => {
    expect(pattern(slowWeeks(4))).toMatchObject({ delayWeeks: 4, label: 'opposite' });
  });

  test('counts its delay in calendar weeks, and a missed or empty week is not one of no work', () => {
    const story = lived([[10, 1], [], [30, 3]], {
      resetsWeekly: true,
      areas: [{ name: 'Content', hypothesis: '', delayWeeks: 2 }],
    });
    story.on(story.records.open.endDate).log(0, 40).outcome(4).on(shiftDay(story.today, 8)).review();
    live(story, [
      [60, 6],
      [70, 7],
      [80, 8],
    ]);
    expect(pairs(story)).toEqual([
      [10, 3],
      [40, 6],
      [60, 8],
    ]);
  });
});

test('r never reads as the threshold, or as perfect, unless it is', () => {
  expect([0.296, 0.302, -0.29996, 0.3, 0.996, 1, -0.694, -0.001].map(correlationText).join(' ')).toBe(
    '+0.296 +0.302 −0.29996 +0.3 +0.996 +1 −0.69 0',
  );
});

test('the outcome’s change is said with its unit, and with the gap that it spans', () => {
  const story = lived([[60, 1370]], { measureName: 'Revenue', measureUnit: '$' });
  expect(outcomeSentence(story.outcome(1500).records)).toBe('Revenue rose by $130, to $1,500.');
  live(story, [[60], [60]]).on(story.records.open.endDate);
  expect(outcomeSentence(story.outcome(1400).records)).toBe(
    'Revenue fell by $100 since 17 Jan (2 weeks), to $1,400.',
  );
  expect(outcomeSentence(story.outcome(1500).records)).toBe(
    'Revenue stayed at $1,500 since 17 Jan (2 weeks).',
  );
});

test('a stored summary is sorted by area whatever the names, and other text is kept whole', () => {
  const areas = ['Calls: 1h slots', 'Idle'].map((name) => ({ name, hypothesis: '' }));
  const story = lived([...RISING, [300, 15]], { areas });
  const { review } = story.records.closed.at(-1);
  expect(evidenceByArea(review)).toEqual({
    general: ['Meetings booked so far rose by 5, to 15.'],
    areas: [
      {
        areaId: story.areaId(0),
        time: '5h of 5h planned (100%), 100% of your time.',
        pattern: 'Moved together over 3 weeks, which could be chance.',
      },
      {
        areaId: story.areaId(1),
        time: 'no time logged, 5h planned.',
        pattern: expect.stringMatching(/^No clear pattern\. Time here was the same/),
      },
    ],
  });
  expect(evidenceByArea({ ...review, evidenceText: 'Meetings: 6.' })).toEqual({
    general: ['Meetings: 6.'],
    areas: [],
  });
});
