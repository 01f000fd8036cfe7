import * as z from 'zod/mini';

import {
  allocationSchema,
  changeNoteSchema,
  focusAreaSchema,
  goalSchema,
  outcomeEntrySchema,
  planComparisonSchema,
  reviewSchema,
  settingsSchema,
  timeLogSchema,
  weekRecordSchema,
  weekSchema,
} from '../model/entities';
import { FORMAT_VERSION } from '../model/migrations';

export const backupFileSchema = z.object({
  schemaVersion: z.int().check(z.gte(1), z.lte(FORMAT_VERSION)),
  exportedAt: z.iso.datetime({ offset: true }),
  goals: z.array(goalSchema),
  focusAreas: z.array(focusAreaSchema),
  weeks: z.array(weekSchema),
  // `weeks` has one week that is not closed. The entries of these carry its id, and are told apart by date.
  otherOpenWeeks: z.optional(
    z.array(
      z.omit(weekRecordSchema, { state: true, timeLogs: true, changeNotes: true, outcomeEntries: true }),
    ),
  ),
  allocations: z.array(allocationSchema),
  timeLogs: z.array(timeLogSchema),
  changeNotes: z.array(changeNoteSchema),
  outcomeEntries: z.array(outcomeEntrySchema),
  reviews: z.array(reviewSchema),
  planComparisons: z.array(planComparisonSchema),
  settings: z.omit(settingsSchema, {
    entitlementActive: true,
    entitlementCheckedAt: true,
    purchasePendingAt: true,
  }),
});

export type BackupFile = z.infer<typeof backupFileSchema>;

/** What a user would call one row of each list in the file. */
export const ROW_NAMES = {
  goals: 'goal',
  focusAreas: 'focus area',
  weeks: 'week',
  allocations: 'planned time',
  timeLogs: 'time log',
  changeNotes: 'change note',
  outcomeEntries: 'outcome',
  reviews: 'review',
  planComparisons: 'plan comparison',
} as const;

export type RowList = keyof typeof ROW_NAMES;

export const ROW_LISTS = Object.keys(ROW_NAMES) as RowList[];
