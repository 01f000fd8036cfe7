import { sumOf } from '../model/arithmetic';
import type { Decision } from '../model/entities';
import { GRID_MINUTES } from '../model/limits';
import { totalPlanned } from '../week/totals';

export const TEST_CAP_MINUTES = 120;
const FIRST_TEST_MINUTES = 60;

export type DecidedArea = { areaId: string; previousMin: number; decision: Decision };

/** The five parts always add up to `plannedMin`. */
export type PreviewRow = DecidedArea & {
  plannedMin: number;
  /** What the decision alone gives. */
  startMin: number;
  /** Its share of the time freed by Stop and Test. */
  freedShareMin: number;
  /** Its share of what was still short of the budget. */
  spareShareMin: number;
  roundingMin: number;
  /** Added or cut so that the total meets the budget. */
  balancingMin: number;
};

type Planned = { plannedMin: number };

function startingMinutes({ previousMin, decision }: DecidedArea): number {
  if (decision === 'stop') return 0;
  if (decision !== 'test') return previousMin;
  return previousMin === 0 ? FIRST_TEST_MINUTES : Math.min(previousMin, TEST_CAP_MINUTES);
}

const freedMinutes = (areas: DecidedArea[]): number =>
  Math.max(
    0,
    sumOf(areas, (area) => area.previousMin - startingMinutes(area)),
  );

/** Scales rows to the budget in proportion, on the grid. Rows that are all 0 share it equally. */
export function fitToBudget<Row extends Planned>(rows: Row[], budgetMin: number): Row[] {
  const plannedMin = totalPlanned(rows);
  if (plannedMin === budgetMin) return rows;

  // In whole numbers, so that equal losses compare as equal.
  const stepSize = GRID_MINUTES * (plannedMin || rows.length);
  const shares = rows.map((row) => {
    const scaled = budgetMin * (plannedMin ? row.plannedMin : 1);
    return { row, minutes: Math.floor(scaled / stepSize) * GRID_MINUTES, lost: scaled % stepSize };
  });

  let leftMin = budgetMin - sumOf(shares, (share) => share.minutes);
  for (const share of [...shares].sort((a, b) => b.lost - a.lost)) {
    const extraMin = Math.min(GRID_MINUTES, leftMin);
    share.minutes += extraMin;
    leftMin -= extraMin;
  }
  return shares.map(({ row, minutes }) => ({ ...row, plannedMin: minutes }));
}

function shareOut(areas: DecidedArea[], budgetMin: number): PreviewRow[] {
  const growing = areas.filter((area) => area.decision === 'grow');
  const takers = growing.length > 0 ? growing : areas.filter((area) => area.decision === 'keep');
  const freedMin = growing.length > 0 ? freedMinutes(areas) : 0;
  const spareMin = Math.max(0, budgetMin - sumOf(areas, startingMinutes) - freedMin);

  return areas.map((area) => {
    const shareOf = (minutes: number) => (takers.includes(area) ? minutes / takers.length : 0);
    const startMin = startingMinutes(area);
    const gainMin = shareOf(freedMin + spareMin);
    const plannedMin = Math.round((startMin + gainMin) / GRID_MINUTES) * GRID_MINUTES;
    const freedShareMin = Math.round(shareOf(freedMin));
    const spareShareMin = Math.round(gainMin) - freedShareMin;
    const roundingMin = plannedMin - startMin - Math.round(gainMin);
    return { ...area, plannedMin, startMin, freedShareMin, spareShareMin, roundingMin, balancingMin: 0 };
  });
}

function meetBudget(rows: PreviewRow[], budgetMin: number): PreviewRow[] {
  const gapMin = budgetMin - totalPlanned(rows);
  // Among equals, Grow is first to gain and last to lose.
  const claim = (row: PreviewRow) => (row.decision === 'grow' ? gapMin : 0);
  const [largest] = rows
    .filter((row) => row.decision !== 'stop')
    .sort((a, b) => b.plannedMin - a.plannedMin || claim(b) - claim(a));
  if (!largest) return rows;
  if (gapMin < 0 && largest.plannedMin + gapMin < GRID_MINUTES) return fitToBudget(rows, budgetMin);
  return rows.map((row) => (row === largest ? { ...row, plannedMin: row.plannedMin + gapMin } : row));
}

/** A row's minutes after rounding, before the total was made to meet the budget. */
export const beforeBalancing = (row: PreviewRow): number =>
  row.startMin + row.freedShareMin + row.spareShareMin + row.roundingMin;

/** Next week's minutes from this week's plan and decisions. docs/rules.md has the steps. */
export const previewAllocation = (areas: DecidedArea[], budgetMin: number): PreviewRow[] =>
  meetBudget(shareOut(areas, budgetMin), budgetMin).map((row) => ({
    ...row,
    balancingMin: row.plannedMin - beforeBalancing(row),
  }));

/** The next value on the grid, up or down. */
export const stepOnGrid = (minutes: number, direction: 1 | -1): number =>
  Math.max(0, ((direction > 0 ? Math.floor : Math.ceil)(minutes / GRID_MINUTES) + direction) * GRID_MINUTES);

export const isOverTestCap = ({ decision, balancingMin, plannedMin }: PreviewRow) =>
  decision === 'test' && balancingMin > 0 && plannedMin > TEST_CAP_MINUTES;
