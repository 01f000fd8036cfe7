import { clsx } from 'clsx';
import { Redirect } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { Keyboard, View } from 'react-native';

import { Button, IconButton } from '@/components/controls/button';
import { FadeIn } from '@/components/display/motion';
import { PageTitle } from '@/components/layout/page-title';
import { clearMessage } from '@/components/overlays/messages';
import { useHardwareBack } from '@/components/screens/hardware-back';
import { goBack, StepButtons } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import type { ReviewStep } from '@/domain/model/entities';
import { REVIEW_STEPS } from '@/domain/model/options';
import type { Records } from '@/domain/model/records';
import { freedByDecisions } from '@/domain/plan/next-plan';
import { goToStep, progressOf, unansweredBefore } from '@/domain/review/progress';
import { useToday } from '@/state/store';

import { DraftButton, DraftNotice, DraftStatus } from '../ai/draft-controls';
import { useDraft } from '../ai/use-draft';
import { dispatch } from '../common/dispatch';
import { useFromRecords, useRecords } from '../common/use-records';
import { NextWeekStep } from '../next-week/next-week-step';
import { RecapStep } from '../next-week/recap';
import { CheckStep } from './check-step';
import { DecideStep } from './decide-step';
import { EvidenceStep } from './evidence-step';
import { ImpactStep } from './impact-step';
import { OutcomeStep } from './outcome-step';
import { TimeStep } from './time-step';

type Question = Exclude<ReviewStep, 'plan'>;

const QUESTIONS: Record<
  Question,
  { title: string; lead?: string; Body: ComponentType<{ records: Records }> }
> = {
  outcome: { title: 'Did the number move?', Body: OutcomeStep },
  time: { title: 'Where the time went', Body: TimeStep },
  impact: { title: 'What felt useful?', lead: '1 is no impact, 5 is a lot.', Body: ImpactStep },
  check: { title: 'Did your guess hold?', Body: CheckStep },
  evidence: { title: 'What your records show', Body: EvidenceStep },
  decide: {
    title: 'What will you stop?',

    Body: DecideStep,
  },
};
const QUESTION_COUNT = Object.keys(QUESTIONS).length;

function goTo(step: ReviewStep) {
  Keyboard.dismiss();
  clearMessage();
  dispatch(goToStep, step);
}

const StepProgress = ({ filled }: { filled: number }) => (
  <View aria-hidden className="flex-1 flex-row gap-1">
    {Array.from({ length: QUESTION_COUNT }, (_, index) => (
      <View
        key={index}
        className={clsx('h-1 flex-1 rounded-full', index < filled ? 'bg-ember' : 'bg-line')}
      />
    ))}
  </View>
);

function QuestionStep({ step }: { step: Question }) {
  const records = useRecords();
  const { title, lead, Body } = QUESTIONS[step];
  const today = useToday();
  const index = REVIEW_STEPS.indexOf(step);
  const canSkip = step !== 'decide' && !unansweredBefore(records, 'plan');
  const previous = REVIEW_STEPS[index - 1];
  const back = previous && (() => goTo(previous));
  useHardwareBack(back);
  const { access, start, consentSheet } = useDraft();
  const draft = { review: records.open.review, access, onStart: start };

  const freedMin = step === 'decide' ? freedByDecisions(records) : 0;
  const finish = freedMin > 0 ? `Move ${timeText(freedMin)} freed` : 'Plan next week';

  return (
    <Screen
      page={step}
      notice={<DraftStatus {...draft} />}
      header={
        <>
          <IconButton
            icon="x"
            label="Close the review"
            accessibilityHint="Your answers are kept"
            onPress={goBack}
          />
          <StepProgress filled={index + 1} />
          <DraftButton {...draft} />
        </>
      }
      footer={
        <>
          {canSkip && (
            <View className="-my-1.5">
              <Button variant="link" size="small" label="Skip to the plan" onPress={() => goTo('plan')} />
            </View>
          )}
          <StepButtons onBack={back}>
            <Button
              grow
              label={step === 'decide' ? finish : 'Next'}
              iconAfter={step === 'decide' ? 'arrow-right' : undefined}
              onPress={() => goTo(REVIEW_STEPS[index + 1] ?? 'plan')}
            />
          </StepButtons>
        </>
      }
    >
      <PageTitle
        eyebrow={`${spanText(records.open, today)} · Step ${index + 1} of ${QUESTION_COUNT}`}
        title={title}
        lead={lead}
      />
      <DraftNotice {...draft} />
      <FadeIn style={{ gap: 12 }}>
        <Body records={records} />
      </FadeIn>
      {consentSheet}
    </Screen>
  );
}

export function ReviewScreen() {
  const step = useFromRecords((records) => records.open.state === 'in_review' && progressOf(records).step);
  const [wasInReview] = useState(step !== false);
  if (!step) return wasInReview ? <RecapStep /> : <Redirect href="/" />;
  return step === 'plan' ? <NextWeekStep onBack={() => goTo('decide')} /> : <QuestionStep step={step} />;
}
