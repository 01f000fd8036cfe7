import { dayText, spanText } from '../format/days';
import { timeText } from '../format/durations';
import { countText, figureText, percentText, signedText } from '../format/numbers';
import { isolateRtl } from '../format/text';
import { CLEAR_R, isConstant, MIN_PAIRS, MIN_STEADY_PAIRS } from '../history/correlation';
import { evidenceFor, type AreaEvidence, type Pattern } from '../history/evidence';
import type { Day } from '../model/calendar';
import type { Goal, Review } from '../model/entities';
import type { Records } from '../model/records';
import { measureOf, readOutcome } from '../week/outcome';
import { NO_PREVIOUS_WEEK } from './outcome';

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

/** "Moved together 2 weeks later". */
export const patternText = ({ label, delayWeeks }: Pattern): string =>
  delayWeeks > 0 ? `${PATTERN_WORDS[label]} ${delayText(delayWeeks)}` : PATTERN_WORDS[label];

export const delayText = (delayWeeks: number): string => `${countText(delayWeeks, 'week')} later`;

/** What an area's time is set against: "change that week", "total 2 weeks later". */
export const changeName = ({ resetsWeekly }: Goal, { delayWeeks }: Pattern): string =>
  `${resetsWeekly ? 'total' : 'change'} ${delayWeeks > 0 ? delayText(delayWeeks) : 'that week'}`;

/** How much weight the label can bear. "No clear pattern" claims nothing, so it has no such word. */
export function steadinessText({ label, doubt }: Pattern): string | undefined {
  if (label === 'unclear') return undefined;
  return doubt ? 'Could be chance' : 'Steady';
}

export const weekCountText = ({ pairs }: Pattern): string => `over ${countText(pairs.length, 'week')}`;

/** What a steady pattern shows, or why there was nothing to compare. Any other pattern gets no sentence. */
export function patternSentence(goal: Goal, pattern: Pattern): string | undefined {
  const { r, pairs, delayWeeks, doubt } = pattern;
  const weeks = countText(pairs.length, 'week');
  if (pairs.length < MIN_PAIRS) {
    const change = delayWeeks > 0 ? `change ${delayText(delayWeeks)}` : 'change';
    return `A comparison takes ${MIN_PAIRS} weeks with a known ${change}. It has ${weeks} so far.`;
  }
  if (r === null) {
    const constant = isConstant(pairs.map((pair) => pair.minutes))
      ? 'Time here was'
      : 'The outcome changed by';
    return `${constant} the same in all ${weeks}, so there is nothing to compare.`;
  }
  if (doubt) return undefined;
  const when =
    delayWeeks > 0
      ? `${countText(delayWeeks, 'week')} after you spent more time here`
      : 'in weeks with more time here';
  return `${isolateRtl(goal.measureName)} ${movement(goal, pattern)} ${when}.`;
}

/** Why a pattern is steady, could be chance, or is not clear. */
export function steadinessReason({ label, pairs, doubt }: Pattern, today: Day): string {
  if (label === 'unclear') return 'Time here and the outcome did not line up.';
  if (!doubt) return 'Leave out any one week and the pattern still holds. That seldom happens by chance.';
  if (doubt.reason === 'drift')
    return 'Time here and the outcome both drifted over these weeks. Things that drift often line up by chance.';
  const odd = doubt.reason === 'odd_week' && pairs[doubt.index];
  if (odd)
    return `It leans on one odd week, ${spanText(odd.week, today)}. Without that week it is much weaker.`;
  return pairs.length < MIN_STEADY_PAIRS
    ? `Too few weeks. It takes at least ${MIN_STEADY_PAIRS} to tell a pattern from chance.`
    : 'It would take more weeks to tell this pattern from chance.';
}

/** r to two decimals, or as many more as keep it from reading as the threshold or as a perfect 1. */
export function correlationText(r: number): string {
  const roundings = [2, 3, 4, 6, 10].map((decimals) => Number(r.toFixed(decimals)));
  return signedText(
    roundings.find((rounded) => ![CLEAR_R, 1].includes(Math.abs(rounded))) ?? Number(r.toFixed(2)),
  );
}

/** "3h 15m of 4h planned (81%), 36% of your time". */
function timeSentence({ loggedMin, plannedMin, ofPlan, share = 0 }: AreaEvidence): string {
  if (loggedMin === 0)
    return `no time logged, ${plannedMin > 0 ? `${timeText(plannedMin)} planned` : 'unplanned'}`;
  const againstPlan =
    ofPlan === undefined ? 'unplanned' : `of ${timeText(plannedMin)} planned (${percentText(ofPlan)})`;
  return `${timeText(loggedMin)} ${againstPlan}, ${percentText(share)} of your time`;
}

/** "Meetings rose by 3, to 28." */
export function outcomeSentence(records: Records): string {
  const { measureName, measureUnit } = measureOf(records.goal, records.open);
  const { value, before, change, isFirstWeek } = readOutcome(records, records.open);
  const name = isolateRtl(measureName);
  const figure = (amount: number) => figureText(amount, measureUnit);

  if (value === undefined || change === undefined || !before) {
    const amount = value === undefined ? 'not recorded' : figure(value);
    return `${name}: ${amount}.${isFirstWeek ? ` ${NO_PREVIOUS_WEEK}.` : ''}`;
  }
  const gap =
    before.weeksAgo > 1 ? ` since ${dayText(before.endDate)} (${countText(before.weeksAgo, 'week')})` : '';
  return change === 0
    ? `${name} stayed at ${figure(value)}${gap}.`
    : `${name} ${change > 0 ? 'rose' : 'fell'} by ${figure(Math.abs(change))}${gap}, to ${figure(value)}.`;
}

/** ", steady over 8 weeks". */
function weightText(pattern: Pattern): string {
  if (pattern.r === null) return '';
  const weeks = weekCountText(pattern);
  if (!steadinessText(pattern)) return ` ${weeks}`;
  return pattern.doubt ? ` ${weeks}, which could be chance` : `, steady ${weeks}`;
}

export function evidenceSentence(goal: Goal, evidence: AreaEvidence): string {
  const { pattern, sameWeek } = evidence;
  return [
    `${timeSentence(evidence)}.`,
    pattern && `${patternText(pattern)}${weightText(pattern)}.`,
    pattern && patternSentence(goal, pattern),
    sameWeek && `${patternText(sameWeek)} in the same week${weightText(sameWeek)}.`,
  ]
    .filter(Boolean)
    .join(' ');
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

// The name is passed over, since the area may have been renamed.
const AREA_LINE = /^.*?: ((?:no time logged|\d+[hm])[^:]*?(?:planned|your time)\.)(?: (.*))?$/;

/** A review's summary, sorted into what it said of each area and the rest. Text in any other form is all `general`. */
export function evidenceByArea({ evidenceText: text, perAreaJson }: Review) {
  const lines = text.split('\n').filter((line) => line !== '' && line !== DISCLAIMER);
  const findings = lines.map((line) => AREA_LINE.exec(line)).filter((match) => match !== null);
  if (findings.length !== perAreaJson.length) return { general: lines, areas: [] };
  return {
    general: lines.filter((line) => !AREA_LINE.test(line)),
    areas: perAreaJson.map(({ areaId }, place) => ({
      areaId,
      time: findings[place]?.[1],
      pattern: findings[place]?.[2],
    })),
  };
}
