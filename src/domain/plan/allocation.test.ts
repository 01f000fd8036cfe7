import * as fc from 'fast-check';

import cases from '@dev/cases/allocation.json';

import { DECISIONS } from '../model/options';
import { totalPlanned } from '../week/totals';
import { beforeBalancing, fitToBudget, previewAllocation, stepOnGrid } from './allocation';

const SEEDED = { seed: 27, numRuns: 2000 };
const minutes = fc.oneof(
  fc.nat(40).map((quarters) => quarters * 15),
  fc.nat(6000),
);
const budget = fc.integer({ min: 4, max: 400 }).map((quarters) => quarters * 15);
const areas = fc
  .array(fc.record({ previousMin: minutes, decision: fc.constantFrom(...DECISIONS) }), {
    minLength: 1,
    maxLength: 7,
  })
  .map((rows) => rows.map((row, place) => ({ ...row, areaId: `a${place}` })));

test.each(cases)(
  '$previous with $decisions at $budget gives $expected',
  ({ previous, decisions, budget, expected }) => {
    const decided = previous.map((previousMin, place) => ({
      areaId: `a${place}`,
      previousMin,
      decision: decisions[place],
    }));
    expect(previewAllocation(decided, budget).map((row) => row.plannedMin)).toEqual(expected);
  },
);

test('a preview is on the grid, never negative, gives a Stop nothing and meets the budget', () => {
  fc.assert(
    fc.property(areas, budget, (decided, budgetMin) => {
      const rows = previewAllocation(decided, budgetMin);
      expect(rows.map((row) => row.areaId)).toEqual(decided.map((area) => area.areaId));
      expect(rows.filter((row) => row.plannedMin < 0 || row.plannedMin % 15 !== 0)).toEqual([]);
      expect(totalPlanned(rows.filter((row) => row.decision === 'stop'))).toBe(0);
      expect(totalPlanned(rows)).toBe(decided.every((area) => area.decision === 'stop') ? 0 : budgetMin);
      expect(rows.filter((row) => beforeBalancing(row) % 15 !== 0 || Math.abs(row.roundingMin) > 8)).toEqual(
        [],
      );
    }),
    SEEDED,
  );
});

test('fitting meets any budget and keeps each row within a step of its share', () => {
  const rows = fc.array(fc.record({ plannedMin: minutes }), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(rows, fc.nat(6000), (plan, budgetMin) => {
      const fitted = fitToBudget(plan, budgetMin);
      const share = (row) => (totalPlanned(plan) ? row.plannedMin / totalPlanned(plan) : 1 / plan.length);
      expect(totalPlanned(fitted)).toBe(budgetMin);
      expect(
        plan.filter((row, place) => Math.abs(fitted[place].plannedMin - share(row) * budgetMin) > 15),
      ).toEqual([]);
    }),
    SEEDED,
  );
});

test('a step lands on the grid and stops at nothing', () => {
  expect([stepOnGrid(60, 1), stepOnGrid(70, 1), stepOnGrid(70, -1), stepOnGrid(0, -1)]).toEqual([
    75, 75, 60, 0,
  ]);
});
