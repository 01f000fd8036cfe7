import * as z from 'zod/mini';

import { timeText } from '../format/durations';
import { editableNumber, NUMBER_LOCALE } from '../format/numbers';
import type { Goal } from '../model/entities';
import { AREA_LIMIT_MESSAGE, MAX_ACTIVE_AREAS, MAX_LENGTH } from '../model/limits';
import { DELAYS, WEEKDAYS } from '../model/options';
import type { Result } from '../model/result';
import { BUDGET_FIELD, LOG_FIELD, readDuration } from './duration-reader';
import { readNumber } from './number-reader';
import { collapseSpaces } from './plain-text';

export const REPEATED_NAME_MESSAGE = 'You already have an area with this name.';

/** Names that differ only in case, spacing or how an accent is encoded are the same name. */
export const isSameName = (a: string, b: string): boolean =>
  collapseSpaces(a).normalize('NFKC').toLowerCase() === collapseSpaces(b).normalize('NFKC').toLowerCase();

const atMost = (max: number) =>
  z.maxLength(max, { error: ({ input }) => `Use at most ${max} characters. This has ${input?.length}.` });
const prose = (max: number) => z.string().check(z.trim(), atMost(max));
const line = (max: number) => z.string().check(z.overwrite(collapseSpaces), atMost(max));

/** The value that a reader understood, or else its reason as the error of the field at `path`. */
function valueOrIssue<Value>(read: Result<Value>, form: z.core.ParsePayload, path: string[] = []): Value {
  if (read.ok) return read.value;
  form.issues.push({ code: 'custom', message: read.reason, input: form.value, path });
  return z.NEVER;
}

const typed = (read: (text: string) => Result<number>) =>
  z.pipe(
    z.string(),
    z.transform((text, field) => valueOrIssue(read(text), field)),
  );

export const readOptionalNumber = (text: string, unit: string): Result<number | undefined> =>
  text.trim() === '' ? { ok: true, value: undefined } : readNumber(text, NUMBER_LOCALE, unit);

const day = z.iso.date('Choose a day.');

const goalFields = z.object({
  title: line(MAX_LENGTH.goalTitle).check(z.minLength(1, 'Write your goal.')),
  measureName: line(MAX_LENGTH.measureName).check(z.minLength(1, 'Name the number you want to move.')),
  measureUnit: line(MAX_LENGTH.measureUnit),
  baseline: z.string(),
  target: z.string(),
  targetDate: z.union([z.literal(''), day], 'Choose a day.'),
  lowerIsBetter: z.boolean(),
  resetsWeekly: z.boolean(),
  weeklyBudgetMin: typed((text) => readDuration(text, BUDGET_FIELD)),
  weekStartDay: z.literal(WEEKDAYS),
});

const readFigures = (goal: z.output<typeof goalFields>, form: z.core.ParsePayload) => ({
  ...goal,
  baseline: valueOrIssue(readOptionalNumber(goal.baseline, goal.measureUnit), form, ['baseline']),
  target: valueOrIssue(readOptionalNumber(goal.target, goal.measureUnit), form, ['target']),
  targetDate: (goal.target.trim() && goal.targetDate) || undefined,
});

// The figures need the unit, so they are read across fields. `when` shows their errors along with the others.
export const goalForm = z.pipe(
  goalFields.check(z.superRefine((goal, form) => void readFigures(goal, form), { when: () => true })),
  z.transform(readFigures),
);

export const areaForm = z.object({
  name: line(MAX_LENGTH.areaName).check(z.minLength(1, 'Give this area a name.')),
  hypothesis: prose(MAX_LENGTH.hypothesis),
  delayWeeks: z.optional(z.literal(DELAYS)),
});

export const areaListForm = z.object({
  // An area has an id once setup has planned it, so that its hours stay with it.
  areas: z.array(z.object({ ...areaForm.shape, areaId: z.optional(z.string()) })).check(
    z.minLength(1),
    z.maxLength(MAX_ACTIVE_AREAS, AREA_LIMIT_MESSAGE),
    z.superRefine((areas, form) => {
      areas.forEach(({ name }, index) => {
        if (areas.slice(0, index).some((earlier) => isSameName(earlier.name, name))) {
          form.addIssue({ code: 'custom', message: REPEATED_NAME_MESSAGE, path: [index, 'name'] });
        }
      });
    }),
  ),
});

export const logForm = z.object({
  areaId: z.string().check(z.minLength(1, 'Choose a focus area.')),
  minutes: typed((text) => readDuration(text, LOG_FIELD)),
  date: day,
  note: prose(MAX_LENGTH.note),
});

export const changeNoteForm = z.object({
  areaId: z.string(),
  text: prose(MAX_LENGTH.note).check(z.minLength(1, 'Write what changed.')),
  date: day,
});

export const outcomeForm = (unit: string) =>
  z.object({ value: typed((text) => readNumber(text, NUMBER_LOCALE, unit)), date: day });

export type TypedGoal = z.input<typeof goalForm>;
export type GoalInput = z.output<typeof goalForm>;
export type AreaInput = z.output<typeof areaForm>;
export type AreaList = z.output<typeof areaListForm>;
export type TypedSetup = AreaList & { goal: TypedGoal };
export type SetupInput = AreaList & { goal: GoalInput; roleTemplateId?: string };

export const asTypedGoal = (goal: Goal): TypedGoal => ({
  title: goal.title,
  measureName: goal.measureName,
  measureUnit: goal.measureUnit,
  baseline: editableNumber(goal.baseline),
  target: editableNumber(goal.target),
  targetDate: goal.targetDate ?? '',
  lowerIsBetter: goal.lowerIsBetter ?? false,
  resetsWeekly: goal.resetsWeekly ?? false,
  weeklyBudgetMin: timeText(goal.weeklyBudgetMin),
  weekStartDay: goal.weekStartDay,
});
