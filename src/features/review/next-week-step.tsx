import { useState } from 'react';

import { successHaptic } from '@/components/controls/haptics';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { Notice } from '@/components/feedback/notice';
import { PageTitle } from '@/components/layout/page-title';
import { showMessage } from '@/components/overlays/messages';
import { confirm } from '@/components/overlays/questions';
import { useHardwareBack } from '@/components/screens/hardware-back';
import { StepButtons } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { confirmNextWeek } from '@/domain/confirm/close-week';
import { spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { movedMinutes } from '@/domain/plan/explanation';
import { continuing, nextPlan, previewRows } from '@/domain/plan/next-plan';
import { progressOf } from '@/domain/review/answers';
import { nextWeekSpan } from '@/domain/week/dates';
import { totalPlanned } from '@/domain/week/totals';
import { confirmNotes } from '@/domain/wording/week';
import { useApp, useToday } from '@/state/store';
import { useAccess } from '@/state/subscription';

import { dispatch } from '../common/dispatch';
import { useRecords } from '../common/use-records';
import { ChoosePlanButtons, PlanCompare } from '../compare/plan-compare';
import { withPlus } from '../paywall/gate';
import { BudgetLine, confirmTotal } from '../plan/budget';
import { ConfirmButton } from '../plan/confirm-button';
import { addForNextWeek, NextPlanEditor } from '../plan/next-plan-editor';

async function askForAnArea() {
  const question = {
    title: 'Every area is stopped',
    message: 'A week needs at least one. Tap a Stop label to keep that area, or add or bring back another.',
    dismiss: 'Keep one instead',
  };
  if (await confirm(question, { label: 'Add or bring back an area' })) addForNextWeek();
}

async function confirmPlan() {
  const { records } = useApp.getState();
  if (records?.open.state !== 'in_review') return;
  const plan = continuing(nextPlan(records));
  if (plan.length === 0) return askForAnArea();
  if (!(await confirmTotal({ totalMin: totalPlanned(plan), budgetMin: records.goal.weeklyBudgetMin })))
    return;
  if (!dispatch(confirmNextWeek, undefined, 'confirm_week')) return;
  successHaptic();
  showMessage('Review saved. Your new week is ready.');
}

function ViewTabs({
  isComparing,
  isLocked,
  onChange,
}: {
  isComparing: boolean;
  isLocked: boolean;
  onChange: (isComparing: boolean) => void;
}) {
  const views = [
    { value: false, label: 'Your plan' },
    {
      value: true,
      label: 'Compare plans',
      ...(isLocked && { icon: 'lock' as const, spoken: 'Compare plans, with Weekvane Plus' }),
    },
  ];
  return (
    <SegmentedControl
      as="tabs"
      label="View"
      options={views}
      value={isComparing}
      onChange={(wanted) => (wanted ? withPlus('compare', () => onChange(true)) : onChange(false))}
    />
  );
}

function Title({ isComparing }: { isComparing: boolean }) {
  const records = useRecords();
  const span = nextWeekSpan(records, useToday());
  // From the decisions alone: a title that rewrapped with each edit would move the slider under the finger.
  const movedMin = movedMinutes(previewRows(records));
  const planTitle = movedMin > 0 ? `${timeText(movedMin)} freed for what works` : 'Next week’s plan';
  return (
    <PageTitle
      eyebrow={`Next week · ${spanText(span)}`}
      title={isComparing ? 'Same hours, two ways' : planTitle}
    />
  );
}

function Notices({ onSeeDraft }: { onSeeDraft: () => void }) {
  const records = useRecords();
  const notes = confirmNotes(records, useToday());
  return (
    <>
      {progressOf(records).draft?.applied === false && (
        <Notice
          tone="clay"
          icon="zap"
          message="An AI draft is set aside, and plays no part in this plan."
          actions={[{ label: 'See it', onPress: onSeeDraft }]}
        />
      )}
      {notes.length > 0 && <Notice icon="calendar" message={notes.join(' ')} />}
    </>
  );
}

function RunningTotal() {
  const records = useRecords();
  return <BudgetLine totalMin={totalPlanned(nextPlan(records))} budgetMin={records.goal.weeklyBudgetMin} />;
}

/** Each part reads the records itself, so that an edit does not redraw the frame around it. */
export function NextWeekStep({ onBack }: { onBack: () => void }) {
  const isLocked = useAccess() !== 'subscribed';
  const [wantsToCompare, setComparing] = useState(false);
  const isComparing = wantsToCompare && !isLocked;
  useHardwareBack(isComparing ? () => setComparing(false) : onBack);

  const footer = isComparing ? (
    <ChoosePlanButtons onDone={() => setComparing(false)} />
  ) : (
    <>
      <RunningTotal />
      <StepButtons onBack={onBack}>
        <ConfirmButton label="Confirm next week" onPress={confirmPlan} />
      </StepButtons>
    </>
  );

  return (
    <Screen page={isComparing ? 'compare' : 'plan'} footer={footer}>
      <Title isComparing={isComparing} />
      <ViewTabs isComparing={isComparing} isLocked={isLocked} onChange={setComparing} />
      {!isComparing && <Notices onSeeDraft={onBack} />}
      {isComparing ? <PlanCompare /> : <NextPlanEditor />}
    </Screen>
  );
}
