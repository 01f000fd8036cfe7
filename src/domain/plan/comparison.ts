import { usualTime } from '../history/usual-time';
import type { FocusArea, Impact, PlanLine, PlanName, Progress } from '../model/entities';
import { GRID_MINUTES } from '../model/limits';
import { memoize } from '../model/memoize';
import { rowFor, type Command, type Records } from '../model/records';
import { refuse } from '../model/result';
import { answerFor, continuingCount } from '../review/answers';
import { changeProgress, progressOf } from '../review/progress';
import { totalPlanned } from '../week/totals';
import { fitToBudget } from './allocation';
import { atBudget, continuing, isPlannable, nextPlan, UNPLANNABLE } from './next-plan';

export type Comparison = NonNullable<Progress['comparison']>;
export type RatedLine = PlanLine & { area: FocusArea; impact: Impact };

/** Something that plan B can start from. */
export type Alternative = { lines: PlanLine[] } & (
  { kind: 'usual' | 'copy' } | { kind: 'shifted'; lowest: RatedLine; highest: RatedLine }
);

/** It takes two areas to move time between. */
export const canCompare = (records: Records): boolean => continuingCount(records) >= 2;

const isSamePlan = (a: PlanLine[], b: PlanLine[]) =>
  a.length === b.length && a.every(({ areaId, plannedMin }) => rowFor(b, areaId)?.plannedMin === plannedMin);

const withLines = (plan: PlanLine[], lines: PlanLine[]) =>
  plan.map((line) => rowFor(lines, line.areaId) ?? line);

/** An area too new to have a usual time keeps its minutes, and the others share the rest. */
function usualMix(records: Records, plan: PlanLine[]): Alternative[] {
  const usual = continuing(nextPlan(records)).flatMap(({ area, areaId }) => {
    const plannedMin = usualTime(records, area);
    return plannedMin === undefined ? [] : { areaId, plannedMin };
  });
  if (totalPlanned(usual) === 0) return [];
  const fitted = fitToBudget(usual, totalPlanned(plan.filter(({ areaId }) => rowFor(usual, areaId))));
  return [{ kind: 'usual', lines: withLines(plan, fitted) }];
}

function shiftedToBest(records: Records, plan: PlanLine[]): Alternative[] {
  const rated = plan.flatMap((line) => {
    const { area, impact } = answerFor(records, line.areaId) ?? {};
    return area && impact ? { ...line, area, impact } : [];
  });
  // Among equals, the area with most time gives and the one with least gains.
  rated.sort((a, b) => a.impact - b.impact || b.plannedMin - a.plannedMin);
  const lowest = rated.find(({ plannedMin }) => plannedMin >= 2 * GRID_MINUTES);
  const highest = rated.at(-1);
  if (!lowest || !highest || lowest.impact === highest.impact) return [];

  const movedMin = Math.floor(lowest.plannedMin / 2 / GRID_MINUTES) * GRID_MINUTES;
  const lines = withLines(plan, [
    { areaId: lowest.areaId, plannedMin: lowest.plannedMin - movedMin },
    { areaId: highest.areaId, plannedMin: highest.plannedMin + movedMin },
  ]);
  return [{ kind: 'shifted', lowest, highest, lines }];
}

const alternativesTo = (records: Records, plan: PlanLine[]) => [
  ...usualMix(records, plan).filter(({ lines }) => !isSamePlan(lines, plan)),
  ...shiftedToBest(records, plan),
];

/** Plans A and B, each at the budget. Until one is changed, A is the plan on screen and B its first alternative. */
export const comparedPlans = memoize((records: Records): Comparison => {
  const { comparison: saved } = progressOf(records);
  if (!saved) {
    const A = atBudget(records, nextPlan(records));
    const [first] = alternativesTo(records, A);
    return { A, B: first?.lines ?? A, startOfB: first?.kind ?? 'copy' };
  }
  const [A, B] = [atBudget(records, saved.A), atBudget(records, saved.B)];
  // Minutes set for another budget, or among other areas, are no longer held.
  const byHand = isSamePlan(A, saved.A) && isSamePlan(B, saved.B) ? saved.byHand : undefined;
  return { ...saved, A, B, byHand };
});

/** The alternatives to plan A as it began, and a copy of it as it stands. */
export function startsForB(records: Records): Alternative[] {
  const { A, byHand } = comparedPlans(records);
  return [...alternativesTo(records, byHand?.A?.from ?? A), { kind: 'copy', lines: A }];
}

export const startPlanB: Command<Alternative> = (records, { kind, lines }, now) => {
  const { byHand, ...plans } = comparedPlans(records);
  const comparison = { ...plans, B: lines, startOfB: kind, byHand: byHand?.A && { A: byHand.A } };
  return changeProgress(records, { comparison }, now);
};

/** The newest of `held` is served first. The other areas share what is left, in the proportions of `from`. */
function fittedAround(held: PlanLine[], from: PlanLine[]): PlanLine[] {
  let leftMin = totalPlanned(from);
  const served = [...held].reverse().map(({ areaId, plannedMin }) => {
    const line = { areaId, plannedMin: Math.min(plannedMin, leftMin) };
    leftMin -= line.plannedMin;
    return line;
  });
  const others = from.filter(({ areaId }) => !rowFor(held, areaId));
  return withLines(from, [...served, ...fitToBudget(others, leftMin)]);
}

/**
 * The total is fixed, so the difference comes from the areas not yet set by hand, or else from the one set longest ago.
 * The plan is worked out afresh each time, so a step back or a half-typed number leaves no trace.
 */
export const editComparedPlan: Command<PlanLine & { name: PlanName }> = (records, { name, ...line }, now) => {
  const plans = comparedPlans(records);
  if (!canCompare(records) || !rowFor(plans[name], line.areaId))
    return refuse('This area is not being compared.');
  if (!isPlannable(line.plannedMin)) return UNPLANNABLE;

  const { lines: earlier = [], from = plans[name] } = plans.byHand?.[name] ?? {};
  const lines = [...earlier.filter(({ areaId }) => areaId !== line.areaId), line].slice(1 - from.length);
  const comparison = {
    ...plans,
    [name]: fittedAround(lines, from),
    byHand: { ...plans.byHand, [name]: { lines, from } },
  };
  return changeProgress(records, { comparison }, now);
};

export const choosePlan: Command<PlanName> = (records, chosen, now) =>
  changeProgress(records, { comparison: { ...comparedPlans(records), chosen } }, now);

/** Whether the comparison holds the hand edits of the plan on screen: as they are, only fitted to the budget, or not at all. */
export function ownEditsStatus(records: Records): 'held' | 'fitted' | 'missing' {
  const { A, B, byHand } = comparedPlans(records);
  const rows = nextPlan(records);
  const isCompared = (own: PlanLine[]) => [A, B, byHand?.A?.from ?? A].some((plan) => isSamePlan(own, plan));
  if (rows.every(({ source }) => source !== 'manual') || isCompared(continuing(rows))) return 'held';
  return isCompared(atBudget(records, rows)) ? 'fitted' : 'missing';
}

/** Both plans start again from the one on screen, which does not change. */
export const restartComparison: Command = (records, _, now) => {
  const plans = comparedPlans(records);
  const { chosen } = plans;
  return changeProgress(
    records,
    { comparison: chosen && { A: plans[chosen], B: plans[chosen], chosen, startOfB: 'copy' } },
    now,
  );
};
