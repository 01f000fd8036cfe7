import * as z from 'zod/mini';

export const MAX_WEEKS_SENT = 12;
export const MAX_NOTES_SENT = 60;
export const MAX_ACTION_LENGTH = 280;
export const MAX_SUMMARY_LENGTH = 2000;

// Five areas can be replaced in each of the twelve weeks, and late minutes can name five more.
const MAX_AREAS_SENT = 70;
const MAX_AREAS_IN_A_WEEK = 10;

const text = (max: number) => z.string().check(z.maxLength(max));
const list = <Item extends z.core.SomeType>(item: Item, max: number) => z.array(item).check(z.maxLength(max));
const areaId = text(64).check(z.minLength(1));
const day = z.iso.date();
const minutes = z.int().check(z.gte(0));
const impact = z.literal([1, 2, 3, 4, 5]);
const hypothesisCheck = z.enum(['held', 'partly', 'not_held', 'too_early']);
const decision = z.enum(['stop', 'keep', 'test', 'grow']);
const action = text(MAX_ACTION_LENGTH);

const weekSchema = z.strictObject({
  startDate: day,
  endDate: day,
  outcome: z.optional(z.number()),
  areas: list(
    z.strictObject({
      areaId,
      plannedMin: minutes,
      loggedMin: minutes,
      impact: z.optional(impact),
      hypothesisCheck: z.optional(hypothesisCheck),
      decision: z.optional(decision),
      action: z.optional(action),
    }),
    MAX_AREAS_IN_A_WEEK,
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
  // A review drafts one answer for each active area.
  areas: list(
    z.strictObject({ id: areaId, name: text(40), hypothesis: text(280), active: z.boolean() }),
    MAX_AREAS_SENT,
  ),
  // Oldest first. In a review, the last one is the week being reviewed.
  weeks: list(weekSchema, MAX_WEEKS_SENT).check(z.minLength(1)),
  changeNotes: list(
    z.strictObject({ date: day, areaId: z.optional(areaId), text: text(500) }),
    MAX_NOTES_SENT,
  ),
});

export const draftRequestSchema = z.strictObject({
  installId: z.guid(),
  kind: z.enum(['review', 'summary']),
  records: recordsSchema,
});

const draftReplySchema = z.object({
  areas: z.array(z.object({ areaId, impact, hypothesisCheck, decision, action, aiSuggested: z.boolean() })),
  summary: text(MAX_SUMMARY_LENGTH).check(z.trim(), z.minLength(1)),
});

export type DraftRecords = z.infer<typeof recordsSchema>;
export type DraftRequest = z.infer<typeof draftRequestSchema>;
export type DraftReply = z.infer<typeof draftReplySchema>;

export const areasToDraft = ({ kind, records }: DraftRequest): string[] =>
  kind === 'review' ? records.areas.filter((area) => area.active).map((area) => area.id) : [];

/** The reply, if it is well formed and answers for each area asked about exactly once. */
export function validReply(reply: unknown, request: DraftRequest): DraftReply | null {
  const { data } = draftReplySchema.safeParse(reply);
  if (!data) return null;
  const asked = areasToDraft(request);
  const answered = new Set(data.areas.map((area) => area.areaId));
  return data.areas.length === asked.length && asked.every((id) => answered.has(id)) ? data : null;
}
