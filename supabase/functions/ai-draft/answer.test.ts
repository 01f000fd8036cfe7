import * as fc from 'fast-check';
import * as z from 'zod';

import { sampleDraftRequest } from '@dev/backend/sample-requests';
import released from '@dev/released/v1/ai-draft.json';

import { answerJsonSchema, replyFromAnswer } from './answer.ts';

const review = sampleDraftRequest('review');
const summary = sampleDraftRequest('summary');

const AREA = {
  impact: 3,
  hypothesisCheck: 'held',
  reason: 'You rated it 3.',
  decision: 'keep',
  action: 'Ask again.',
};

const answerWith = (changes = {}, text = 'Stop one thing.') =>
  JSON.stringify({
    areas: Object.fromEntries(
      review.records.areas.map(({ id }) => [id, { ...AREA, testWeeks: 2, ...changes }]),
    ),
    summary: text,
  });

const firstArea = (changes) => replyFromAnswer(answerWith(changes), review)?.areas[0];

const anyText = fc
  .tuple(
    fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(' ', '\n', '```', '👩‍👩‍👧')),
    fc.constantFrom(1, 300, 2100),
  )
  .map(([text, times]) => text.repeat(times));

function anythingThatMeets(schema) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'string') return anyText;
  return fc.record(
    Object.fromEntries(schema.required.map((key) => [key, anythingThatMeets(schema.properties[key])])),
  );
}

describe('the JSON schema', () => {
  const { areas } = answerJsonSchema(review).properties;

  it('requires every field and allows no other', () => {
    for (const object of [areas, areas.properties.a1, answerJsonSchema(review), answerJsonSchema(summary)]) {
      expect(object).toMatchObject({ required: Object.keys(object.properties), additionalProperties: false });
    }
  });

  it('asks for the active areas only', () => {
    const request = sampleDraftRequest('review');
    request.records.areas[0].active = false;
    expect(answerJsonSchema(request).properties.areas.required).toEqual(['a2', 'a3', 'a4', 'a5']);
  });

  it('allows only answers that make a valid draft, for the 1.0 app too', () => {
    const releasedSchema = z.fromJSONSchema(released.replySchema);
    const isValid = fc.property(anythingThatMeets(answerJsonSchema(review)), (answer) => {
      const reply = replyFromAnswer(JSON.stringify(answer), review);
      expect(releasedSchema.parse(reply).areas).toHaveLength(5);
    });
    fc.assert(isValid, { seed: 1 });
  });
});

describe('an answer', () => {
  it('is marked as suggested and loses what the contract does not name', () => {
    expect(firstArea({ aiSuggested: false, mood: 'good' })).toEqual({
      ...AREA,
      areaId: 'a1',
      aiSuggested: true,
    });
  });

  it.each([
    ['test', 3, 3],
    ['test', null, undefined],
    ['keep', 3, undefined],
  ])('to %s, with a test length of %s, has the length %s', (decision, testWeeks, kept) => {
    expect(firstArea({ decision, testWeeks })).toMatchObject({ decision, testWeeks: kept });
  });

  it.each([
    ['at the limit', 'x'.repeat(280), 'x'.repeat(280)],
    ['of several lines', ' Ask\n\nagain. ', 'Ask again.'],
    ['one over', `${'word '.repeat(55)}ending`, `${'word '.repeat(55).trim()}…`],
    ['with a figure at the cut', `${'word '.repeat(55)}12,480.5`, `${'word '.repeat(55).trim()}…`],
    ['without spaces', '紹介'.repeat(150), `${'紹介'.repeat(139)}…`],
    ['of one word', 'x'.repeat(281), `${'x'.repeat(279)}…`],
    ['of emoji', '👩‍👩‍👧'.repeat(40), `${'👩‍👩‍👧'.repeat(34)}…`],
  ])('has a text %s fitted to one line', (_, text, fitted) => {
    expect(firstArea({ action: text, reason: text })).toMatchObject({ action: fitted, reason: fitted });
  });

  it.each([
    ['```json\n', '\n```'],
    ['```', '```\n'],
    ['Here is the draft:\n```JSON\n', '\n```\nAnything else?'],
  ])('is read between %j and %j', (before, after) => {
    const answer = answerWith({ action: 'Fix the ``` in the guide.' });
    expect(replyFromAnswer(before + answer + after, review).areas[4].action).toBe(
      'Fix the ``` in the guide.',
    );
  });

  it('has no areas in a summary, even if the model adds some', () => {
    expect(replyFromAnswer(answerWith(), summary)).toEqual({ areas: [], summary: 'Stop one thing.' });
  });

  it('with a blank summary is still a draft, but is no summary', () => {
    expect(replyFromAnswer(answerWith({}, ' '), review).areas).toHaveLength(5);
    expect(replyFromAnswer(answerWith({}, ' '), summary)).toBeNull();
  });

  it.each([
    ['no text', ''],
    ['no areas', '{"summary":"Fine."}'],
    ['one area five times', answerWith().replace(/"a\d"/g, '"a1"')],
    ['an unknown area', answerWith().replace('"a5"', '"a9"')],
    ['an unknown decision', answerWith({ decision: 'pause' })],
    ['two fenced answers', `\`\`\`${answerWith()}\`\`\`\n`.repeat(2)],
  ])('is refused with %s', (_, content) => {
    expect(replyFromAnswer(content, review)).toBeNull();
  });
});
