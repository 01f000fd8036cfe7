import { askModel } from './model.ts';

const model = {
  endpoint: 'https://model.example',
  apiKey: 'a',
  name: 'b',
  tokenField: 'max_tokens',
  maxTokens: 900,
};
const fetchMock = jest.spyOn(globalThis, 'fetch');

const modelAnswers = (...choices: object[]) => fetchMock.mockResolvedValue(Response.json({ choices }));

it('sends the token cap under the name that the operator set, and no other', async () => {
  modelAnswers({ message: { content: '{}' } });

  expect(await askModel(model, [], {})).toEqual({ ok: true, content: '{}' });
  expect(JSON.parse(String(fetchMock.mock.lastCall[1].body))).toEqual({
    model: 'b',
    messages: [],
    response_format: expect.anything(),
    max_tokens: 900,
  });
});

it('adds the extra fields, which cannot replace the prompt or lift the cap', async () => {
  modelAnswers({ message: { content: '{}' } });

  await askModel(
    { ...model, extraFields: { reasoning_effort: 'low', messages: 'x', max_tokens: 1e6 } },
    [],
    {},
  );

  expect(JSON.parse(String(fetchMock.mock.lastCall[1].body))).toMatchObject({
    reasoning_effort: 'low',
    messages: [],
    max_tokens: 900,
  });
});

it('takes filtered content as a refusal', async () => {
  modelAnswers({ message: { content: '{}' }, finish_reason: 'content_filter' });
  expect(await askModel(model, [], {})).toEqual({ ok: false, failure: 'model_refused' });
});

it('fails on a completion with no choices', async () => {
  modelAnswers();
  expect(await askModel(model, [], {})).toEqual({ ok: false, failure: 'model_not_a_completion' });
});

it('tells a lost connection from a timeout', async () => {
  fetchMock.mockRejectedValue(new TypeError('fetch failed'));
  expect(await askModel(model, [], {})).toEqual({ ok: false, failure: 'model_unreachable' });
});
