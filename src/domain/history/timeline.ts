import { DAYS_IN_WEEK, shiftDay, weeksApart, type Span } from '../model/calendar';
import type { Goal } from '../model/entities';
import type { WeekRecord } from '../model/records';
import { hasCurrentMeasure, outcomeOf } from '../week/outcome';

/** How many weeks a multi-week review can span. */
export const RANGE_WEEKS = { min: 2, max: 12 } as const;

/** A calendar week. One with no `week` was missed, and is drawn as a gap rather than a zero. */
export type Slot = Span & { week?: WeekRecord };

/** The last `count` calendar weeks up to the newest of `weeks`, oldest first. It looks back no further than that. */
export function recentSlots(weeks: WeekRecord[], count: number): Slot[] {
  const recent = weeks.slice(-count);
  return recent
    .flatMap((week, index): Slot[] => {
      const earlier = recent[index - 1];
      const missed = earlier ? Math.min(count, weeksApart(earlier, week) - 1) : 0;
      const gaps = Array.from({ length: missed }, (_, place) => {
        const startDate = shiftDay(week.startDate, (place - missed) * DAYS_IN_WEEK);
        return { startDate, endDate: shiftDay(startDate, DAYS_IN_WEEK - 1) };
      });
      return [...gaps, { startDate: week.startDate, endDate: week.endDate, week }];
    })
    .slice(-count);
}

export const weeksIn = (slots: Slot[]): WeekRecord[] => slots.flatMap((slot) => slot.week ?? []);

export type OutcomePoint = Span & { value?: number; noteCount: number };

export const outcomePoints = (goal: Goal, slots: Slot[]): OutcomePoint[] =>
  slots.map(({ week, ...span }) => ({
    ...span,
    value: week && hasCurrentMeasure(goal, week) ? outcomeOf(week)?.value : undefined,
    noteCount: week?.changeNotes.length ?? 0,
  }));
