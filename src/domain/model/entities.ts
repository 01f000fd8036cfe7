import * as z from 'zod/mini';

import { BUDGET_MINUTES, LOG_MINUTES, MAX_LENGTH, PLANNED_MINUTES } from './limits';
import {
  CHECKS,
  DECISIONS,
  DELAYS,
  IMPACTS,
  REVIEW_DAY_OFFSETS,
  REVIEW_STEPS,
  TEST_LENGTHS,
  WEEKDAYS,
} from './options';

const id = z.string().check(z.minLength(1));
const day = z.iso.date();
const instant = z.iso.datetime({ offset: true });
const text = (max: number) => z.string().check(z.maxLength(max));
const filledText = (max: number) => text(max).check(z.regex(/\S/));
const minutes = ({ min, max }: { min: number; max: number }) => z.int().check(z.gte(min), z.lte(max));

export const goalSchema = z.object({
  id,
  title: filledText(MAX_LENGTH.goalTitle),
  measureName: filledText(MAX_LENGTH.measureName),
  measureUnit: text(MAX_LENGTH.measureUnit),
  baseline: z.optional(z.number()),
  target: z.optional(z.number()),
  weeklyBudgetMin: minutes(BUDGET_MINUTES),
  weekStartDay: z.literal(WEEKDAYS),
  roleTemplateId: z.optional(z.string()),
  createdAt: instant,
  lowerIsBetter: z.optional(z.boolean()),
  resetsWeekly: z.optional(z.boolean()),
  measureSince: z.optional(day),
  targetDate: z.optional(day),
  // Days from the week's last day to the review day.
  reviewDayOffset: z.optional(z.literal(REVIEW_DAY_OFFSETS)),
});

export const focusAreaSchema = z.object({
  id,
  goalId: id,
  name: filledText(MAX_LENGTH.areaName),
  hypothesis: text(MAX_LENGTH.hypothesis),
  status: z.enum(['active', 'stopped']),
  colour: z.string(),
  order: z.int(),
  createdAt: instant,
  // How many weeks after the work its results should show.
  delayWeeks: z.optional(z.literal(DELAYS)),
});

export const weekSchema = z.object({
  id,
  goalId: id,
  startDate: day,
  endDate: day,
  state: z.enum(['planning', 'active', 'in_review', 'closed']),
  confirmedAt: z.optional(instant),
  budgetMin: z.optional(minutes(BUDGET_MINUTES)),
  // Set on a short week: the budget that comes back after it.
  usualBudgetMin: z.optional(minutes(BUDGET_MINUTES)),
  measureName: z.optional(text(MAX_LENGTH.measureName)),
  measureUnit: z.optional(text(MAX_LENGTH.measureUnit)),
});

const planLineSchema = z.object({ areaId: id, plannedMin: minutes(PLANNED_MINUTES) });

export const allocationSchema = z.object({
  id,
  weekId: id,
  ...planLineSchema.shape,
  source: z.enum(['manual', 'review', 'compareA', 'compareB']),
  // Set in a short week: the minutes before the plan was fitted to it.
  usualMin: z.optional(minutes(PLANNED_MINUTES)),
});

export const timeLogSchema = z.object({
  id,
  weekId: id,
  areaId: id,
  date: day,
  minutes: minutes(LOG_MINUTES),
  note: z.optional(text(MAX_LENGTH.note)),
  createdAt: instant,
});

export const changeNoteSchema = z.object({
  id,
  weekId: id,
  areaId: z.optional(id),
  date: day,
  text: text(MAX_LENGTH.note),
  createdAt: z.optional(instant),
});

export const outcomeEntrySchema = z.object({
  id,
  weekId: id,
  date: day,
  value: z.number(),
  createdAt: z.optional(instant),
  // Set when the measure was replaced in mid-week: the entry is kept, but counts for nothing new.
  formerMeasure: z.optional(
    z.object({ measureName: text(MAX_LENGTH.measureName), measureUnit: text(MAX_LENGTH.measureUnit) }),
  ),
});

const verdictSchema = z.object({
  impact: z.literal(IMPACTS),
  hypothesisCheck: z.enum(CHECKS),
  decision: z.enum(DECISIONS),
  action: text(MAX_LENGTH.action),
});

const reviewAreaSchema = z.object({
  areaId: id,
  ...verdictSchema.shape,
  aiSuggested: z.boolean(),
  // The guess that was checked, as it was worded then.
  hypothesis: z.optional(text(MAX_LENGTH.hypothesis)),
  testWeeks: z.optional(z.literal(TEST_LENGTHS)),
  actionDone: z.optional(z.boolean()),
  // The first day of a Test's first week.
  testStart: z.optional(day),
  // Why the AI draft suggested this decision.
  reason: z.optional(text(MAX_LENGTH.action)),
});

const draftSchema = z.object({ areas: z.array(reviewAreaSchema), summary: z.string() });
const planName = z.enum(['A', 'B']);

const progressSchema = z.object({
  step: z.enum(REVIEW_STEPS),
  // Only what the user chose. The draft is kept apart, so undoing it leaves these alone.
  answers: z.array(z.object({ ...z.partial(reviewAreaSchema).shape, areaId: id })),
  // `basis` stands for the week's figures when the draft was asked for, which tells whether it is stale.
  draft: z.optional(z.object({ ...draftSchema.shape, applied: z.boolean(), basis: z.optional(z.string()) })),
  // Areas added or brought back for next week. They become active only at confirm.
  joining: z.array(focusAreaSchema),
  planEdits: z.array(planLineSchema),
  // A weekly budget taken from an offer. The goal gets it at confirm.
  newBudgetMin: z.optional(minutes(BUDGET_MINUTES)),
  // Next week's own budget, and the hand edits made before the plan was fitted to it.
  shortWeek: z.optional(
    z.object({ budgetMin: minutes(BUDGET_MINUTES), usualEdits: z.array(planLineSchema) }),
  ),
  comparison: z.optional(
    z.object({
      A: z.array(planLineSchema),
      B: z.array(planLineSchema),
      chosen: z.optional(planName),
      // What plan B was started from.
      startOfB: z.optional(z.enum(['usual', 'shifted', 'copy'])),
      // For each plan: the minutes set by hand, oldest first, and the plan before any were.
      byHand: z.optional(
        z.partialRecord(
          planName,
          z.object({ lines: z.array(planLineSchema), from: z.array(planLineSchema) }),
        ),
      ),
    }),
  ),
});

export const reviewSchema = z.object({
  id,
  weekId: id,
  perAreaJson: z.array(reviewAreaSchema),
  evidenceText: z.string(),
  aiDraftUsed: z.boolean(),
  aiDraftStatus: z.enum(['none', 'pending', 'done', 'failed']),
  completedAt: z.optional(instant),
  aiSummary: z.optional(z.string()),
  // The first day of the week that it planned.
  plannedStart: z.optional(day),
  // Set from Reopen until it is confirmed again.
  reopenedAt: z.optional(instant),
  // What confirming changed besides the decisions, so that Reopen can undo it.
  // While it is reopened, the ids are of the areas that it stopped and that were brought back since.
  joinedAreaIds: z.optional(z.array(id)),
  formerBudgetMin: z.optional(minutes(BUDGET_MINUTES)),
  progress: z.optional(progressSchema),
});

export const planComparisonSchema = z.object({
  id,
  weekId: id,
  planA: z.array(allocationSchema),
  planB: z.array(allocationSchema),
  chosen: z.optional(planName),
});

export const settingsSchema = z.object({
  installId: id,
  analyticsEnabled: z.boolean(),
  freeAiDraftUsed: z.boolean(),
  entitlementActive: z.boolean(),
  entitlementCheckedAt: z.optional(instant),
  aiConsentAt: z.optional(instant),
  // Which list of sent records the consent was given for. Absent is the first.
  aiConsentVersion: z.optional(z.int()),
  lastExportedAt: z.optional(instant),
  // HH:mm on the review day. Absent is no reminder.
  reminderTime: z.optional(z.iso.time({ precision: -1 })),
  purchasePendingAt: z.optional(instant),
});

export type Decision = (typeof DECISIONS)[number];
export type Check = (typeof CHECKS)[number];
export type Impact = (typeof IMPACTS)[number];
export type Weekday = (typeof WEEKDAYS)[number];
export type TestLength = (typeof TEST_LENGTHS)[number];
export type ReviewStep = (typeof REVIEW_STEPS)[number];
export type PlanName = z.infer<typeof planName>;
export type Goal = z.infer<typeof goalSchema>;
export type FocusArea = z.infer<typeof focusAreaSchema>;
export type Week = z.infer<typeof weekSchema>;
export type PlanLine = z.infer<typeof planLineSchema>;
export type Allocation = z.infer<typeof allocationSchema>;
export type TimeLog = z.infer<typeof timeLogSchema>;
export type ChangeNote = z.infer<typeof changeNoteSchema>;
export type OutcomeEntry = z.infer<typeof outcomeEntrySchema>;
export type Verdict = z.infer<typeof verdictSchema>;
export type ReviewArea = z.infer<typeof reviewAreaSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type Review = z.infer<typeof reviewSchema>;
export type PlanComparison = z.infer<typeof planComparisonSchema>;
export type Settings = z.infer<typeof settingsSchema>;

/** A week with everything that belongs to it. */
export const weekRecordSchema = z.object({
  ...weekSchema.shape,
  allocations: z.array(allocationSchema),
  timeLogs: z.array(timeLogSchema),
  changeNotes: z.array(changeNoteSchema),
  outcomeEntries: z.array(outcomeEntrySchema),
  review: z.optional(reviewSchema),
  comparison: z.optional(planComparisonSchema),
});
