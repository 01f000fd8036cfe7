import { exactChange } from '../model/arithmetic';
import { dayOfInstant, daysBetween, isBridge, weeksApart } from '../model/calendar';
import type { FocusArea, Goal } from '../model/entities';
import { memoize } from '../model/memoize';
import type { Records, WeekRecord } from '../model/records';
import { hasCurrentMeasure, outcomeOf } from '../week/outcome';
import { reviewedAreas } from '../week/reviewed-areas';
import { areaTime, loggedIn, tookPart, totalLogged, type AreaTime } from '../week/totals';
import { doubtAbout, isClear, pearson, type Doubt } from './correlation';

export const MIN_CLOSED_WEEKS = 4;

/** The time logged in `week`, and the outcome's change in that week or, with a delay, in a later one. */
export type Pair = { week: WeekRecord; minutes: number; change: number };

export type Pattern = {
  label: 'together' | 'opposite' | 'unclear';
  r: number | null;
  pairs: Pair[];
  delayWeeks: number;
  /** Absent when the pattern is steady. */
  doubt?: Doubt;
};

type Patterns = {
  /** The one to lead with: at the area's delay, if it has one. */
  pattern?: Pattern;
  /** Only beside a delayed pattern. */
  sameWeek?: Pattern;
};

export type AreaEvidence = AreaTime &
  Patterns & {
    /** Logged over planned. Absent when nothing was planned. */
    ofPlan?: number;
    /** Its part of all time logged. Absent when none was. */
    share?: number;
  };

export const comparableWeeks = ({ goal, closed }: Pick<Records, 'goal' | 'closed'>): WeekRecord[] =>
  closed.filter((week) => hasCurrentMeasure(goal, week));

function startingValue(goal: Goal, week: WeekRecord, previous: WeekRecord | undefined): number | undefined {
  if (goal.resetsWeekly) return 0;
  if (!previous) return goal.baseline;
  return daysBetween(previous.endDate, week.startDate) === 1 ? outcomeOf(previous)?.value : undefined;
}

const weeklyChanges = (goal: Goal, weeks: WeekRecord[]) =>
  weeks.flatMap((week, index) => {
    const [from, to] = [startingValue(goal, week, weeks[index - 1]), outcomeOf(week)?.value];
    return from === undefined || to === undefined || isBridge(week)
      ? []
      : { week, index, change: exactChange(from, to) };
  });

// A week without records is a gap, not a week of no work.
const isWholeWeek = (week: WeekRecord) =>
  !isBridge(week) && week.timeLogs.length + week.outcomeEntries.length > 0;

function firstWeekOf(area: FocusArea, closed: WeekRecord[]): WeekRecord | undefined {
  // An area added during a late review takes part in a week that was already over.
  const createdOn = dayOfInstant(area.createdAt);
  return closed.find(
    (week) => tookPart(week, area) && (createdOn <= week.endDate || loggedIn(week, area) > 0),
  );
}

function patternOf(pairs: Pair[], delayWeeks: number): Pattern {
  const [minutes, changes] = [pairs.map((pair) => pair.minutes), pairs.map((pair) => pair.change)];
  const r = pearson(minutes, changes);
  const figures = { r, pairs, delayWeeks, doubt: doubtAbout(minutes, changes) };
  if (r === null || !isClear(r)) return { ...figures, label: 'unclear' };
  return { ...figures, label: r > 0 ? 'together' : 'opposite' };
}

// A pattern rests on closed weeks alone, so it is worked out once however the open week changes.
const patternsIn = memoize((closed: WeekRecord[]) =>
  memoize((goal: Goal) => {
    const weeks = comparableWeeks({ goal, closed });
    const changes = weeklyChanges(goal, weeks);
    return memoize((area: FocusArea): Patterns => {
      if (weeks.length < MIN_CLOSED_WEEKS) return {};
      const firstWeek = firstWeekOf(area, closed);
      const counts = (week: WeekRecord) =>
        firstWeek && week.startDate >= firstWeek.startDate && isWholeWeek(week);

      function patternAfter(delay: number): Pattern {
        const pairs = changes.flatMap(({ week: later, index, change }) => {
          const week = weeks
            .slice(Math.max(0, index - delay), index + 1)
            .find((earlier) => weeksApart(earlier, later) === delay);
          return week && counts(week) ? { week, change, minutes: loggedIn(week, area) } : [];
        });
        return patternOf(pairs, delay);
      }
      const sameWeek = patternAfter(0);
      return area.delayWeeks ? { pattern: patternAfter(area.delayWeeks), sameWeek } : { pattern: sameWeek };
    });
  }),
);

/** The area's leading pattern, if it is steady. */
export function steadyPatternFor({ closed, goal }: Records, area: FocusArea): Pattern | undefined {
  const { pattern } = patternsIn(closed)(goal)(area);
  return pattern?.doubt ? undefined : pattern;
}

/** What the records show for each area of the week reviewed. */
export function evidenceFor(records: Records): AreaEvidence[] {
  const patternsFor = patternsIn(records.closed)(records.goal);
  const weekMin = totalLogged(records.open);
  return reviewedAreas(records).map((area) => {
    const time = areaTime(records.open, area);
    return {
      ...time,
      ofPlan: time.plannedMin > 0 ? time.loggedMin / time.plannedMin : undefined,
      share: weekMin > 0 ? time.loggedMin / weekMin : undefined,
      ...patternsFor(area),
    };
  });
}
