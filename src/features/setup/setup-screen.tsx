import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { PageTitle } from '@/components/layout/page-title';
import { clearMessage } from '@/components/overlays/messages';
import { useHardwareBack } from '@/components/screens/hardware-back';
import { confirmDiscard, StepButtons } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { canRedoSetup } from '@/domain/goal/setup';
import { asTypedAreas, setupStart, type SetupDraft } from '@/domain/goal/setup-draft';
import { findTemplate } from '@/domain/goal/templates';
import { areaListForm, goalForm } from '@/domain/input/forms';
import { saveSetupDraft } from '@/state/saving';
import { setSetup } from '@/state/setup';
import { useApp } from '@/state/store';

import { AreaListFields } from '../goal/area-list-fields';
import { suggestDirection } from '../goal/direction';
import { GoalFields } from '../goal/goal-fields';
import { hasRefusedTyping } from '../plan/refused-typing';
import { FirstPlanStep } from './first-plan-step';

const storedSetup = () => useApp.getState();
const hasTypedAnything = () => storedSetup().records !== null || storedSetup().setupDraft !== undefined;

export function SetupScreen() {
  const { role } = useLocalSearchParams<{ role?: string }>();
  const [start] = useState(() => setupStart(storedSetup().setupDraft, storedSetup().records, role));
  const [isResumed] = useState(hasTypedAnything);
  const [step, setStep] = useState(start.step);
  const { roleTemplateId } = start;
  const template = findTemplate(roleTemplateId);
  const goal = useForm({ resolver: zodResolver(goalForm), defaultValues: start.goal });
  const areas = useForm({ resolver: zodResolver(areaListForm), defaultValues: { areas: start.areas } });
  const canGoBack = useApp((state) => canRedoSetup(state.records));

  const saveDraft = useEffectEvent(() => keepTyping(step));
  useEffect(() => {
    const whenTyped = { formState: { values: true }, callback: () => saveDraft() };
    const stops = [goal.subscribe(whenTyped), areas.subscribe(whenTyped)];
    return () => stops.forEach((stop) => stop());
  }, [goal, areas]);

  // At the last step the records hold everything.
  function keepTyping(at: SetupDraft['step']) {
    saveSetupDraft(
      at === 'plan' ? undefined : { step: at, roleTemplateId, goal: goal.getValues(), ...areas.getValues() },
    );
  }

  function show(next: SetupDraft['step']) {
    clearMessage();
    setStep(next);
    keepTyping(next);
  }

  async function back() {
    if (hasRefusedTyping()) return;
    if (step !== 'goal') return show(step === 'plan' ? 'areas' : 'goal');
    if (hasTypedAnything() && !(await confirmDiscard())) return;
    setSetup(null);
    saveSetupDraft(undefined);
    router.dismissTo('/welcome');
  }
  useHardwareBack(canGoBack ? back : undefined);

  const toAreas = goal.handleSubmit(() => show('areas'));
  const toPlan = areas.handleSubmit((list) => {
    setSetup({ goal: goalForm.parse(goal.getValues()), ...list, roleTemplateId });
    areas.reset({ areas: asTypedAreas(storedSetup().records?.areas ?? []) });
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
