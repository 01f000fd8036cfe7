import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { IconText } from '@/components/display/icon-text';
import { EmptyState } from '@/components/feedback/empty-state';
import { Card } from '@/components/layout/card';
import { Grid } from '@/components/layout/grid';
import { confirm } from '@/components/overlays/questions';
import { timeText } from '@/domain/format/durations';
import { evidenceFor } from '@/domain/history/evidence';
import type { PlanName } from '@/domain/model/entities';
import { rowFor } from '@/domain/model/records';
import {
  canCompare,
  choosePlan,
  comparedPlans,
  hasUncomparedEdits,
  restartComparison,
} from '@/domain/plan/comparison';
import { continuing, previewRows } from '@/domain/plan/next-plan';
import { answerFor } from '@/domain/review/answers';
import { progressOf } from '@/domain/review/progress';
import { notesIn } from '@/domain/week/totals';
import { DISCLAIMER, evidenceSentence } from '@/domain/wording/evidence';
import { useApp } from '@/state/store';

import { dispatch } from '../common/dispatch';
import { useFromRecords, useRecords } from '../common/use-records';
import { addForNextWeek } from '../plan/next-plan-editor';
import { PlanBar } from '../plan/plan-bar';
import { ComparedArea } from './compared-area';

const PLAN_NAMES = ['A', 'B'] as const;

export function PlanCompare() {
  const records = useRecords();
  if (!canCompare(records)) {
    return (
      <EmptyState
        icon="columns"
        message="Comparing takes two areas to move time between."
        action="Add or bring back an area"
        onPress={addForNextWeek}
      />
    );
  }

  const { goal, open } = records;
  const plans = comparedPlans(records);
  const evidence = evidenceFor(records);
  const rows = continuing(previewRows(records)).map(({ area, preview }) => ({
    area,
    decision: preview.decision,
    A: rowFor(plans.A, area.id)?.plannedMin ?? 0,
    B: rowFor(plans.B, area.id)?.plannedMin ?? 0,
  }));
  const canRestart = plans.chosen ? rows.some(({ A, B }) => A !== B) : !!progressOf(records).comparison;

  return (
    <>
      <Card>
        {PLAN_NAMES.map((name) => (
          <PlanBar
            key={name}
            label={`Plan ${name}`}
            rows={rows.map((row) => ({ area: row.area, plannedMin: row[name] }))}
            wholeMin={goal.weeklyBudgetMin}
          />
        ))}
        <IconText icon="lock">{`Both stay at ${timeText(goal.weeklyBudgetMin)}. More for one area comes from the others.`}</IconText>
        {plans.chosen && (
          <IconText
            icon="check-circle"
            tone="clay"
          >{`Plan ${plans.chosen} is in use, so changing it changes your plan.`}</IconText>
        )}
      </Card>
      {rows.map((row) => {
        const found = evidence.find(({ area }) => area.id === row.area.id);
        const notes = notesIn(open).filter((note) => note.areaId === row.area.id);
        return (
          <ComparedArea
            key={row.area.id}
            {...row}
            budgetMin={goal.weeklyBudgetMin}
            action={answerFor(records, row.area.id)?.action}
            evidence={found ? `This week: ${evidenceSentence(goal, found)}` : 'No records this week.'}
            notes={notes.map((note) => note.text).join('\n')}
          />
        );
      })}
      <View className="items-start gap-1 px-1">
        <IconText icon="info">{`Neither plan predicts a result. ${DISCLAIMER}`}</IconText>
        {canRestart && (
          <Button
            variant="link"
            size="compact"
            icon="rotate-ccw"
            label="Start again from your plan"
            onPress={() => dispatch(restartComparison, undefined)}
          />
        )}
      </View>
    </>
  );
}

async function choose(name: PlanName): Promise<boolean> {
  const { records } = useApp.getState();
  const question = {
    title: 'Replace your own edits?',
    message: `Your plan has hours that are in neither A nor B. Plan ${name} will take their place.`,
    dismiss: 'Keep my edits',
  };
  if (records && hasUncomparedEdits(records) && !(await confirm(question, { label: 'Replace them' })))
    return false;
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
