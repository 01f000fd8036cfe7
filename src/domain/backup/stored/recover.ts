import { dayOfInstant, weekAfter, weekContaining } from '../../model/calendar';
import { FORMAT_VERSION } from '../../model/migrations';
import { activeAreas, rowFor, type Records, type StoredDocument, type WeekRecord } from '../../model/records';
import { accept, type Result } from '../../model/result';
import { newWeek } from '../../week/new-week';
import { FROM_NEWER_APP, isLoss, UNREADABLE, type Damage } from '../damage';
import { parseKey, type Texts } from './keys';
import { withLateEntriesFiled } from './late-entries';
import { newestVersion, type Version } from './newest-version';
import { recoverAreas, recoverSettings, standInGoal } from './recover-head';
import { recoverWeeks } from './recover-weeks';
import { isWhole, weeksIn } from './section';

export type Recovered = { document: StoredDocument; damage?: Damage; version: Version };

/** The id that most records give, since any one of them may be the damaged one. */
function goalIdOf({ head, history, open, older }: Version): string {
  const votes = new Map<string, number>();
  for (const section of [head, open, ...history]) {
    if (!section) continue;
    const ids = [...section.areas, ...weeksIn(section)].map((record) => record.goalId);
    for (const id of ids.concat(section.goal?.id ?? [])) votes.set(id, (votes.get(id) ?? 0) + 1);
  }
  return (
    [...votes].sort((a, b) => b[1] - a[1])[0]?.[0] ?? older.find((section) => section.goal)?.goal?.id ?? ''
  );
}

/** An empty week in place of open ones that have no copy. With no history either, setup asks for its plan. */
function standInWeek({ goal, areas, closed }: Pick<Records, 'goal' | 'areas' | 'closed'>): WeekRecord {
  const last = closed.at(-1);
  const span = last
    ? weekAfter(last, goal.weekStartDay)
    : weekContaining(dayOfInstant(goal.createdAt), goal.weekStartDay);
  const plan = activeAreas({ areas }).map(({ id }) => ({
    areaId: id,
    plannedMin: rowFor(last?.allocations, id)?.plannedMin ?? 0,
    source: 'manual' as const,
  }));
  let count = 0;
  const newId = () => `recovered-${span.startDate}-${(count += 1)}`;
  return newWeek(
    { goal, span, state: last ? 'active' : 'planning', plan },
    { today: span.startDate, instant: goal.createdAt, newId },
  );
}

/** If the active week is lost, the earliest that is left takes over. */
function withOneOpen(records: Pick<Records, 'goal' | 'areas' | 'closed'>, unclosed: WeekRecord[]): Records {
  const chosen = unclosed.find((week) => week.state !== 'planning') ?? unclosed[0] ?? standInWeek(records);
  const isSetUp = records.closed.length > 0 || unclosed.length > 1;
  return {
    ...records,
    open: chosen.state === 'planning' && isSetUp ? { ...chosen, state: 'active' } : chosen,
    otherOpen: unclosed.filter((week) => week !== chosen),
  };
}

function recoverRecords(version: Version): { records: Records; damage?: Damage } | undefined {
  const { head, older, knownFrom } = version;
  const goalId = goalIdOf(version);
  const storedGoal = [head, ...older].find((section) => section?.goal?.id === goalId)?.goal;
  const found = recoverWeeks(version, goalId, storedGoal && dayOfInstant(storedGoal.createdAt));
  const { closed, unclosed, missing, doubtful } = found;

  const weeks = [...closed, ...unclosed];
  const goal = storedGoal ?? (weeks[0] && standInGoal(weeks[0], weeks.at(-1) ?? weeks[0]));
  if (!goal) return undefined;
  const { areas, isAnyAdded, hasStandIns } = recoverAreas(version, goal, weeks);
  if (areas.length === 0) return undefined;

  const records = withLateEntriesFiled(withOneOpen({ goal, areas, closed }, unclosed));
  const damage: Damage = { missing, doubtful };
  if (unclosed.length === 0)
    missing.push({ startDate: records.open.startDate, endDate: records.open.endDate });
  if (!storedGoal || hasStandIns) damage.head = 'missing';
  else if (goal !== head?.goal || isAnyAdded || !head.settings || head.isAltered) damage.head = 'doubtful';
  const isSure = found.isWhole && !!head && isWhole(head) && knownFrom !== 'contents';
  return { records, damage: isSure && !isLoss(damage) ? undefined : damage };
}

/** The newest document that the stored values can give, checked record by record, and what is wrong with it. */
export function recover(texts: Texts, newInstallId: string): Result<Recovered> {
  if ([...texts.keys()].some((key) => parseKey(key).format > FORMAT_VERSION)) return FROM_NEWER_APP;
  const version = newestVersion(texts);
  const { head, history, open, knownFrom } = version;
  const settings = recoverSettings(version, newInstallId);
  // Before setup there are only settings, which are not worth a recovery screen.
  const isBeforeSetup =
    !open && history.length === 0 && !head?.goal && (knownFrom === 'pointer' || head?.settings);
  if (isBeforeSetup) return accept({ document: { records: null, settings }, version });

  const found = recoverRecords(version);
  return found
    ? accept({ document: { records: found.records, settings }, damage: found.damage, version })
    : UNREADABLE;
}
