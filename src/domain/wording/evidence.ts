import { timeText } from '../format/durations';
import { amountText, countText, percentText, signedText } from '../format/numbers';
import { isolateRtl } from '../format/text';
import { isConstant, MIN_PAIRS } from '../history/correlation';
import { evidenceFor, type AreaEvidence, type Pattern } from '../history/evidence';
import type { Goal } from '../model/entities';
import type { Records } from '../model/records';
import { readOutcome } from '../week/outcome';
import { comparisonText } from './outcome';

export const DISCLAIMER =
  'This only organises what you entered. It shows no cause and effect and guarantees no result.';

export const PATTERN_WORDS: Record<Pattern['label'], string> = {
  together: 'Moved together',
  opposite: 'Moved opposite',
  unclear: 'No clear pattern',
};

/** How the number behaved in weeks with more time. "Rose more" would be false of one that only fell. */
function movement({ resetsWeekly }: Goal, { label, pairs }: Pattern): string {
  const isUpward = label === 'together';
  if (resetsWeekly) return isUpward ? 'ended higher' : 'ended lower';
  if (isUpward) return pairs.some(({ change }) => change > 0) ? 'rose more' : 'fell less';
  return pairs.some(({ change }) => change < 0) ? 'fell more' : 'rose less';
}

/** What was compared, over how many weeks, and how little that proves. */
export function patternSentence(goal: Goal, pattern: Pattern): string {
  const { label, r, pairs } = pattern;
  const weeks = countText(pairs.length, 'week');
  if (pairs.length < MIN_PAIRS) {
    return `Comparing time here with the outcome takes ${MIN_PAIRS} weeks with a known change. It has ${weeks} so far.`;
  }
  if (r === null) {
    const constant = isConstant(pairs.map((pair) => pair.minutes))
      ? 'Time here was'
      : 'The outcome changed by';
    return `${constant} the same in all ${weeks}, so there is nothing to compare.`;
  }
  const finding =
    label === 'unclear'
      ? 'Time here and the change in the outcome did not line up'
      : `${isolateRtl(goal.measureName)} ${movement(goal, pattern)} in weeks with more time here`;
  return `${finding}. This rests on ${weeks}, and chance can do this.`;
}

/** "3h 15m of 4h planned (81%), 36% of your time". */
function timeSentence({ loggedMin, plannedMin, ofPlan, share = 0 }: AreaEvidence): string {
  if (loggedMin === 0)
    return `no time logged, ${plannedMin > 0 ? `${timeText(plannedMin)} planned` : 'unplanned'}`;
  const againstPlan =
    ofPlan === undefined ? 'unplanned' : `of ${timeText(plannedMin)} planned (${percentText(ofPlan)})`;
  return `${timeText(loggedMin)} ${againstPlan}, ${percentText(share)} of your time`;
}

function outcomeSentence(records: Records): string {
  const { measureName, measureUnit } = records.goal;
  const reading = readOutcome(records, records.open);
  const value = reading.value === undefined ? 'not recorded' : amountText(reading.value, measureUnit);
  const change =
    reading.change !== undefined && reading.before?.weeksAgo === 1 ? ` (${signedText(reading.change)})` : '';
  return `${isolateRtl(measureName)}: ${value}${change}. ${comparisonText(reading)}.`;
}

export function evidenceSentence(goal: Goal, evidence: AreaEvidence): string {
  const { pattern } = evidence;
  const time = `${timeSentence(evidence)}.`;
  return pattern ? `${time} ${PATTERN_WORDS[pattern.label]}: ${patternSentence(goal, pattern)}` : time;
}

/** The summary that a review keeps as written, one line for each finding. */
export const evidenceText = (records: Records): string =>
  [
    outcomeSentence(records),
    ...evidenceFor(records).map(
      (evidence) => `${isolateRtl(evidence.area.name)}: ${evidenceSentence(records.goal, evidence)}`,
    ),
    DISCLAIMER,
  ].join('\n');
