import type { DraftRequest } from '../_shared/contract/draft.ts';
import { briefingOf } from './briefing.ts';
import { INSTRUCTIONS } from './instructions.ts';

export type Message = { role: 'system' | 'user'; content: string };

export function promptFor({ kind, records }: Omit<DraftRequest, 'installId'>): Message[] {
  // The escape means the same in JSON, and leaves a user's text no way to write the closing tag.
  const data = JSON.stringify(briefingOf(records)).replaceAll('<', '\\u003c');
  return [
    { role: 'system', content: INSTRUCTIONS[kind] },
    { role: 'user', content: `<records>\n${data}\n</records>` },
  ];
}
