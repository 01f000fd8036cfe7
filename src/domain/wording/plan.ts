import { spanText } from '../format/days';
import { timeText } from '../format/durations';
import { DECISION_WORDS } from '../format/labels';
import { countText } from '../format/numbers';
import { isolateRtl, listText } from '../format/text';
import type { Recap } from '../history/recap';
import { usualTime } from '../history/usual-time';
import { sumOf } from '../model/arithmetic';
import type { FocusArea } from '../model/entities';
import type { Records } from '../model/records';
import { isOverTestCap, TEST_CAP_MINUTES, type PreviewRow } from '../plan/allocation';
import { previewRows, type PlanRow } from '../plan/next-plan';
import type { RowOffer } from '../plan/offers';
import { answerFor } from '../review/answers';
import { totalPlanned } from '../week/totals';

const namesOf = (areas: FocusArea[]) => listText(areas.map(({ name }) => isolateRtl(name)));

/** A median to the minute would sound more exact than it is. */
const usualText = (minutes: number) =>
  minutes > 0 ? timeText(Math.max(5, Math.round(minutes / 5) * 5)) : 'none';

function testReason(records: Records, { areaId, preview }: PlanRow): string {
  if (isOverTestCap(preview)) return `Over a test’s ${timeText(TEST_CAP_MINUTES)} cap, to fill the budget.`;
  if (preview.previousMin === 0) return 'Starts as a test.';
  const { test, testWeeks = 1 } = answerFor(records, areaId) ?? {};
  if (test && !test.hasEnded) return `Test, week ${Math.max(0, test.weekNumber) + 1} of ${testWeeks}.`;
  const cap = preview.startMin < preview.previousMin ? `, capped at ${timeText(TEST_CAP_MINUTES)}` : '';
  return `A test of ${countText(testWeeks, 'week')}${cap}.`;
}

function previewReason(records: Records, row: PlanRow): string {
  const { decision, previousMin, startMin, plannedMin, balancingMin } = row.preview;
  if (plannedMin < startMin && balancingMin < 0)
    return `${timeText(startMin - plannedMin)} less to meet the budget.`;
  if (decision === 'test') return testReason(records, row);
  if (plannedMin < previousMin) return `Rounded from ${timeText(previousMin)}.`;
  if (plannedMin === previousMin) return decision === 'grow' ? 'Nothing was freed.' : 'As before.';

  const rows = previewRows(records);
  const givers = rows.filter(({ preview }) => preview.startMin < preview.previousMin).map(({ area }) => area);
  const hasSpare = records.goal.weeklyBudgetMin > sumOf(rows, ({ preview }) => preview.previousMin);
  const origin =
    givers.length === 0 || hasSpare
      ? 'spare in the budget'
      : `freed from ${givers.length > 2 ? 'other areas' : namesOf(givers)}`;
  return `${previousMin > 0 ? `${timeText(previousMin)} + ` : ''}${timeText(plannedMin - previousMin)} ${origin}.`;
}

function reasonFor(records: Records, row: PlanRow): string {
  const { source, usualMin } = row;
  if (source !== 'review')
    return { manual: 'Set by you.', compareA: 'From plan A.', compareB: 'From plan B.' }[source];
  return usualMin === undefined
    ? previewReason(records, row)
    : `Back to ${timeText(usualMin)} the week after.`;
}

/** One short reason for a row of next week's plan, and the time that is usual for it. */
export function explainRow(records: Records, row: PlanRow): string {
  if (row.preview.decision === 'stop')
    return `Was ${timeText(row.preview.previousMin)}. Stays in your Playbook.`;
  const usualMin = usualTime(records, row.area);
  // It often ends a full line, where "2h 30m" would break in two.
  const usual =
    usualMin === undefined ? '' : ` You usually log ${usualText(usualMin).replace(' ', '\u00a0')}.`;
  return reasonFor(records, row) + usual;
}

/** The whole sum behind a row of the preview: "4h + 3h 20m freed − 5m rounding = 7h 15m". */
export function sumText(preview: PreviewRow): string {
  const parts = {
    freed: preview.freedShareMin,
    spare: preview.spareShareMin,
    rounding: preview.roundingMin,
    'to meet the budget': preview.balancingMin,
  };
  const terms = Object.entries(parts).flatMap(([name, minutes]) =>
    minutes === 0 ? [] : `${minutes > 0 ? '+' : '−'} ${timeText(Math.abs(minutes))} ${name}`,
  );
  const was =
    preview.startMin === preview.previousMin ? 'as before' : `on ${DECISION_WORDS[preview.decision]}`;
  return [
    timeText(preview.startMin),
    was,
    ...terms,
    ...(terms.length > 0 ? ['=', timeText(preview.plannedMin)] : []),
  ].join(' ');
}

export function offerText(offer: RowOffer): { message?: string; label: string } {
  switch (offer.kind) {
    case 'leaveUnplanned':
      return { label: 'Leave the rest unplanned' };
    case 'spreadCut':
      return { message: 'The other areas could share this cut.', label: 'Spread the cut' };
    case 'backFromTest':
      return {
        message: `It had ${timeText(offer.beforeMin)} before its test.`,
        label: `${offer.toMin === offer.beforeMin ? 'Go back to' : 'Go to'} ${timeText(offer.toMin)}`,
      };
    case 'takeUnused':
      return {
        message: `${namesOf([offer.from.area])} uses ${usualText(offer.usualMin)} of its ${timeText(offer.from.plannedMin)}.`,
        label: `Take ${timeText(offer.minutes)}`,
      };
    case 'takeLowestRated':
      return {
        message: `You rated ${namesOf([offer.from.area])} ${offer.impact} out of 5.`,
        label: `Take ${timeText(offer.minutes)}`,
      };
  }
}

/** "30m over budget", or nothing when the total meets it. */
export const budgetGapText = (totalMin: number, budgetMin: number): string | undefined =>
  totalMin === budgetMin
    ? undefined
    : `${timeText(Math.abs(totalMin - budgetMin))} ${totalMin > budgetMin ? 'over' : 'under'} budget`;

/** The recap's title: "2h moved to Referral asks". */
export function recapTitle({ movedMin, gainers, rows, planned }: Recap): string {
  if (movedMin > 0)
    return `${timeText(movedMin)} moved to ${gainers.length > 2 ? `${gainers.length} areas` : namesOf(gainers)}`;
  return rows.every((row) => row.beforeMin === row.afterMin)
    ? 'Your plan carries on'
    : `${timeText(totalPlanned(planned.allocations))} planned for ${spanText(planned)}`;
}
