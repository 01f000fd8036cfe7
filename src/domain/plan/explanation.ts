import { sumOf } from '../model/arithmetic';
import type { Records } from '../model/records';
import { freedMinutes, TEST_CAP_MINUTES, type PreviewRow } from './allocation';
import { nextPlan, previewRows, withCutSpread, type PlanRow } from './next-plan';

export const freedByDecisions = (records: Records): number =>
  freedMinutes(previewRows(records).map((row) => row.preview));

export const isOverTestCap = ({ decision, balancingMin, plannedMin }: PreviewRow) =>
  decision === 'test' && balancingMin > 0 && plannedMin > TEST_CAP_MINUTES;

export type Remedy = 'leaveUnplanned' | 'spreadCut';

/** What to offer when meeting the budget gave a row more or less than its decision called for. */
export function remedyFor(records: Records, row: PlanRow): Remedy | undefined {
  if (row.source !== 'review') return undefined;
  if (isOverTestCap(row.preview)) return 'leaveUnplanned';
  const rows = nextPlan(records);
  const roundedUpMin = Math.max(
    0,
    sumOf(rows, ({ preview }) => preview.roundingMin),
  );
  const canSpread =
    -row.preview.balancingMin > roundedUpMin &&
    rows.every(({ source }) => source === 'review') &&
    withCutSpread(records).some(({ plannedMin, preview }) => plannedMin !== preview.plannedMin);
  return canSpread ? 'spreadCut' : undefined;
}

/** Minutes that leave some areas and arrive in those that are kept or grown. */
export function movedMinutes(rows: PlanRow[]): number {
  const gain = (row: PlanRow) => row.plannedMin - row.preview.previousMin;
  const working = rows.filter(({ preview }) => preview.decision === 'grow' || preview.decision === 'keep');
  return Math.min(
    sumOf(working, (row) => Math.max(0, gain(row))),
    sumOf(rows, (row) => Math.max(0, -gain(row))),
  );
}
