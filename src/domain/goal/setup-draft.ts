import * as z from 'zod/mini';

import { asTypedGoal } from '../input/forms';
import type { FocusArea } from '../model/entities';
import { DELAYS, WEEKDAYS } from '../model/options';
import type { Records } from '../model/records';
import { canRedoSetup } from './setup';
import { findTemplate, startingSetup } from './templates';

const text = z.string();

const setupDraftSchema = z.object({
  step: z.enum(['goal', 'areas', 'plan']),
  roleTemplateId: z.optional(text),
  goal: z.object({
    title: text,
    measureName: text,
    measureUnit: text,
    baseline: text,
    target: text,
    targetDate: text,
    lowerIsBetter: z.boolean(),
    resetsWeekly: z.boolean(),
    weeklyBudgetMin: text,
    weekStartDay: z.literal(WEEKDAYS),
  }),
  areas: z.array(
    z.object({
      areaId: z.optional(text),
      name: text,
      hypothesis: text,
      delayWeeks: z.optional(z.literal(DELAYS)),
    }),
  ),
});

/** The setup form as typed, valid or not. */
export type SetupDraft = z.infer<typeof setupDraftSchema>;

export const asTypedAreas = (areas: FocusArea[]): SetupDraft['areas'] =>
  areas.map(({ id, name, hypothesis, delayWeeks }) => ({ areaId: id, name, hypothesis, delayWeeks }));

/** Where setup opens: on what was being typed, on a first plan that awaits confirmation, or on a role's template. */
export function setupStart(stored: unknown, records: Records | null, role: string | undefined): SetupDraft {
  const { data: draft } = setupDraftSchema.safeParse(stored);
  if (draft && draft.step !== 'plan' && canRedoSetup(records)) return draft;
  if (records)
    return {
      step: 'plan',
      roleTemplateId: records.goal.roleTemplateId,
      goal: asTypedGoal(records.goal),
      areas: asTypedAreas(records.areas),
    };
  const template = findTemplate(role);
  return { step: 'goal', roleTemplateId: template?.id, ...startingSetup(template) };
}
