import { sampleDraftRequest } from '@dev/backend/sample-requests';

import { answerJsonSchema, replyFromAnswer } from './answer.ts';

const review = sampleDraftRequest('review');
const summary = sampleDraftRequest('summary');

const answerWith = (changes = {}, text = 'Stop one thing.') =>
  JSON.stringify({
    areas: review.records.areas.map(({ id }) => ({
      areaId: id,
      impact: 3,
      hypothesisCheck: 'held',
      decision: 'keep',
      action: 'Ask again.',
      ...changes,
    })),
    summary: text,
  });

describe('the JSON schema', () => {
  const area = answerJsonSchema(review).properties.areas.items;

  it('requires every field and allows no other', () => {
    for (const object of [area, answerJsonSchema(review), answerJsonSchema(summary)]) {
      expect(object).toMatchObject({ required: Object.keys(object.properties), additionalProperties: false });
    }
  });

  it('offers only the active areas', () => {
    const request = sampleDraftRequest('review');
    request.records.areas[0].active = false;
    expect(answerJsonSchema(request).properties.areas.items.properties.areaId.enum).toEqual([
      'a2',
      'a3',
      'a4',
      'a5',
    ]);
  });

  it.each(
    ['impact', 'hypothesisCheck', 'decision'].flatMap((field) =>
      area.properties[field].enum.map((value) => [field, value]),
    ),
  )('offers %s %s, which the contract accepts', (field, value) => {
    expect(replyFromAnswer(answerWith({ [field]: value }), review)?.areas[0]).toHaveProperty(field, value);
  });
});

describe('an answer', () => {
  it('is marked as suggested and loses what the contract does not name', () => {
    expect(replyFromAnswer(answerWith({ aiSuggested: false, mood: 'good' }), review)?.areas[0]).toEqual({
      areaId: 'a1',
      impact: 3,
      hypothesisCheck: 'held',
      decision: 'keep',
      action: 'Ask again.',
      aiSuggested: true,
    });
  });

  it('has no areas in a summary, even if the model adds some', () => {
    expect(replyFromAnswer(answerWith(), summary)).toEqual({ areas: [], summary: 'Stop one thing.' });
  });

  it.each([
    ['no text', ''],
    ['no areas', '{"summary":"Fine."}'],
    ['one area five times', answerWith({ areaId: 'a1' })],
    ['an unknown decision', answerWith({ decision: 'pause' })],
    ['an action too long for the app', answerWith({ action: 'x'.repeat(281) })],
    ['a blank summary', answerWith({}, ' ')],
  ])('is refused with %s', (_, content) => {
    expect(replyFromAnswer(content, review)).toBeNull();
  });
});
