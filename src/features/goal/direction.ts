import type { UseFormReturn } from 'react-hook-form';

import { readOptionalNumber, type GoalInput, type TypedGoal } from '@/domain/input/forms';

/** A target below the baseline suggests that lower is better, until the user has chosen a direction. */
export function suggestDirection({
  getValues,
  getFieldState,
  setValue,
  formState,
}: UseFormReturn<TypedGoal, unknown, GoalInput>): void {
  if (getFieldState('lowerIsBetter').isTouched) return;
  const [baseline, target] = getValues(['baseline', 'target']).map((text) =>
    readOptionalNumber(text, getValues('measureUnit')),
  );
  const gap = baseline?.ok && target?.ok ? (target.value ?? NaN) - (baseline.value ?? NaN) : NaN;
  setValue('lowerIsBetter', gap ? gap < 0 : (formState.defaultValues?.lowerIsBetter ?? false));
}
