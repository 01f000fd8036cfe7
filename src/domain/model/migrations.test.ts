import { migrate } from './migrations';

const CHAIN = [
  { to: 2, timeLog: ({ hours, ...log }) => ({ ...log, minutes: hours * 60 }) },
  { to: 3, timeLog: (log) => ({ ...log, minutes: log.minutes + 1 }), goal: () => ({ title: 'New' }) },
];

test('one chain reaches an entity in a backup and in stored records', () => {
  expect(migrate({ goals: [{}], timeLogs: [{ hours: 2 }] }, 1, CHAIN)).toEqual({
    goals: [{ title: 'New' }],
    timeLogs: [{ minutes: 121 }],
  });
  expect(migrate({ goal: {}, weeks: [{ timeLogs: [{ hours: 2 }] }] }, 1, CHAIN)).toEqual({
    goal: { title: 'New' },
    weeks: [{ timeLogs: [{ minutes: 121 }] }],
  });
});

test('only the steps after the file’s format run', () => {
  expect(
    [2, 3].map((from) => migrate({ timeLogs: [{ minutes: 5 }] }, from, CHAIN).timeLogs[0].minutes),
  ).toEqual([6, 5]);
});

test('malformed JSON is left for validation to refuse', () => {
  expect(migrate({ goal: null, timeLogs: [7] }, 1, CHAIN)).toEqual({ goal: null, timeLogs: [7] });
  expect(migrate(JSON.parse('['.repeat(50_000) + ']'.repeat(50_000)), 1, CHAIN)).toHaveLength(1);
});
