import { timeText } from '../format/durations';
import { listText } from '../format/text';
import { sumOf } from '../model/arithmetic';
import type { Records } from '../model/records';
import { beforeBalancing, TEST_CAP_MINUTES } from '../plan/allocation';
import { freedByDecisions, isOverTestCap } from '../plan/explanation';
import { previewRows, type PlanRow } from '../plan/next-plan';

function origin(records: Records, { isJoining, preview }: PlanRow): string {
  const { decision, previousMin, startMin, freedShareMin, spareShareMin, plannedMin } = preview;
  if (decision === 'test' && previousMin === 0) {
    return `${isJoining ? 'Joins as a test' : 'A test from nothing'}, with ${timeText(startMin)}`;
  }
  if (startMin < previousMin)
    return `Was ${timeText(previousMin)}. A test is capped at ${timeText(TEST_CAP_MINUTES)}`;

  const givers = previewRows(records).filter((row) => row.preview.startMin < row.preview.previousMin);
  const freedFrom = `freed from ${listText(givers.map((row) => row.area.name))}`;
  const gains = freedShareMin > 0 ? [`${timeText(freedShareMin)} ${freedFrom}`] : [];
  if (spareShareMin > 0) {
    // With no Grow, freed time reaches the Keep areas as budget left over.
    const spareMin =
      records.goal.weeklyBudgetMin - sumOf(previewRows(records), (row) => row.preview.startMin);
    const isAllFreed = decision === 'keep' && spareMin <= freedByDecisions(records);
    gains.push(`${timeText(spareShareMin)} ${isAllFreed ? freedFrom : 'left in the budget'}`);
  }
  if (gains.length > 0) return [timeText(startMin), ...gains].join(' + ');

  const unchanged = plannedMin === previousMin ? 'Same as this week' : `Was ${timeText(previousMin)}`;
  return decision === 'grow' ? `${unchanged}. Nothing was freed for it to grow` : unchanged;
}

/** How a row of next week's plan came to its number. */
export function explainRow(records: Records, row: PlanRow): string {
  const { preview, source } = row;
  if (preview.decision === 'stop') return `Was ${timeText(preview.previousMin)}. Stays in your Playbook.`;
  if (source !== 'review') {
    const setBy = { manual: 'Set by you', compareA: 'From plan A', compareB: 'From plan B' }[source];
    return `${setBy}. The preview gave ${timeText(preview.plannedMin)}.`;
  }
  const { roundingMin, balancingMin } = preview;
  const sentences = [origin(records, row)];
  if (roundingMin !== 0) sentences.push(`Rounded to ${timeText(beforeBalancing(preview))}`);
  if (balancingMin !== 0) {
    const balancing = `${timeText(Math.abs(balancingMin))} ${balancingMin > 0 ? 'more' : 'less'} to meet the budget`;
    sentences.push(isOverTestCap(preview) ? `${balancing}, which lifts this test over its cap` : balancing);
  }
  return `${sentences.join('. ')}.`;
}

/** "30m over budget", or nothing when the total meets it. */
export const budgetGapText = (totalMin: number, budgetMin: number): string | undefined =>
  totalMin === budgetMin
    ? undefined
    : `${timeText(Math.abs(totalMin - budgetMin))} ${totalMin > budgetMin ? 'over' : 'under'} budget`;
