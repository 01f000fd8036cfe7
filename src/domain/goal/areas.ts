import { isSameName, REPEATED_NAME_MESSAGE, type AreaInput } from '../input/forms';
import { freeColour } from '../model/area-colours';
import type { FocusArea } from '../model/entities';
import { AREA_LIMIT_MESSAGE, MAX_ACTIVE_AREAS } from '../model/limits';
import {
  activeAreas,
  findArea,
  openWeeks,
  rowFor,
  type Command,
  type Now,
  type Records,
} from '../model/records';
import { accept, refuse, type Refusal, type Result } from '../model/result';
import { setJoining } from '../plan/edits';
import { withPlanned } from '../plan/open-plan';
import { answerArea } from '../review/answering';
import { answerFor, continuingCount } from '../review/answers';
import { progressOf } from '../review/progress';
import { currentWeek, withWeeks } from '../week/open-weeks';

/** An area starts at once, or joins with next week's plan when the review is confirmed. */
export type Starting = 'now' | 'nextWeek';

export function newArea(
  { goal, areas }: Pick<Records, 'goal' | 'areas'>,
  input: AreaInput,
  now: Now,
): FocusArea {
  return {
    id: now.newId(),
    goalId: goal.id,
    name: input.name,
    hypothesis: input.hypothesis,
    delayWeeks: input.delayWeeks,
    status: 'active',
    colour: freeColour(areas),
    order: areas.reduce((next, area) => Math.max(next, area.order + 1), 0),
    createdAt: now.instant,
  };
}

/** The list with these areas added, or replacing those with the same id. */
export const withAreas = (areas: FocusArea[], changed: FocusArea[]): FocusArea[] =>
  [...areas.filter((area) => !findArea({ areas: changed }, area.id)), ...changed].sort(
    (a, b) => a.order - b.order,
  );

const knownAreas = (records: Records) => withAreas(records.areas, progressOf(records).joining);

export const hasRoom = (records: Records, starting: Starting): boolean =>
  continuingCount(records) < MAX_ACTIVE_AREAS &&
  (starting === 'nextWeek' || activeAreas(records).length < MAX_ACTIVE_AREAS);

export const stoppedAreas = (records: Records): FocusArea[] =>
  knownAreas(records).filter((area) => area.status === 'stopped');

function nameClash(records: Records, name: string, ownId?: string): Refusal | undefined {
  const sameName = knownAreas(records).find((area) => area.id !== ownId && isSameName(area.name, name));
  if (!sameName) return undefined;
  return refuse(
    sameName.status === 'stopped' ? 'A stopped area already has this name.' : REPEATED_NAME_MESSAGE,
  );
}

const withJoining = (records: Records, change: (joining: FocusArea[]) => FocusArea[], now: Now) =>
  records.open.state === 'in_review'
    ? setJoining(records, change(progressOf(records).joining), now)
    : accept(records);

/** Takes an area that was to join next week off the plan again. */
export const withdrawArea: Command<string> = (records, areaId, now) =>
  withJoining(records, (joining) => joining.filter((area) => area.id !== areaId), now);

function activate(records: Records, area: FocusArea, starting: Starting, now: Now): Result<Records> {
  const others = withdrawArea(records, area.id, now);
  if (!others.ok) return others;
  if (!hasRoom(others.value, starting)) return refuse(AREA_LIMIT_MESSAGE);
  if (starting === 'nextWeek')
    return setJoining(records, withAreas(progressOf(records).joining, [area]), now);

  // It takes part from the current week on, and not in an ended week whose review is waiting.
  const joined = { ...others.value, areas: withAreas(records.areas, [area]) };
  const current = currentWeek(joined, now.today);
  const weeks = [current, ...openWeeks(joined).filter((week) => week.startDate > current.startDate)];
  const unplanned = weeks.filter((week) => !rowFor(week.allocations, area.id));
  return accept(
    withWeeks(
      joined,
      unplanned.map((week) => withPlanned(joined, week, { areaId: area.id, plannedMin: 0 }, now)),
    ),
  );
}

export const addArea: Command<AreaInput & { starting: Starting }> = (records, input, now) =>
  nameClash(records, input.name) ??
  activate(records, newArea({ ...records, areas: knownAreas(records) }, input, now), input.starting, now);

export const reactivateArea: Command<{ areaId: string; starting: Starting; newGuess?: string }> = (
  records,
  { areaId, starting, newGuess },
  now,
) => {
  const area = findArea(records, areaId);
  if (area?.status !== 'stopped') return accept(records);
  // Its colour may have gone to another area while it was stopped.
  const others = knownAreas(records).filter(({ id }) => id !== areaId);
  const isTaken = activeAreas({ areas: others }).some(({ colour }) => colour === area.colour);
  return activate(
    records,
    {
      ...area,
      status: 'active',
      hypothesis: newGuess || area.hypothesis,
      colour: isTaken ? freeColour(others) : area.colour,
    },
    starting,
    now,
  );
};

export const editArea: Command<AreaInput & { areaId: string }> = (
  records,
  { areaId, name, ...guess },
  now,
) => {
  const edit = (areas: FocusArea[]) =>
    areas.map((area) => (area.id === areaId ? { ...area, name, ...guess } : area));
  return (
    nameClash(records, name, areaId) ?? withJoining({ ...records, areas: edit(records.areas) }, edit, now)
  );
};

/** Rewords a guess for the weeks to come. The review under way keeps the words that it checked. */
export const rewordGuess: Command<AreaInput & { areaId: string }> = (records, input, now) => {
  const { areaId } = input;
  const kept = answerArea(records, { areaId, hypothesis: answerFor(records, areaId)?.hypothesis }, now);
  return kept.ok ? editArea(kept.value, input, now) : kept;
};
