import { sampleDraftRequest } from '@dev/backend/sample-requests';

import { briefingOf } from './briefing.ts';

const recordsOf = (weekCount: number) => sampleDraftRequest('review', weekCount).records;

it("works out an area's time against its plan and against all time", () => {
  const { latestWeek, wholePeriod } = briefingOf(recordsOf(3)).areas[1];

  expect(latestWeek).toEqual({
    weekOf: '2027-01-18',
    planned: '2h',
    logged: '2h 30m',
    percentOfPlan: 125,
    percentOfAllTime: 25,
  });
  expect(wholePeriod).toMatchObject({
    planned: '6h',
    logged: '7h 30m',
    percentOfAllTime: 25,
    weeksWithTime: 3,
  });
});

it('gives no percentage where nothing was planned or logged', () => {
  const records = recordsOf(1);
  records.weeks[0].areas = [];

  expect(briefingOf(records).areas[0].latestWeek).toMatchObject({
    logged: '0m',
    percentOfPlan: null,
    percentOfAllTime: null,
  });
});

it('gives the last three decisions, and averages only the weeks that were rated', () => {
  const records = recordsOf(5);
  Object.assign(records.weeks[0].areas[0], { decision: 'grow', impact: 5 });
  Object.assign(records.weeks[3].areas[0], { decision: 'test' });

  expect(briefingOf(records).areas[0]).toMatchObject({
    recentDecisions: ['keep', 'keep', 'test'],
    wholePeriod: { averageImpact: 2.8 },
  });
});

it('calls records thin without two weeks of both time and outcomes', () => {
  const untried = recordsOf(2);
  untried.weeks[0].areas[0].loggedMin = 0;
  const unmeasured = recordsOf(2);
  delete unmeasured.weeks[0].outcome;

  const thin = [recordsOf(1), untried, unmeasured, recordsOf(2)].map(
    (records) => briefingOf(records).areas[0].thinRecords,
  );

  expect(thin).toEqual([true, true, true, false]);
});

it('files each note under its area or as general, oldest first', () => {
  const changeNotes = [
    { date: '2027-01-06', areaId: 'a1', text: 'Later' },
    { date: '2027-01-05', text: 'Office closed' },
    { date: '2027-01-04', areaId: 'a1', text: 'Earlier' },
  ];

  const { areas, generalNotes } = briefingOf({ ...recordsOf(1), changeNotes });

  expect(areas.map((area) => area.notes.map((note) => note.text))).toEqual([
    ['Earlier', 'Later'],
    [],
    [],
    [],
    [],
  ]);
  expect(generalNotes).toEqual([changeNotes[1]]);
});

it('tells a review on Tuesday from a plan that was skipped', () => {
  const records = recordsOf(3);
  for (const week of records.weeks) week.areas[0].loggedMin = 15;
  const readOn = (daysGone) => {
    records.weeks[2].daysGone = daysGone;
    const { weekUnderWay, areas } = briefingOf(records);
    return [weekUnderWay, areas[0].inARow.planSkipped];
  };

  expect(readOn(2)).toEqual([{ daysGone: 2, days: 7 }, 2]);
  expect(readOn(7)).toEqual([null, 3]);
});

it('counts low ratings and failed guesses back from the latest review', () => {
  const records = recordsOf(5);
  records.weeks[0].areas[0].impact = 4;
  for (const week of [0, 2, 3]) records.weeks[week].areas[0].hypothesisCheck = 'not_held';

  expect(briefingOf(records).areas[0].inARow).toEqual({ lowImpact: 3, notHeld: 2, planSkipped: 0 });
});

it.each([
  [0, true, 3],
  [2, true, 1],
  [4, false, 0],
])(
  'with a delay of %i weeks, holds no rating from within it against the area',
  (delayWeeks, resultsDue, lowImpact) => {
    const records = recordsOf(4);
    records.areas[0].delayWeeks = delayWeeks;

    expect(briefingOf(records).areas[0]).toMatchObject({ delayWeeks, resultsDue, inARow: { lowImpact } });
  },
);

it('passes on the running test, ticked actions and the answers already given', () => {
  const records = recordsOf(2);
  const test = { weeks: 3, weekNumber: 1, criterion: 'Three replies', hasEnded: false };
  records.areas[0].test = test;
  records.weeks[0].areas[0].actionDone = true;
  Object.assign(records.weeks[1].areas[0], { decision: 'stop', action: 'Close the list' });

  expect(briefingOf(records).areas[0]).toMatchObject({
    currentTest: test,
    earlierWeeks: [{ actionDone: true }],
    latestWeek: { decision: 'stop', action: 'Close the list' },
  });
});
