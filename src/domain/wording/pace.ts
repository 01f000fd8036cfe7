import { amountText, figureText } from '../format/numbers';
import type { Pace } from '../history/pace';
import type { Goal } from '../model/entities';

/** A rate is not exact, so it gets two digits, or whole units from ten on. */
const rateText = (rate: number, unit: string) =>
  figureText(rate >= 10 ? Math.round(rate) : Number(rate.toPrecision(2)), unit);

function latelyText(goal: Goal, perWeek: number, isAfterNeed: boolean): string {
  if (perWeek === 0) return 'No change lately.';
  const rate = `${rateText(Math.abs(perWeek), goal.measureUnit)}${isAfterNeed ? '' : ' a week'}`;
  return perWeek > 0 ? `Lately ${rate}.` : `Lately ${goal.lowerIsBetter ? 'up' : 'down'} ${rate}.`;
}

export const leftText = (goal: Goal, left: number): string => `${figureText(left, goal.measureUnit)} to go.`;

/** "19 to go. Needs 4 a week. Lately 3." Beside a chip that says "31 of 50", the rates can stand alone. */
export function paceText(goal: Goal, pace: Pace, isTargetShown = false): string {
  const unit = goal.measureUnit;
  if (pace.kind === 'reached') return `You reached your target of ${amountText(pace.target, unit)}.`;
  if (pace.kind === 'weekly') {
    const { metCount, weekCount } = pace;
    if (weekCount === 1) return `Target ${metCount ? 'met' : 'not met'} in your latest week.`;
    if (metCount === 0) return `Target not met in your last ${weekCount} weeks.`;
    return `Target met in ${metCount} of your last ${weekCount} weeks.`;
  }
  const { left, neededPerWeek, latelyPerWeek } = pace;
  return [
    !(isTargetShown && neededPerWeek) && leftText(goal, left),
    neededPerWeek !== undefined && `Needs ${rateText(neededPerWeek, unit)} a week.`,
    latelyPerWeek !== undefined && latelyText(goal, latelyPerWeek, neededPerWeek !== undefined),
  ]
    .filter(Boolean)
    .join(' ');
}
