import { freeColour, safeColour } from '../../model/area-colours';
import { noonOf, weekdayOf } from '../../model/calendar';
import type { FocusArea, Goal, Settings } from '../../model/entities';
import { BUDGET_MINUTES, MAX_ACTIVE_AREAS } from '../../model/limits';
import { activeAreas, findArea, freshSettings, rowFor, type WeekRecord } from '../../model/records';
import { withdrawsConsent } from '../policy';
import { areaIdsIn } from '../validation';
import type { Version } from './newest-version';
import { isWhole } from './section';

const NO_CONSENTS = { analyticsEnabled: false, aiConsentAt: undefined, aiConsentVersion: undefined };

/** A consent is kept only if it is sure, since the lost change may have been its withdrawal. */
export function recoverSettings({ head, older, knownFrom }: Version, newInstallId: string): Settings {
  const earlier = older.flatMap((section) => section.settings ?? []);
  const settings = head?.settings ?? earlier[0] ?? freshSettings(newInstallId);
  const isDisputed = knownFrom === 'contents' && earlier.some((other) => withdrawsConsent(settings, other));
  return head?.settings && !head.isAltered && !isDisputed ? settings : { ...settings, ...NO_CONSENTS };
}

/** Each week keeps enough of the goal to carry on with. */
export const standInGoal = (first: WeekRecord, latest: WeekRecord): Goal => ({
  id: latest.goalId,
  title: 'Recovered goal',
  measureName: latest.measureName?.trim() || 'Outcome',
  measureUnit: latest.measureUnit ?? '',
  weeklyBudgetMin: latest.usualBudgetMin ?? latest.budgetMin ?? BUDGET_MINUTES.min,
  weekStartDay: weekdayOf(latest.startDate),
  createdAt: noonOf(first.startDate).toISOString(),
});

/** One to five areas are active, and none that a review is about to add. */
function withinLimit(areas: FocusArea[], weeks: WeekRecord[]): FocusArea[] {
  const joining = weeks.flatMap((week) => week.review?.progress?.joining ?? []);
  const allowed = areas.filter(({ id }) => !findArea({ areas: joining }, id));
  const [first = allowed[0], ...others] = activeAreas({ areas: allowed }).slice(0, MAX_ACTIVE_AREAS);
  return areas.map((area, place) => ({
    ...area,
    colour: safeColour(area.colour, place),
    status: area === first || others.includes(area) ? 'active' : 'stopped',
  }));
}

/** The head's areas, and every other one that a week names: from an older head, or else under a stand-in name. */
export function recoverAreas({ head, older }: Version, goal: Goal, weeks: WeekRecord[]) {
  const ofGoal = (areas: FocusArea[] = []) => areas.filter((area) => area.goalId === goal.id);
  const areas = new Map(ofGoal(head?.areas).map((area) => [area.id, area]));
  const earlier = ofGoal(older.flatMap((section) => section.areas));
  const isListWhole = !!head && isWhole(head) && areas.size === head.areas.length;
  const lost = [...areaIdsIn(weeks)].filter((id) => !areas.has(id));

  let standIns = 0;
  for (const id of lost) {
    const known = findArea({ areas: earlier }, id);
    standIns += Number(!known);
    areas.set(id, {
      id,
      goalId: goal.id,
      name: `Recovered area ${standIns}`,
      hypothesis: '',
      colour: freeColour([...areas.values()]),
      order: Math.max(-1, ...[...areas.values()].map((area) => area.order)) + 1,
      createdAt: goal.createdAt,
      ...known,
      status: !isListWhole && rowFor(weeks.at(-1)?.allocations, id) ? 'active' : 'stopped',
    });
  }
  const inOrder = [...areas.values()].sort((a, b) => a.order - b.order);
  return { areas: withinLimit(inOrder, weeks), isAnyAdded: lost.length > 0, hasStandIns: standIns > 0 };
}
