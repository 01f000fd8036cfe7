import pluralize from 'pluralize';

import type { AreaBriefing, Briefing } from '../../supabase/functions/ai-draft/briefing';
import type { OutcomeChange, OutcomeFigures } from '../../supabase/functions/ai-draft/outcome-figures';
import { suggestFor, type AreaAnswer } from './stand-in-suggestions';

export type Answer = { areas?: Record<string, AreaAnswer>; summary: string };

const figure = (value: number) => value.toLocaleString('en-US', { maximumFractionDigits: 6 });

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
  const toStop = active.find((area) => suggestFor(area).decision === 'stop');
  const toGrow = active.find((area) => suggestFor(area).decision === 'grow');
  if (toStop) {
    const use = toGrow ? ` for ${toGrow.name}` : '';
    return `${toStop.name} has the least to show for its time, and stopping it frees ${toStop.latestWeek.planned}${use}.`;
  }
  return active.every((area) => area.thinRecords)
    ? 'It is too early to judge your guesses, so record the outcome again next week before you stop anything.'
    : 'Nothing in your ratings calls for a stop yet, so add no new work.';
}

/** Simple rules over the figures, worded well enough for a demo. */
export function writeReview({ outcome, areas, weekUnderWay }: Briefing): Answer {
  const soFar = weekUnderWay ? `This is day ${weekUnderWay.daysGone} of ${weekUnderWay.days}. ` : '';
  const result = outcomeSentence(outcome, outcome.weeks.at(-1)?.change);
  return {
    areas: Object.fromEntries(
      areas.filter((area) => area.active).map((area) => [area.areaId, suggestFor(area)]),
    ),
    summary: `${soFar}${result} ${timeSentence(areas, 'latestWeek')} ${adviceSentence(areas)}`,
  };
}

export function writeSummary({ outcome, areas, weekCount }: Briefing): Answer {
  const paragraphs = [
    `You have ${pluralize('week', weekCount, true)} of records here. ${outcomeSentence(outcome, outcome.changeOverPeriod)}`,
    `${timeSentence(areas, 'wholePeriod')} ${ratingSentence(areas)} ${adviceSentence(areas)}`,
  ];
  return { summary: paragraphs.join('\n\n') };
}
