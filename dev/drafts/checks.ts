import type { DraftReply } from '@contract/draft';

import { briefingOf } from '../../supabase/functions/ai-draft/briefing';
import type { WrittenDraft } from '../../supabase/functions/ai-draft/write-draft';
import { areaIdAt, requestFor, type History } from './build-history';
import { unknownFigures } from './figures';

export const CHECK_NAMES = [
  'in time',
  'valid',
  'figures from the brief',
  'no claim of cause',
  'Stop where plain',
] as const;

/** What each check found wrong. One that could not be made is absent. */
export type Findings = Partial<Record<(typeof CHECK_NAMES)[number], string[]>>;

// English only. Words in quotation marks are the user's own.
const CAUSE =
  /\b(caus(?:ed|es|ing)|drove|driv(?:es|en|ing)|(?:led|leads|leading) to|result(?:ed|ing) in|thanks to|because of|due to|boosted|guarantee[sd]?)\b/gi;
const QUOTATION = /“[^”]*”|"[^"]*"/g;

function wrongStops({ areas }: History, reply: DraftReply): string[] {
  return areas.flatMap(({ name, shouldStop }, place) => {
    const stops = reply.areas.some(
      ({ areaId, decision }) => areaId === areaIdAt(place) && decision === 'stop',
    );
    if (shouldStop === undefined || shouldStop === stops) return [];
    return shouldStop ? `${name} should stop` : `${name} should stay`;
  });
}

export function checkDraft(history: History, written: WrittenDraft): Findings {
  if (!written.ok) {
    const faults = [written.failure];
    return written.failure === 'model_timed_out' ? { 'in time': faults } : { 'in time': [], valid: faults };
  }
  const { reply } = written;
  const text = [...reply.areas.map(({ reason }) => reason), reply.summary].join('\n');
  return {
    'in time': [],
    valid: reply.areas.filter(({ reason }) => !reason).map(({ areaId }) => `${areaId} has no reason`),
    'figures from the brief': unknownFigures(text, briefingOf(requestFor(history).records)),
    'no claim of cause': [...(text.replace(QUOTATION, '').match(CAUSE) ?? [])],
    ...(history.kind !== 'summary' && { 'Stop where plain': wrongStops(history, reply) }),
  };
}
