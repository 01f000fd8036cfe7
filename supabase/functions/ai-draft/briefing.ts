import type { DraftRecords } from '../_shared/contract/draft.ts';
import { outcomeFigures, type OutcomeFigures } from './outcome-figures.ts';
import { timeFigures, type TimeFigures } from './time-figures.ts';

type Week = DraftRecords['weeks'][number];
type Answers = Pick<Week['areas'][number], 'impact' | 'hypothesisCheck' | 'decision' | 'action'>;
type AreaWeek = { weekOf: string } & TimeFigures & Answers;
type Note = { date: string; text: string };

export type AreaBriefing = {
  areaId: string;
  name: string;
  guess: string;
  active: boolean;
  thinRecords: boolean;
  recentDecisions: NonNullable<Answers['decision']>[];
  wholePeriod: TimeFigures & { weeksWithTime: number; averageImpact: number | null };
  earlierWeeks: AreaWeek[];
  latestWeek: AreaWeek;
  notes: Note[];
};

/** The records arranged by area with every figure worked out, so that the model has no sums to do. */
export type Briefing = {
  weekCount: number;
  outcome: OutcomeFigures;
  areas: AreaBriefing[];
  generalNotes: Note[];
};

// Judging a guess takes a before and an after, in time spent and in the outcome.
const WEEKS_TO_JUDGE_A_GUESS = 2;
const RECENT_DECISIONS = 3;

const rowsOf = (week: Week, areaId: string) => week.areas.filter((row) => row.areaId === areaId);

const notesOn = ({ changeNotes }: DraftRecords, areaId: string | undefined): Note[] =>
  changeNotes
    .filter((note) => note.areaId === areaId)
    .map(({ date, text }) => ({ date, text }))
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));

function averageImpact(rows: Answers[]): number | null {
  const impacts = rows.flatMap((row): number[] => (row.impact ? [row.impact] : []));
  if (impacts.length === 0) return null;
  return Math.round((10 * impacts.reduce((a, b) => a + b)) / impacts.length) / 10;
}

function areaWeek(week: Week, areaId: string): AreaWeek {
  const rows = rowsOf(week, areaId);
  const { impact, hypothesisCheck, decision, action }: Answers = rows[0] ?? {};
  return {
    weekOf: week.startDate,
    ...timeFigures(rows, week.areas),
    impact,
    hypothesisCheck,
    decision,
    action,
  };
}

function areaBriefing(
  area: DraftRecords['areas'][number],
  records: DraftRecords,
  latest: Week,
): AreaBriefing {
  const { weeks } = records;
  const allRows = weeks.flatMap((week) => week.areas);
  const rows = allRows.filter((row) => row.areaId === area.id);
  const weeksWithTime = rows.filter((row) => row.loggedMin > 0).length;
  const weeksWithOutcome = weeks.filter((week) => week.outcome !== undefined).length;
  const earlierWeeks = weeks
    .filter((week) => week !== latest && rowsOf(week, area.id).length > 0)
    .map((week) => areaWeek(week, area.id));
  return {
    areaId: area.id,
    name: area.name,
    guess: area.hypothesis,
    active: area.active,
    thinRecords: Math.min(weeksWithTime, weeksWithOutcome) < WEEKS_TO_JUDGE_A_GUESS,
    recentDecisions: earlierWeeks.flatMap((week) => week.decision ?? []).slice(-RECENT_DECISIONS),
    wholePeriod: { ...timeFigures(rows, allRows), weeksWithTime, averageImpact: averageImpact(rows) },
    earlierWeeks,
    latestWeek: areaWeek(latest, area.id),
    notes: notesOn(records, area.id),
  };
}

export function briefingOf(records: DraftRecords): Briefing {
  const latest = records.weeks.reduce((a, b) => (b.startDate > a.startDate ? b : a));
  return {
    weekCount: records.weeks.length,
    outcome: outcomeFigures(records),
    areas: records.areas.map((area) => areaBriefing(area, records, latest)),
    generalNotes: notesOn(records, undefined),
  };
}
