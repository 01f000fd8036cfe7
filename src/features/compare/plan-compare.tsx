import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { EmptyState } from '@/components/feedback/empty-state';
import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { Grid } from '@/components/layout/grid';
import { confirm } from '@/components/overlays/questions';
import { spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { evidenceFor } from '@/domain/history/evidence';
import type { FocusArea, PlanName } from '@/domain/model/entities';
import { rowFor, type Records } from '@/domain/model/records';
import {
  canCompare,
  choosePlan,
  comparedPlans,
  ownEditsStatus,
  restartComparison,
} from '@/domain/plan/comparison';
import { continuing, nextBudget, nextPlan, previewRows } from '@/domain/plan/next-plan';
import { answerFor } from '@/domain/review/answers';
import { progressOf } from '@/domain/review/progress';
import { totalPlanned } from '@/domain/week/totals';
import { DISCLAIMER, evidenceSentence } from '@/domain/wording/evidence';
import { useApp } from '@/state/store';

import { dispatch } from '../common/dispatch';
import { useFromRecords, useRecords } from '../common/use-records';
import { addForNextWeek } from '../plan/next-plan-editor';
import { PlanBar } from '../plan/plan-bar';
import { hasRefusedTyping } from '../plan/refused-typing';
import { ComparedArea } from './compared-area';
import { StartOfB } from './start-of-b';

const PLAN_NAMES = ['A', 'B'] as const;

const restart = () => dispatch(restartComparison, undefined);

/** Says so when the user's own plan is not one of the two. */
function OwnPlanNotice({ records }: { records: Records }) {
  const status = ownEditsStatus(records);
  const [ownMin, budgetMin] = [totalPlanned(nextPlan(records)), nextBudget(records)];
  if (status === 'held') return null;
  return status === 'fitted' ? (
    <Notice
      icon="info"
      message={`Your plan comes to ${timeText(ownMin)}. Here it is fitted to the ${timeText(budgetMin)} budget.`}
    />
  ) : (
    <Notice
      tone="clay"
      icon="info"
      message="Your plan has changed since these two were made."
      actions={[{ label: 'Start again', onPress: restart }]}
    />
  );
}

export function PlanCompare() {
  const records = useRecords();
  if (!canCompare(records)) {
    return (
      <EmptyState
        icon="columns"
        message="To compare plans, you need at least two areas."
        action="Add or bring back an area"
        onPress={addForNextWeek}
      />
    );
  }

  const { goal, open } = records;
  const budgetMin = nextBudget(records);
  const plans = comparedPlans(records);
  const evidence = evidenceFor(records);
  const isHeld = (name: PlanName, { id }: FocusArea) => !!rowFor(plans.byHand?.[name]?.lines ?? [], id);
  const notesOn = (areaId?: string) =>
    open.changeNotes.flatMap((note) => (note.areaId === areaId ? note.text : [])).join('\n');
  const rows = continuing(previewRows(records)).map(({ area, preview }) => ({
    area,
    decision: preview.decision,
    A: rowFor(plans.A, area.id)?.plannedMin ?? 0,
    B: rowFor(plans.B, area.id)?.plannedMin ?? 0,
    isHeldInA: isHeld('A', area),
    isHeldInB: isHeld('B', area),
  }));
  const canRestart = plans.chosen ? rows.some(({ A, B }) => A !== B) : !!progressOf(records).comparison;

  return (
    <>
      <OwnPlanNotice records={records} />
      <Card>
        {PLAN_NAMES.map((name) => (
          <PlanBar
            key={name}
            label={`Plan ${name}`}
            rows={rows.map((row) => ({ area: row.area, plannedMin: row[name] }))}
            wholeMin={budgetMin}
          />
        ))}
        <IconText icon="lock">{`Both stay at ${timeText(budgetMin)}. Time you add comes from the areas you have not set.`}</IconText>
        {plans.chosen && (
          <IconText
            icon="check-circle"
            tone="clay"
          >{`Plan ${plans.chosen} is in use. Edits to it change your plan.`}</IconText>
        )}
        <StartOfB records={records} />
      </Card>
      {rows.map((row) => {
        const found = evidence.find(({ area }) => area.id === row.area.id);
        return (
          <ComparedArea
            key={row.area.id}
            {...row}
            budgetMin={budgetMin}
            action={answerFor(records, row.area.id)?.action}
            evidence={
              found ? `${spanText(open)}: ${evidenceSentence(goal, found)}` : 'Not part of the week reviewed.'
            }
            notes={notesOn(row.area.id)}
          />
        );
      })}
      {!!notesOn() && (
        <Card role="group" aria-label="Notes on the whole week">
          <Text variant="heading">Notes on the whole week</Text>
          <IconText icon="edit-3">{notesOn()}</IconText>
        </Card>
      )}
      <View className="items-start gap-1 px-1">
        <IconText icon="info">{`Neither plan predicts a result. ${DISCLAIMER}`}</IconText>
        {canRestart && (
          <Button
            variant="link"
            size="compact"
            icon="rotate-ccw"
            label="Start again from your plan"
            onPress={restart}
          />
        )}
      </View>
    </>
  );
}

async function choose(name: PlanName): Promise<boolean> {
  const { records } = useApp.getState();
  if (!records || hasRefusedTyping()) return false;
  const status = ownEditsStatus(records);
  const question = {
    title: 'Replace your own edits?',
    message:
      status === 'fitted'
        ? `Your plan comes to ${timeText(totalPlanned(nextPlan(records)))}. Plan ${name} comes to ${timeText(nextBudget(records))}, and will take its place.`
        : `Your plan has hours that are in neither A nor B. Plan ${name} will take their place.`,
    dismiss: 'Keep my edits',
  };
  if (status !== 'held' && !(await confirm(question, { label: 'Replace them' }))) return false;
  return dispatch(choosePlan, name, 'choose_plan');
}

export function ChoosePlanButtons({ onDone }: { onDone: () => void }) {
  if (!useFromRecords(canCompare)) return <Button label="Back to your plan" onPress={onDone} />;
  return (
    <Grid cellWidth={60}>
      {PLAN_NAMES.map((name) => (
        <Button
          key={name}
          grow
          label={`Use plan ${name}`}
          onPress={async () => (await choose(name)) && onDone()}
        />
      ))}
    </Grid>
  );
}
