import { isAfter } from 'date-fns/isAfter';
import { parseISO } from 'date-fns/parseISO';

import type { Day } from '../model/calendar';
import type { Now, StoredDocument } from '../model/records';
import { comingReviewDays } from './review-day';

export const USUAL_REMINDER_TIME = '17:00';

// A year's worth, so that they keep coming while the app stays closed. iOS holds at most 64.
const REMINDERS_AHEAD = 52;

/** `time` is `HH:mm` on the phone's clock. */
export const momentOf = (day: Day, time: string): Date => parseISO(`${day}T${time}`);
export const timeOf = (moment: Date): string => moment.toTimeString().slice(0, 5);

/** When to remind. Each week has a moment of its own, since a weekly repeat could not skip one already reviewed. */
export function reminderMoments({ records, settings }: StoredDocument, { today, instant }: Now): Date[] {
  const time = settings.reminderTime;
  if (!records || !time) return [];
  return comingReviewDays(records, today, REMINDERS_AHEAD)
    .map((day) => momentOf(day, time))
    .filter((moment) => isAfter(moment, instant));
}
