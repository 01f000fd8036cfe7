import type { DailyLimit } from '../review/draft-gate';

/** All that an AI request carries, as the consent sheet and the privacy screen name it. */
export const SENT_RECORDS = {
  outcomes: { title: 'Outcome values', detail: 'With your measure’s name, unit, target, direction and kind' },
  time: { title: 'Planned and logged time', detail: 'With each week’s dates and the days gone by' },
  areas: { title: 'Focus areas', detail: 'Names, guesses and expected delays' },
  notes: { title: 'Change notes', detail: 'Their dates and text, for the newest 60' },
  answers: {
    title: 'Review answers, past and present',
    detail: 'Impact, guess checks, decisions, tests, and your actions’ text and ticks',
  },
} as const;

export const NEVER_SENT =
  'Your goal’s title and the notes on your logs are never sent. A random id lets our server count requests, and is not passed on.';

/** A limit ends within a day, so its time needs no date. */
export function dailyLimitText({ perDay, endsAt }: DailyLimit): string {
  const limit = perDay
    ? `You have reached the limit of ${perDay} a day.`
    : 'The service is at its daily limit.';
  const time = new Date(endsAt).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${limit} It resets at ${time}.`;
}
