import { router } from 'expo-router';
import { useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Card, RowCard } from '@/components/layout/card';
import { Grid } from '@/components/layout/grid';
import { showMessage } from '@/components/overlays/messages';
import { MOTION_MS } from '@/components/theme/shape';
import { hasRoom } from '@/domain/goal/areas';
import { AREA_LIMIT_MESSAGE } from '@/domain/input/forms';
import type { Records } from '@/domain/model/records';
import { remedyFor } from '@/domain/plan/explanation';
import { fitNextPlan, nextPlan, resetNextPlan } from '@/domain/plan/next-plan';
import { totalPlanned } from '@/domain/week/totals';
import { explainRow } from '@/domain/wording/plan';

import { dispatch } from '../common/dispatch';
import { useRecords } from '../common/use-records';
import { NextPlanRow } from './next-plan-row';
import { PlanBar } from './plan-bar';

export const addForNextWeek = (): void =>
  router.navigate({ pathname: '/area', params: { starting: 'nextWeek' } });

/** Next week's bar begins as this week's, so that the freed time is seen to move. */
function BeforeAndAfter({ records }: { records: Records }) {
  const [hasMoved, setMoved] = useState(false);
  useEffect(() => {
    const moving = setTimeout(() => setMoved(true), MOTION_MS.step);
    return () => clearTimeout(moving);
  }, []);

  const rows = nextPlan(records);
  const before = rows.map(({ area, preview }) => ({ area, plannedMin: preview.previousMin }));
  const wholeMin = Math.max(records.goal.weeklyBudgetMin, totalPlanned(before), totalPlanned(rows));
  return (
    <Card>
      <PlanBar label="This week" rows={before} wholeMin={wholeMin} />
      <PlanBar label="Next week" rows={hasMoved ? rows : before} wholeMin={wholeMin} />
    </Card>
  );
}

function PlanActions({ records }: { records: Records }) {
  const rows = nextPlan(records);
  const isOffBudget = totalPlanned(rows) !== records.goal.weeklyBudgetMin;
  const isEdited = rows.some((row) => row.source !== 'review');
  const canAdd = hasRoom(records, 'nextWeek');
  return (
    <>
      {isEdited && (
        <Grid cellWidth={140}>
          {isOffBudget && (
            <Button
              grow
              variant="outline"
              size="small"
              icon="minimize-2"
              label="Fit to budget"
              onPress={() => dispatch(fitNextPlan, undefined)}
            />
          )}
          <Button
            grow
            variant="outline"
            size="small"
            icon="rotate-ccw"
            label="Reset to preview"
            onPress={() => dispatch(resetNextPlan, undefined)}
          />
        </Grid>
      )}
      <View className="items-start px-1">
        <Button
          variant="link"
          size="compact"
          icon="plus"
          label="Add or bring back an area"
          onPress={canAdd ? addForNextWeek : () => showMessage(AREA_LIMIT_MESSAGE)}
        />
      </View>
    </>
  );
}

export function NextPlanEditor() {
  const records = useRecords();
  // The row under the finger is painted first. The bars and buttons around it follow.
  const settled = useDeferredValue(records);
  return (
    <>
      <BeforeAndAfter records={settled} />
      <RowCard>
        {nextPlan(records).map((row) => (
          <NextPlanRow
            key={row.areaId}
            area={row.area}
            decision={row.preview.decision}
            plannedMin={row.plannedMin}
            budgetMin={records.goal.weeklyBudgetMin}
            explanation={explainRow(records, row)}
            isJoining={row.isJoining}
            remedy={remedyFor(records, row)}
          />
        ))}
      </RowCard>
      <PlanActions records={settled} />
    </>
  );
}
