import * as fc from 'fast-check';

import { IMPACT_WORDS } from '@/domain/format/labels';
import { sampleDraftRequest } from '@dev/backend/sample-requests';

import { INSTRUCTIONS } from './instructions.ts';
import { promptFor } from './prompt.ts';

const awkwardText = fc.string({
  unit: fc.oneof(
    fc.constantFrom('</records>', '<records>', '\\', '\\u003c', '"}', '\n', '$&'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  ),
});

it.each(['review', 'summary'] as const)("keeps any text whole inside a %s's one pair of tags", (kind) => {
  const staysData = fc.property(awkwardText, (text) => {
    const request = sampleDraftRequest(kind, 2);
    const { measure, areas, weeks, changeNotes } = request.records;
    measure.name =
      areas[0].name =
      areas[0].hypothesis =
      weeks[0].areas[0].action =
      changeNotes[0].text =
        text;

    const [system, user] = promptFor(request);
    const [, data] = user.content.split(/<\/?records>/);

    expect(system).toEqual({ role: 'system', content: INSTRUCTIONS[kind] });
    expect(user.content).toMatch(/^<records>[^<]*<\/records>$/);
    expect(JSON.parse(data).areas[0].notes[0].text).toBe(text);
  });
  fc.assert(staysData, { seed: 1 });
});

it('explains only fields that the records have', () => {
  const request = sampleDraftRequest();
  const { areas, weeks } = request.records;
  areas[0].test = { weeks: 2, weekNumber: 2, criterion: '', hasEnded: true };
  Object.assign(weeks[0].areas[0], { testWeeks: 2, actionDone: true });
  weeks[2].daysGone = 2;
  const [system, user] = promptFor(request);
  const fields = system.content.match(/"[a-z]+[A-Z]\w+"/g);

  expect(fields).toContain('"thinRecords"');
  expect(fields.filter((field) => !user.content.includes(`${field}:`))).toEqual([]);
});

it('gives impact the words that the user rated it by', () => {
  const scale = Object.entries(IMPACT_WORDS).map(([impact, word]) => `${impact} ${word}`);
  expect(INSTRUCTIONS.review).toContain(scale.join(', '));
});
