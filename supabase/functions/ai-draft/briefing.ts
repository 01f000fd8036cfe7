import type { DraftRecords } from '../_shared/contract/draft.ts';
import { daysApart, weeksBetween } from './days.ts';
import { outcomeFigures, type OutcomeFigures } from './outcome-figures.ts';
import { timeFigures, type TimeFigures } from './time-figures.ts';

type Area = DraftRecords['areas'][number];
type Week = DraftRecords['weeks'][number];
type Answers = Omit<Week['areas'][number], 'areaId' | 'plannedMin' | 'loggedMin'>;
type AreaWeek = { weekOf: string } & TimeFigures & Answers;
type Note = { date: string; text: string };

export type AreaBriefing = {
  areaId: string;
  name: string;
  guess: string;
  active: boolean;
  delayWeeks: number;
  resultsDue: boolean;
  thinRecords: boolean;
  currentTest: NonNullable<Area['test']> | null;
  recentDecisions: NonNullable<Answers['decision']>[];
  inARow: { lowImpact: number; notHeld: number; planSkipped: number };
  wholePeriod: TimeFigures & { weeksWithTime: number; averageImpact: number | null };
  earlierWeeks: AreaWeek[];
  latestWeek: AreaWeek;
  notes: Note[];
};

/** The records arranged by area with every figure worked out, so that the model has no sums to do. */
export type Briefing = {
  weekCount: number;
  /** Null unless the latest week is known to have days left. */
  weekUnderWay: { daysGone: number; days: number } | null;
  outcome: OutcomeFigures;
  areas: AreaBriefing[];
  generalNotes: Note[];
};

// Judging a guess takes a before and an after, in time spent and in the outcome.
const WEEKS_TO_JUDGE_A_GUESS = 2;
const RECENT_DECISIONS = 3;
const LOW_IMPACT = 2;
const SKIPPED_UNDER_PERCENT = 25;

const rowsOf = (week: Week, areaId: string) => week.areas.filter((row) => row.areaId === areaId);

const notesOn = ({ changeNotes }: DraftRecords, areaId: string | undefined): Note[] =>
  changeNotes
    .filter((note) => note.areaId === areaId)
    .map(({ date, text }) => ({ date, text }))
    .sort((a, b) => daysApart(b.date, a.date));

const impactsOf = (rows: Answers[]) => rows.flatMap((row): number[] => (row.impact ? [row.impact] : []));

function averageImpact(rows: Answers[]): number | null {
  const impacts = impactsOf(rows);
  if (impacts.length === 0) return null;
  return Math.round((10 * impacts.reduce((a, b) => a + b)) / impacts.length) / 10;
}

function weekUnderWay({ startDate, endDate, daysGone }: Week): Briefing['weekUnderWay'] {
  const days = daysApart(startDate, endDate) + 1;
  return daysGone !== undefined && daysGone < days ? { daysGone, days } : null;
}

const streak = <Value>(values: Value[], counts: (value: Value) => boolean) =>
  values.length - 1 - values.findLastIndex((value) => !counts(value));

/** A rating counts once results were due, and a plan once its week is over. */
function inARow(due: AreaWeek[], finished: AreaWeek[]): AreaBriefing['inARow'] {
  const checks = due.flatMap((week) => week.hypothesisCheck ?? []);
  const percents = finished.flatMap((week) => week.percentOfPlan ?? []);
  return {
    lowImpact: streak(impactsOf(due), (impact) => impact <= LOW_IMPACT),
    notHeld: streak(checks, (check) => check === 'not_held'),
    planSkipped: streak(percents, (percent) => percent < SKIPPED_UNDER_PERCENT),
  };
}

function areaWeek(week: Week, areaId: string): AreaWeek {
  const rows = rowsOf(week, areaId);
  const { impact, hypothesisCheck, decision, testWeeks, action, actionDone }: Answers = rows[0] ?? {};
  const answers = { impact, hypothesisCheck, decision, testWeeks, action, actionDone };
  return { weekOf: week.startDate, ...timeFigures(rows, week.areas), ...answers };
}

function areaBriefing(area: Area, records: DraftRecords, latest: Week): AreaBriefing {
  const { weeks } = records;
  const { delayWeeks = 0 } = area;
  const allRows = weeks.flatMap((week) => week.areas);
  const rows = allRows.filter((row) => row.areaId === area.id);
  const worked = weeks.filter((week) => rowsOf(week, area.id).some((row) => row.loggedMin > 0));
  const weeksWithOutcome = weeks.filter((week) => week.outcome !== undefined).length;
  const earlierWeeks = weeks
    .filter((week) => week !== latest && rowsOf(week, area.id).length > 0)
    .map((week) => areaWeek(week, area.id));
  const latestWeek = areaWeek(latest, area.id);
  const everyWeek = [...earlierWeeks, latestWeek];
  const isDue = ({ weekOf }: AreaWeek) =>
    delayWeeks === 0 || weeksBetween((worked[0] ?? latest).startDate, weekOf) >= delayWeeks;

  return {
    areaId: area.id,
    name: area.name,
    guess: area.hypothesis,
    active: area.active,
    delayWeeks,
    resultsDue: isDue(latestWeek),
    thinRecords: Math.min(worked.length, weeksWithOutcome) < WEEKS_TO_JUDGE_A_GUESS,
    currentTest: area.test ?? null,
    recentDecisions: earlierWeeks.flatMap((week) => week.decision ?? []).slice(-RECENT_DECISIONS),
    inARow: inARow(everyWeek.filter(isDue), weekUnderWay(latest) ? earlierWeeks : everyWeek),
    wholePeriod: {
      ...timeFigures(rows, allRows),
      weeksWithTime: worked.length,
      averageImpact: averageImpact(rows),
    },
    earlierWeeks,
    latestWeek,
    notes: notesOn(records, area.id),
  };
}

export function briefingOf(records: DraftRecords): Briefing {
  const latest = records.weeks.reduce((a, b) => (b.startDate > a.startDate ? b : a));
  return {
    weekCount: records.weeks.length,
    weekUnderWay: weekUnderWay(latest),
    outcome: outcomeFigures(records),
    areas: records.areas.map((area) => areaBriefing(area, records, latest)),
    generalNotes: notesOn(records, undefined),
  };
}
