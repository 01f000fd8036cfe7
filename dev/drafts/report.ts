import { DECISION_WORDS, verdictText } from '@/domain/format/labels';
import { rowFor } from '@/domain/model/records';
import type { DraftReply } from '@contract/draft';

import { areaIdAt, type History } from './build-history';
import { CHECK_NAMES, type Findings } from './checks';

export function draftLines({ areas }: History, reply: DraftReply): string[] {
  const suggestions = areas.flatMap(({ name }, place) => {
    const area = rowFor(reply.areas, areaIdAt(place));
    if (!area) return [];
    const length = area.testWeeks ? ` for ${area.testWeeks}w` : '';
    return [
      `${name}: ${DECISION_WORDS[area.decision]}${length} · ${verdictText(area)}`,
      `  Why: ${area.reason ?? ''}`,
      `  Do: ${area.action}`,
    ];
  });
  return [...suggestions, reply.summary];
}

export const findingLines = (findings: Findings): string[] =>
  Object.entries(findings).map(([name, faults]) =>
    faults.length === 0 ? `ok    ${name}` : `FAIL  ${name}: ${faults.join(', ')}`,
  );

export const totalLines = (all: Findings[]): string[] =>
  CHECK_NAMES.map((name) => {
    const made = all.filter((findings) => findings[name]);
    const passed = made.filter((findings) => findings[name]?.length === 0);
    return `${passed.length} of ${made.length}  ${name}`;
  });
