import type { AreaAnswer } from './stand-in-suggestions';
import type { Answer } from './stand-in-writer';

export type HttpReply = { status: number; contentType: string; body: string };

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

const whole = (answer: object) => completion({ content: JSON.stringify(answer) });

const cutOff = (finishReason: string) => (answer: Answer) =>
  completion({ content: JSON.stringify(answer).slice(0, -20) }, finishReason);

const withAreas = (change: (areas: [string, AreaAnswer][]) => object) => (answer: Answer) =>
  whole({ ...answer, areas: change(Object.entries(answer.areas ?? {})) });

const withEachArea = (change: (area: AreaAnswer) => Partial<AreaAnswer>) =>
  withAreas((areas) => Object.fromEntries(areas.map(([id, area]) => [id, { ...area, ...change(area) }])));

const adding = (sentence: string) => (answer: Answer) =>
  whole({ ...answer, summary: `${answer.summary} ${sentence}` });

const RAMBLING = 'There is plenty more to say about this. '.repeat(60);

/** What the stand-in makes of a good answer. Null is no reply at all.  */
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
  code_fence: (answer) =>
    completion({ content: `Here it is:\n\`\`\`json\n${JSON.stringify(answer, null, 2)}\n\`\`\`` }),
  long_summary: adding(RAMBLING),
  invented_figure: adding('That is 731% more than usual.'),
  claimed_cause: adding('Your extra time led to the rise.'),
  // These change only a review.
  long_lines: withEachArea(({ action, reason }) => ({
    action: `${action} ${RAMBLING}`,
    reason: `${reason} ${RAMBLING}`,
  })),
  keeps_all: withEachArea(() => ({ decision: 'keep' })),
  stops_all: withEachArea(() => ({ decision: 'stop' })),
  impact_9: withEachArea(() => ({ impact: 9 })),
  missing_area: withAreas((areas) => Object.fromEntries(areas.slice(1))),
  repeated_area: withAreas((areas) => [...areas, ...areas].map(([areaId, area]) => ({ areaId, ...area }))),
  unknown_area: withAreas((areas) => ({ ...Object.fromEntries(areas), unknown: areas[0]?.[1] })),
} satisfies Record<string, (answer: Answer) => HttpReply | null>;

export type Behaviour = keyof typeof BEHAVIOURS;
