import * as z from 'zod/mini';

/** Drafts and summaries a day for one install. The Paywall promises this many. */
export const DAILY_AI_LIMIT = 10;

export const MAX_WEEKS_SENT = 12;
export const MAX_NOTES_SENT = 60;
/** Of an action or a reason. */
export const MAX_LINE_LENGTH = 280;
export const MAX_SUMMARY_LENGTH = 2000;
export const MAX_DRAFT_BODY_BYTES = 256 * 1024;

// Five areas can be replaced in each of the twelve weeks, and time logged on stopped areas can name five more.
const MAX_AREAS_SENT = 70;
const MAX_AREAS_IN_A_WEEK = 10;
const MAX_ACTIVE_AREAS = 5;

export const IMPACTS = [1, 2, 3, 4, 5] as const;
export const CHECKS = ['held', 'partly', 'not_held', 'too_early'] as const;
export const DECISIONS = ['stop', 'keep', 'test', 'grow'] as const;
export const TEST_LENGTHS = [1, 2, 3, 4] as const;

const text = (max: number) => z.string().check(z.maxLength(max));
const list = <Item extends z.core.SomeType>(item: Item, max: number) => z.array(item).check(z.maxLength(max));
const areaId = text(64).check(z.minLength(1));
const day = z.iso.date();
const count = z.int().check(z.gte(0));
const line = text(MAX_LINE_LENGTH);
const impact = z.literal(IMPACTS);
const hypothesisCheck = z.enum(CHECKS);
const decision = z.enum(DECISIONS);
const testWeeks = z.literal(TEST_LENGTHS);

const weekSchema = z.strictObject({
  startDate: day,
  endDate: day,
  // Of the week being reviewed: how many of its days have begun.
  daysGone: z.optional(count),
  outcome: z.optional(z.number()),
  areas: list(
    z.strictObject({
      areaId,
      plannedMin: count,
      loggedMin: count,
      impact: z.optional(impact),
      hypothesisCheck: z.optional(hypothesisCheck),
      decision: z.optional(decision),
      testWeeks: z.optional(testWeeks),
      action: z.optional(line),
      actionDone: z.optional(z.boolean()),
    }),
    MAX_AREAS_IN_A_WEEK,
  ),
});

const areaSchema = z.strictObject({
  id: areaId,
  name: text(40),
  hypothesis: text(280),
  // A review drafts one answer for each active area.
  active: z.boolean(),
  // How many weeks after the work its results should show.
  delayWeeks: z.optional(count),
  // The test that the area is on in the last week sent.
  test: z.optional(
    z.strictObject({ weeks: testWeeks, weekNumber: count, criterion: line, hasEnded: z.boolean() }),
  ),
});

const recordsSchema = z.strictObject({
  measure: z.strictObject({
    name: text(60),
    unit: text(24),
    target: z.optional(z.number()),
    lowerIsBetter: z.boolean(),
    resetsWeekly: z.boolean(),
  }),
  areas: list(areaSchema, MAX_AREAS_SENT),
  // Oldest first. In a review, the last one is the week being reviewed.
  weeks: list(weekSchema, MAX_WEEKS_SENT).check(z.minLength(1)),
  changeNotes: list(
    z.strictObject({ date: day, areaId: z.optional(areaId), text: text(500) }),
    MAX_NOTES_SENT,
  ),
});

const allDifferent = (ids: string[]) => new Set(ids).size === ids.length;

function areaIdsResolve({ areas, weeks, changeNotes }: DraftRecords): boolean {
  const ids = areas.map((area) => area.id);
  const isKnown = (entry: { areaId?: string }) => entry.areaId === undefined || ids.includes(entry.areaId);
  return (
    allDifferent(ids) &&
    changeNotes.every(isKnown) &&
    weeks.every((week) => week.areas.every(isKnown) && allDifferent(week.areas.map((row) => row.areaId)))
  );
}

const weeksRunOldestFirst = ({ weeks }: DraftRecords): boolean =>
  weeks.every((week, index) => week.startDate > (weeks[index - 1]?.startDate ?? ''));

function hasAreasToReview({ areas }: DraftRecords): boolean {
  const active = areas.filter((area) => area.active).length;
  return active >= 1 && active <= MAX_ACTIVE_AREAS;
}

export const draftRequestSchema = z
  .strictObject({ installId: z.guid(), kind: z.enum(['review', 'summary']), records: recordsSchema })
  .check(
    z.refine(({ records }) => areaIdsResolve(records) && weeksRunOldestFirst(records)),
    z.refine(({ kind, records }) => kind === 'summary' || hasAreasToReview(records)),
  );

const draftReplySchema = z.object({
  areas: z.array(
    z.object({
      areaId,
      impact,
      hypothesisCheck,
      decision,
      testWeeks: z.optional(testWeeks),
      action: line,
      reason: z.optional(line),
      aiSuggested: z.boolean(),
    }),
  ),
  summary: text(MAX_SUMMARY_LENGTH).check(z.trim(), z.minLength(1)),
});

export type DraftRecords = z.infer<typeof recordsSchema>;
export type DraftRequest = z.infer<typeof draftRequestSchema>;
export type DraftReply = z.infer<typeof draftReplySchema>;

export const areasToDraft = ({ kind, records }: DraftRequest): string[] =>
  kind === 'review' ? records.areas.filter((area) => area.active).map((area) => area.id) : [];

const bodyBytes = (request: DraftRequest) => new TextEncoder().encode(JSON.stringify(request)).length;

/**
 * The request, less as many of its oldest change notes as the body limit demands. Only a history with nearly
 * every text at full length in four-byte characters, such as Adlam or emoji, loses any.
 */
export function fitToBodyLimit(request: DraftRequest): DraftRequest {
  const { records } = request;
  if (records.changeNotes.length === 0 || bodyBytes(request) <= MAX_DRAFT_BODY_BYTES) return request;
  const oldest = records.changeNotes.reduce((a, b) => (b.date < a.date ? b : a));
  const changeNotes = records.changeNotes.filter((note) => note !== oldest);
  return fitToBodyLimit({ ...request, records: { ...records, changeNotes } });
}

/** The reply, if it is well formed and answers for each area asked about exactly once. */
export function validReply(reply: unknown, request: DraftRequest): DraftReply | null {
  const { data } = draftReplySchema.safeParse(reply);
  if (!data) return null;
  const asked = areasToDraft(request);
  const answered = new Set(data.areas.map((area) => area.areaId));
  return data.areas.length === asked.length && asked.every((id) => answered.has(id)) ? data : null;
}
