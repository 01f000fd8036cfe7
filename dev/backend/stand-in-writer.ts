import pluralize from 'pluralize';

import type { DraftReply } from '@contract/draft';

import type { AreaBriefing, Briefing } from '../../supabase/functions/ai-draft/briefing';
import type { OutcomeChange, OutcomeFigures } from '../../supabase/functions/ai-draft/outcome-figures';

type AreaAnswer = Omit<DraftReply['areas'][number], 'aiSuggested' | 'impact'> & { impact: number };

export type Answer = { areas?: AreaAnswer[]; summary: string };

const QUOTE_LENGTH = 90;
const SETBACK = /\b(no|not|none|nothing|nobody|only|lost|cancell?ed|failed)\b/i;

const figure = (value: number) => value.toLocaleString('en-US', { maximumFractionDigits: 6 });

function quote(text: string): string {
  const characters = [...text.trim().replace(/\.$/, '')];
  return `“${characters.slice(0, QUOTE_LENGTH).join('')}${characters.length > QUOTE_LENGTH ? '…' : ''}”`;
}

function impactOf({ latestWeek, earlierWeeks, notes }: AreaBriefing): number {
  const rated = latestWeek.impact ?? earlierWeeks.at(-1)?.impact;
  if (rated) return rated;
  const note = notes.at(-1);
  if (note && note.date >= latestWeek.weekOf) return SETBACK.test(note.text) ? 2 : 4;
  return (latestWeek.percentOfPlan ?? 100) < 50 ? 2 : 3;
}

function verdictOf(impact: number, thinRecords: boolean): Pick<AreaAnswer, 'hypothesisCheck' | 'decision'> {
  if (thinRecords) return { hypothesisCheck: 'too_early', decision: impact <= 2 ? 'test' : 'keep' };
  if (impact <= 2) return { hypothesisCheck: 'not_held', decision: 'stop' };
  if (impact >= 4) return { hypothesisCheck: 'held', decision: 'grow' };
  return { hypothesisCheck: 'partly', decision: 'keep' };
}

function answerFor(area: AreaBriefing): AreaAnswer {
  const { areaId, name, notes, latestWeek } = area;
  const impact = impactOf(area);
  const verdict = verdictOf(impact, area.thinRecords);
  const note = notes.at(-1);
  const nextStep = note ? `follow up on ${quote(note.text)}` : 'note what comes of each session';
  const actions = {
    stop: `Wind up what is still open in ${name} and take its ${latestWeek.planned} off your calendar.`,
    test: `Give ${name} one focused session early in the week and ${nextStep}.`,
    keep: `Hold ${name} at ${latestWeek.planned} and ${nextStep}.`,
    grow: `Book the freed time for ${name} first and ${nextStep}.`,
  };
  return { areaId, impact, ...verdict, action: actions[verdict.decision] };
}

function outcomeSentence({ name, weeks }: OutcomeFigures, change: OutcomeChange | null | undefined): string {
  if (!change) {
    const value = weeks.at(-1)?.value ?? null;
    return value === null
      ? `${name} has no value for the latest week, so there is no change to read.`
      : `${name} stands at ${figure(value)}, with no earlier week to set it against.`;
  }
  if (change.direction === 'unchanged') return `${name} stayed at ${figure(change.to)}.`;
  const span = change.weeksApart > 1 ? ` over ${change.weeksApart} weeks` : '';
  const sense = change.direction === 'better' ? 'the right way' : 'the wrong way';
  return `${name} moved ${sense}${span}, from ${figure(change.from)} to ${figure(change.to)}.`;
}

const highestBy = (areas: AreaBriefing[], score: (area: AreaBriefing) => number | null) =>
  areas.filter(score).sort((a, b) => Number(score(b)) - Number(score(a)))[0];

function timeSentence(areas: AreaBriefing[], span: 'latestWeek' | 'wholePeriod'): string {
  const busiest = highestBy(areas, (area) => area[span].percentOfAllTime);
  if (!busiest) return 'No time was logged.';
  const { logged, percentOfAllTime } = busiest[span];
  return `${busiest.name} took the most time: ${logged}, or ${percentOfAllTime}% of all you logged.`;
}

function ratingSentence(areas: AreaBriefing[]): string {
  const best = highestBy(areas, (area) => area.wholePeriod.averageImpact);
  if (!best) return 'You have not rated any area yet.';
  return `You rated ${best.name} highest, at ${best.wholePeriod.averageImpact} of 5 on average.`;
}

function adviceSentence(areas: AreaBriefing[]): string {
  const active = areas.filter((area) => area.active);
  const toStop = active.find((area) => answerFor(area).decision === 'stop');
  const toGrow = active.find((area) => answerFor(area).decision === 'grow');
  if (toStop) {
    const use = toGrow ? ` for ${toGrow.name}` : '';
    return `${toStop.name} has the least to show for its time, and stopping it frees ${toStop.latestWeek.planned}${use}.`;
  }
  return active.every((area) => area.thinRecords)
    ? 'It is too early to judge your guesses, so record the outcome again next week before you stop anything.'
    : 'Nothing in your ratings calls for a stop yet, so add no new work.';
}

/** Simple rules over the figures, worded well enough for a demo. */
export function writeReview({ outcome, areas }: Briefing): Answer {
  const result = outcomeSentence(outcome, outcome.weeks.at(-1)?.change);
  return {
    areas: areas.filter((area) => area.active).map(answerFor),
    summary: `${result} ${timeSentence(areas, 'latestWeek')} ${adviceSentence(areas)}`,
  };
}

export function writeSummary({ outcome, areas, weekCount }: Briefing): Answer {
  const paragraphs = [
    `You have ${pluralize('week', weekCount, true)} of records here. ${outcomeSentence(outcome, outcome.changeOverPeriod)}`,
    `${timeSentence(areas, 'wholePeriod')} ${ratingSentence(areas)} ${adviceSentence(areas)}`,
  ];
  return { summary: paragraphs.join('\n\n') };
}
