import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { PageTitle } from '@/components/layout/page-title';
import { ask } from '@/components/overlays/questions';
import { BackButton, useSaveAndLeave } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { changesMeasure, editGoal, withoutOldFigures, type FigureName } from '@/domain/goal/goal';
import { asTypedGoal, goalForm } from '@/domain/input/forms';

import { dispatch } from '../common/dispatch';
import { useRecords } from '../common/use-records';
import { GoalFields } from './goal-fields';

const RENAMED = { label: 'The same number, renamed', isNewMeasure: false };
const DIFFERENT = { label: 'A different number', variant: 'outline', isNewMeasure: true } as const;
const MEASURE_QUESTION = {
  title: 'Is it the same number?',
  message:
    'A renamed number keeps its history. A different one starts afresh from this week, without the old baseline and target. Earlier weeks keep their own name and unit.',
};

export function GoalScreen() {
  const { goal } = useRecords();
  const form = useForm({ resolver: zodResolver(goalForm), defaultValues: asTypedGoal(goal) });
  const [typedFigures] = useState(() => new Set<FigureName>());
  const saveAndLeave = useSaveAndLeave(useFormState({ control: form.control }).isDirty);

  const save = form.handleSubmit(async (edited) => {
    const reply = changesMeasure(goal, edited) ? await ask(MEASURE_QUESTION, [RENAMED, DIFFERENT]) : RENAMED;
    if (!reply) return;
    const { isNewMeasure } = reply;
    const changed = isNewMeasure ? withoutOldFigures(edited, typedFigures) : edited;
    saveAndLeave(() => dispatch(editGoal, { goal: changed, isNewMeasure }, 'edit_goal'));
  });

  return (
    <Screen header={<BackButton />} footer={<Button label="Save" onPress={save} />}>
      <PageTitle
        eyebrow="Settings"
        title="Your goal"
        lead="Past weeks stay as they were. A new budget or start day applies from your next plan."
      />
      <GoalFields form={form} onFigureTyped={(name) => typedFigures.add(name)} />
    </Screen>
  );
}
