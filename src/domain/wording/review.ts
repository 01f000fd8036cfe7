import { spanText } from '../format/days';
import { spokenTime } from '../format/durations';
import { DECISION_WORDS } from '../format/labels';
import type { TestInWeek } from '../history/tests';
import type { Check, Decision } from '../model/entities';
import type { Hint } from '../review/hints';
import type { StripColumn } from '../review/history-strip';

const CHECK_CLAUSES: Record<Check, string> = {
  held: 'your guess held',
  partly: 'your guess partly held',
  not_held: 'your guess did not hold',
  too_early: 'it is too early to tell',
};

export const ACTION_PROMPTS: Record<Decision, string> = {
  stop: 'What will you wind up?',
  keep: 'One action for next week',
  test: 'What would count as success?',
  grow: 'How will you use the extra time?',
};

const spelled = (count: number) =>
  ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'][count - 1] ?? String(count);

export function hintReason({ basis, count, impact, hypothesisCheck }: Hint): string {
  const reasons: Record<Hint['basis'], string> = {
    answers: `Rated ${impact}, and ${CHECK_CLAUSES[hypothesisCheck]}.`,
    testRunning: `It has ${spelled(count)} more ${count === 1 ? 'week' : 'weeks'} to run.`,
    notHeldRun: `Your guess has not held ${spelled(count)} reviews running.`,
    lowRun: `Rated 2 or less ${spelled(count)} reviews running.`,
    barelyLoggedRun: `It got under a quarter of its time ${spelled(count)} reviews running.`,
    weeksOnTest: `After ${spelled(count)} weeks on Test, ${impact <= 2 ? `you rated it ${impact}` : CHECK_CLAUSES[hypothesisCheck]}.`,
  };
  return reasons[basis];
}

/** "Test 1 of 2", for the week being lived. */
export const testCountText = ({ weekNumber, weeks }: TestInWeek): string =>
  weekNumber > weeks ? 'Test ended' : `Test ${Math.max(1, weekNumber)} of ${weeks}`;

export const testStatusText = ({ weekNumber, weeks, hasEnded }: TestInWeek): string =>
  hasEnded
    ? `Your ${spelled(weeks)}-week test has ended. How did it go?`
    : `That was week ${Math.max(1, weekNumber)} of your ${spelled(weeks)}-week test.`;

/** The history strip in words. */
export const stripText = (columns: StripColumn[]): string =>
  columns
    .map(({ week, loggedMin, impact, decision }) =>
      [
        `${spanText(week)}: ${spokenTime(loggedMin)}`,
        impact && `impact ${impact}`,
        decision ? DECISION_WORDS[decision] : 'deciding now',
      ]
        .filter(Boolean)
        .join(', '),
    )
    .join('. ');
