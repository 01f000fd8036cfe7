import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/controls/button';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { Notice } from '@/components/feedback/notice';
import { Prompt } from '@/components/feedback/prompt';
import { PageTitle } from '@/components/layout/page-title';
import { confirm } from '@/components/overlays/questions';
import { useHardwareBack } from '@/components/screens/hardware-back';
import { goBack, StepButtons } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { useIsCompact } from '@/components/theme/widths';
import { confirmNextWeek } from '@/domain/confirm/close-week';
import { spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { continuing, nextBudget, nextPlan, usualBudget } from '@/domain/plan/next-plan';
import { bridgeBudget, setNextBudget } from '@/domain/plan/short-week';
import { progressOf } from '@/domain/review/progress';
import { hasBegun } from '@/domain/week/dates';
import { weekToPlan } from '@/domain/week/review-day';
import { totalPlanned } from '@/domain/week/totals';
import { bridgeNote, confirmNotes } from '@/domain/wording/week';
import { useApp, useToday } from '@/state/store';
import { useAccess } from '@/state/subscription';

import { dispatch } from '../common/dispatch';
import { useRecords } from '../common/use-records';
import { ChoosePlanButtons, PlanCompare } from '../compare/plan-compare';
import { withPlus } from '../paywall/gate';
import { BudgetLine, confirmTotal } from '../plan/budget';
import { addForNextWeek, NextPlanEditor } from '../plan/next-plan-editor';
import { hasRefusedTyping } from '../plan/refused-typing';
import { ShortWeekButton } from './short-week';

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
  if (records?.open.state !== 'in_review' || hasRefusedTyping()) return;
  const plan = continuing(nextPlan(records));
  if (plan.length === 0) return askForAnArea();
  if (await confirmTotal({ totalMin: totalPlanned(plan), budgetMin: nextBudget(records) }))
    dispatch(confirmNextWeek, undefined, 'confirm_week');
}

const unlessTypingRefused = (leave: () => void) => () => {
  if (!hasRefusedTyping()) leave();
};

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
  const today = useToday();
  const week = weekToPlan(useRecords(), today);
  const name = hasBegun(week, today) ? 'This week' : 'Next week';
  return (
    <View className={clsx('flex-row gap-2', useIsCompact() ? 'items-start' : 'items-end')}>
      <View className="flex-1">
        <PageTitle
          eyebrow={`${name} · ${spanText(week, today)}`}
          title={isComparing ? 'Same hours, two ways' : `${name}’s plan`}
        />
      </View>
      <IconButton
        icon="x"
        label="Close the review"
        accessibilityHint="Your answers are kept"
        onPress={unlessTypingRefused(goBack)}
      />
    </View>
  );
}

function Notices({ onSeeDraft }: { onSeeDraft: () => void }) {
  const records = useRecords();
  const today = useToday();
  const notes = confirmNotes(records, today);
  const week = weekToPlan(records, today);
  const bridge = bridgeNote(week);
  const bridgeMin = bridgeBudget(records, week);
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
      {!!bridge && bridgeMin !== nextBudget(records) && !progressOf(records).shortWeek && (
        <Prompt
          message={bridge}
          label={`Plan ${timeText(bridgeMin)}`}
          onPress={() => dispatch(setNextBudget, bridgeMin)}
        />
      )}
      {notes.length > 0 && <Notice icon="calendar" message={notes.join(' ')} />}
    </>
  );
}

function RunningTotal() {
  const records = useRecords();
  return (
    <BudgetLine totalMin={totalPlanned(nextPlan(records))} budgetMin={nextBudget(records)}>
      <ShortWeekButton budgetMin={nextBudget(records)} usualMin={usualBudget(records)} />
    </BudgetLine>
  );
}

/** Each part reads the records itself, so that an edit does not redraw the frame around it. */
export function NextWeekStep({ onBack }: { onBack: () => void }) {
  const isLocked = useAccess() !== 'subscribed';
  const [wantsToCompare, setComparing] = useState(false);
  const isComparing = wantsToCompare && !isLocked;
  const showView = (wanted: boolean) => hasRefusedTyping() || setComparing(wanted);
  const back = unlessTypingRefused(onBack);
  useHardwareBack(isComparing ? () => showView(false) : back);

  const footer = isComparing ? (
    <ChoosePlanButtons onDone={() => setComparing(false)} />
  ) : (
    <>
      <RunningTotal />
      <StepButtons onBack={back}>
        <Button grow label="Confirm next week" onPress={confirmPlan} />
      </StepButtons>
    </>
  );

  return (
    <Screen page={isComparing ? 'compare' : 'plan'} footer={footer}>
      <Title isComparing={isComparing} />
      <ViewTabs isComparing={isComparing} isLocked={isLocked} onChange={showView} />
      {!isComparing && <Notices onSeeDraft={back} />}
      {isComparing ? <PlanCompare /> : <NextPlanEditor />}
    </Screen>
  );
}
