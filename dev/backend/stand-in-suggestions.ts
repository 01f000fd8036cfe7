import pluralize from 'pluralize';

import type { DraftReply } from '@contract/draft';

import type { AreaBriefing } from '../../supabase/functions/ai-draft/briefing';
import { shorten } from '../../supabase/functions/ai-draft/shorten';

type Verdict = Required<Pick<DraftReply['areas'][number], 'hypothesisCheck' | 'decision' | 'reason'>>;

export type AreaAnswer = Verdict & { impact: number; testWeeks: number; action: string };

const QUOTE_LENGTH = 90;
const SETBACK = /\b(no|not|none|nothing|nobody|only|lost|cancell?ed|failed)\b/i;

const quote = (text: string) => `“${shorten(text.trim().replace(/\.$/, ''), QUOTE_LENGTH)}”`;

const noteOfTheWeek = ({ notes, latestWeek }: AreaBriefing) =>
  notes.findLast(({ date }) => date >= latestWeek.weekOf);

const ownRating = ({ latestWeek, earlierWeeks }: AreaBriefing) =>
  latestWeek.impact ?? earlierWeeks.at(-1)?.impact;

function impactOf(area: AreaBriefing): number {
  const note = noteOfTheWeek(area);
  const noted = note && (SETBACK.test(note.text) ? 2 : 4);
  return ownRating(area) ?? noted ?? 3;
}

function groundsOf(area: AreaBriefing): string {
  const time = `You logged ${area.latestWeek.logged} of ${area.latestWeek.planned}`;
  const [note, rating] = [noteOfTheWeek(area), ownRating(area)];
  if (area.inARow.lowImpact > 1)
    return `${time}, and rated it 2 or less in ${area.inARow.lowImpact} reviews running.`;
  if (note) return `${time}, and noted ${quote(note.text)}.`;
  return rating ? `${time}, and last rated it ${rating} of 5.` : `${time}, with no result noted yet.`;
}

function verdictOf(area: AreaBriefing, impact: number): Verdict {
  const { currentTest: test, inARow, delayWeeks } = area;
  const undecided = (decision: Verdict['decision'], reason: string): Verdict => ({
    hypothesisCheck: 'too_early',
    decision,
    reason,
  });
  if (test && !test.hasEnded)
    return undecided('test', `This is week ${test.weekNumber} of your ${test.weeks}-week test.`);
  if (inARow.planSkipped >= 3)
    return undecided('stop', `Most of its plan went unused ${inARow.planSkipped} weeks running.`);
  if (!area.resultsDue)
    return undecided('keep', `You expect results ${pluralize('week', delayWeeks, true)} after the work.`);

  const reason = groundsOf(area);
  if (area.thinRecords) return undecided(impact <= 2 ? 'test' : 'keep', reason);
  if (impact <= 2) return { hypothesisCheck: 'not_held', decision: 'stop', reason };
  if (impact >= 4) return { hypothesisCheck: 'held', decision: 'grow', reason };
  return { hypothesisCheck: 'partly', decision: 'keep', reason };
}

function nextStep({ thinRecords, guess, notes }: AreaBriefing): string {
  if (thinRecords && guess) return `count the results that bear out ${quote(guess)}`;
  const note = notes.at(-1);
  return note ? `follow up on ${quote(note.text)}` : 'note what comes of each session';
}

export function suggestFor(area: AreaBriefing): AreaAnswer {
  const { name, latestWeek, currentTest } = area;
  const impact = impactOf(area);
  const verdict = verdictOf(area, impact);
  const actions = {
    stop: `Wind up what is still open in ${name} and take its ${latestWeek.planned} off your calendar.`,
    test: currentTest?.criterion || `Give ${name} one focused session a week and ${nextStep(area)}.`,
    keep: `Hold ${name} at ${latestWeek.planned} and ${nextStep(area)}.`,
    grow: `Book the freed time for ${name} first and ${nextStep(area)}.`,
  };
  return { impact, ...verdict, testWeeks: currentTest?.weeks ?? 2, action: actions[verdict.decision] };
}
