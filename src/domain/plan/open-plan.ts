import type { PlanLine } from '../model/entities';
import {
  activeAreas,
  findArea,
  inAreaOrder,
  rowFor,
  runEach,
  withOpenWeek,
  type Command,
} from '../model/records';
import { accept, refuse } from '../model/result';
import { areaTime, budgetOf } from '../week/totals';
import { fitToBudget } from './allocation';
import { isPlannable, UNPLANNABLE } from './next-plan';

/** Sets one area's planned minutes in the open week, by hand. */
export const planArea: Command<PlanLine> = (records, { areaId, plannedMin }, now) => {
  if (findArea(records, areaId)?.status !== 'active') return refuse('A stopped area gets no time.');
  if (!isPlannable(plannedMin)) return UNPLANNABLE;
  const { id: weekId, allocations } = records.open;
  const existing = rowFor(allocations, areaId);
  if (existing?.plannedMin === plannedMin) return accept(records);
  const edited = { id: existing?.id ?? now.newId(), weekId, areaId, plannedMin, source: 'manual' as const };
  const others = allocations.filter((allocation) => allocation !== existing);
  return accept(withOpenWeek(records, { allocations: inAreaOrder(records.areas, [...others, edited]) }));
};

export const fitOpenPlan: Command = (records, _, now) => {
  const lines = activeAreas(records).map((area) => ({
    areaId: area.id,
    plannedMin: areaTime(records.open, area).plannedMin,
  }));
  return runEach(planArea, fitToBudget(lines, budgetOf(records, records.open)), records, now);
};
