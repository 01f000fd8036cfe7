import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { PageTitle } from '@/components/layout/page-title';
import { clearMessage } from '@/components/overlays/messages';
import { useHardwareBack } from '@/components/screens/hardware-back';
import { confirmDiscard, StepButtons } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { canRedoSetup } from '@/domain/goal/setup';
import { findTemplate, startingSetup } from '@/domain/goal/templates';
import { areaListForm, asTypedGoal, goalForm } from '@/domain/input/forms';
import { setSetup } from '@/state/setup';
import { useApp } from '@/state/store';

import { AreaListFields } from '../goal/area-list-fields';
import { suggestDirection } from '../goal/direction';
import { GoalFields } from '../goal/goal-fields';
import { FirstPlanStep } from './first-plan-step';

type Step = 'goal' | 'areas' | 'plan';

/** A setup that was left at its first plan resumes there, with its answers. */
function startingPoint(role: string | undefined) {
  const { records } = useApp.getState();
  const template = findTemplate(records ? records.goal.roleTemplateId : role);
  if (!records) return { template, isResumed: false, ...startingSetup(template) };
  const areas = records.areas.map(({ name, hypothesis }) => ({ name, hypothesis }));
  return { template, isResumed: true, goal: asTypedGoal(records.goal), areas };
}

export function SetupScreen() {
  const { role } = useLocalSearchParams<{ role?: string }>();
  const [{ template, isResumed, ...start }] = useState(() => startingPoint(role));
  const [step, setStep] = useState<Step>(isResumed ? 'plan' : 'goal');
  const goal = useForm({ resolver: zodResolver(goalForm), defaultValues: start.goal });
  const areas = useForm({
    resolver: zodResolver(areaListForm),
    defaultValues: { areas: start.areas },
  });
  const { isDirty: isGoalEdited } = useFormState({ control: goal.control });
  const { isDirty: areAreasEdited } = useFormState({ control: areas.control });
  const canGoBack = useApp((state) => canRedoSetup(state.records));

  function show(next: Step) {
    clearMessage();
    setStep(next);
  }

  async function back() {
    if (step !== 'goal') return show(step === 'plan' ? 'areas' : 'goal');
    if ((isResumed || isGoalEdited || areAreasEdited) && !(await confirmDiscard())) return;
    setSetup(null);
    router.dismissTo('/welcome');
  }
  useHardwareBack(canGoBack ? back : undefined);

  const toAreas = goal.handleSubmit(() => show('areas'));
  const toPlan = areas.handleSubmit((list) => {
    setSetup({ goal: goalForm.parse(goal.getValues()), ...list, roleTemplateId: template?.id });
    show('plan');
  });

  if (step === 'plan') return <FirstPlanStep onBack={canGoBack ? back : undefined} />;
  return (
    <Screen
      page={step}
      footer={
        <StepButtons onBack={back}>
          {step === 'goal' ? (
            <Button grow label="Choose focus areas" onPress={toAreas} />
          ) : (
            <Button grow label="Plan the week" onPress={toPlan} />
          )}
        </StepButtons>
      }
    >
      {step === 'goal' ? (
        <>
          <PageTitle
            eyebrow="Setup · 1 of 3"
            title="Your goal"
            lead={
              template
                ? `Started from ${template.role}. Change anything.`
                : 'One goal, and one number that shows how it is going.'
            }
          />
          <GoalFields form={goal} onFigureTyped={() => !isResumed && suggestDirection(goal)} />
        </>
      ) : (
        <>
          <PageTitle
            eyebrow="Setup · 2 of 3"
            title="Your focus areas"
            lead="One to five kinds of work, each with a guess. Your weekly review checks whether the guess held."
          />
          <AreaListFields control={areas.control} typedAreas={() => areas.getValues('areas')} />
        </>
      )}
    </Screen>
  );
}
