import { timeText } from '../format/durations';
import { DECISION_WORDS } from '../format/labels';
import { countText } from '../format/numbers';
import { isolateRtl, listText } from '../format/text';
import type { AreaSummary, StopEffect, VerdictTally, WeekStanding } from '../history/playbook';
import type { Decision, TestLength } from '../model/entities';
import { DECISIONS } from '../model/options';

export const STANDING_WORDS: Record<WeekStanding, string> = {
  coming: 'Not begun',
  current: 'This week',
  waiting: 'Waiting for review',
  unreviewed: 'Not reviewed',
};

export type Lesson = { topic: 'stop' | 'guess' | 'tests' | 'actions'; text: string };

/** "Stopping it freed 4h a week, which went to Referral asks." */
function stopText({ freedMin, gains }: StopEffect): string {
  const freed = `Stopping it freed ${timeText(freedMin)} a week`;
  if (gains.length === 0) return `${freed}, which you left unplanned.`;
  const [first] = gains;
  if (gains.length === 1 && first?.minutes === freedMin)
    return `${freed}, which went to ${isolateRtl(first.area.name)}.`;
  // Other areas may have given up time in the same plan, so the gains are named as they were and not shared out.
  const given = gains.map(({ area, minutes }) => `${timeText(minutes)} more to ${isolateRtl(area.name)}`);
  return `${freed}. The next plan gave ${listText(given)}.`;
}

/** "3 of 5 checks", "all 5 checks", "its one check". */
function partOf(part: number, whole: number, noun: string): string {
  if (part < whole) return `${part} of ${countText(whole, noun)}`;
  if (whole === 1) return `its one ${noun}`;
  return whole === 2 ? `both ${noun}s` : `all ${countText(whole, noun)}`;
}

export function guessText({ judgedCount, heldCount, partlyCount }: VerdictTally): string {
  const checks = (count: number) => partOf(count, judgedCount, 'check');
  if (heldCount > 0)
    return `Your guess held in ${checks(heldCount)}${partlyCount > 0 ? `, and partly in ${partlyCount}` : ''}.`;
  return partlyCount > 0
    ? `Your guess partly held in ${checks(partlyCount)}.`
    : `Your guess has not held in ${countText(judgedCount, 'check')}.`;
}

export const actionsText = ({ doneCount, actionCount }: VerdictTally): string =>
  `${doneCount} of ${countText(actionCount, 'action')} done.`;

export const testLengthText = (weeks: TestLength): string => `A ${weeks}-week test`;

/** "Of 3 tests, 2 ended in Keep and 1 in Grow." */
function endedTestsText(endings: Decision[]): string {
  const tally = DECISIONS.flatMap((decision) => {
    const count = endings.filter((ending) => ending === decision).length;
    return count > 0 ? { count, word: decision === 'test' ? 'another test' : DECISION_WORDS[decision] } : [];
  });
  if (tally.length === 1)
    return `${endings.length === 1 ? 'One test' : countText(endings.length, 'test')} ended in ${tally[0]?.word}.`;
  const parts = tally.map(({ count, word }, place) => `${count} ${place === 0 ? 'ended in' : 'in'} ${word}`);
  return `Of ${countText(endings.length, 'test')}, ${listText(parts)}.`;
}

function testsText({ tests }: AreaSummary): string {
  const endings = tests.flatMap(({ endedIn }) => endedIn ?? []);
  const latest = tests.at(-1);
  return [
    endings.length > 0 && endedTestsText(endings),
    latest && !latest.endedIn && `${testLengthText(latest.weeks)} is under way.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** What an area's own records have to say, weightiest first. */
export function lessonsOf(summary: AreaSummary): Lesson[] {
  const { stop, judgedCount, tests, doneCount } = summary;
  const lessons: (Lesson | false)[] = [
    stop !== undefined && { topic: 'stop', text: stopText(stop) },
    judgedCount > 0 && { topic: 'guess', text: guessText(summary) },
    tests.length > 0 && { topic: 'tests', text: testsText(summary) },
    // Without a single tick, nothing says that the actions were left undone.
    doneCount > 0 && {
      topic: 'actions',
      text: actionsText(summary),
    },
  ];
  return lessons.filter((lesson) => lesson !== false);
}
