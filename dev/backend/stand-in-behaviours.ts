import type { Answer } from './stand-in-writer';

export type HttpReply = { status: number; contentType: string; body: string };

type Areas = NonNullable<Answer['areas']>;

export const jsonReply = (status: number, body: unknown): HttpReply => ({
  status,
  contentType: 'application/json',
  body: JSON.stringify(body),
});

export const errorReply = (status: number, message: string): HttpReply =>
  jsonReply(status, { error: { message } });

const completion = (message: { content: string | null; refusal?: string }, finishReason = 'stop') =>
  jsonReply(200, {
    object: 'chat.completion',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', refusal: null, ...message } },
    ],
  });

const whole = (answer: Answer) => completion({ content: JSON.stringify(answer) });

const cutOff = (finishReason: string) => (answer: Answer) =>
  completion({ content: JSON.stringify(answer).slice(0, -20) }, finishReason);

const withAreas = (spoil: (areas: Areas) => Areas) => (answer: Answer) =>
  whole({ ...answer, areas: spoil(answer.areas ?? []) });

/** What the stand-in makes of a good answer. Null is no reply at all. The last four spoil only a review. */
export const BEHAVIOURS = {
  answer: whole,
  hang: () => null,
  http_429: () => errorReply(429, 'Too many requests.'),
  // Vendors' errors can quote the records, which must then stay out of the function's log.
  http_500: ({ summary }) => errorReply(500, `Failed while writing: ${summary}`),
  html_in_200: () => ({ status: 200, contentType: 'text/html', body: '<html><h1>Back soon</h1></html>' }),
  error_in_200: ({ summary }) => errorReply(200, `Failed while writing: ${summary}`),
  cut_off_json: cutOff('stop'),
  out_of_tokens: cutOff('length'),
  refusal: () => completion({ content: null, refusal: 'I cannot help with that.' }),
  impact_9: withAreas((areas) => areas.map((area) => ({ ...area, impact: 9 }))),
  missing_area: withAreas((areas) => areas.slice(1)),
  repeated_area: withAreas((areas) => [...areas, ...areas.slice(0, 1)]),
  unknown_area: withAreas((areas) =>
    areas.map((area, index) => (index === 0 ? { ...area, areaId: 'unknown' } : area)),
  ),
} satisfies Record<string, (answer: Answer) => HttpReply | null>;

export type Behaviour = keyof typeof BEHAVIOURS;
