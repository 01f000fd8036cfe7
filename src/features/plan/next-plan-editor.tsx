import { router } from 'expo-router';
import { useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Disclosure } from '@/components/controls/disclosure';
import { Text } from '@/components/display/text';
import { Prompt } from '@/components/feedback/prompt';
import { AfterPaint, CARDS_IN_VIEW } from '@/components/layout/after-paint';
import { Card, RowCard } from '@/components/layout/card';
import { Grid } from '@/components/layout/grid';
import { showMessage } from '@/components/overlays/messages';
import { MOTION_MS } from '@/components/theme/shape';
import { timeText } from '@/domain/format/durations';
import { hasRoom } from '@/domain/goal/areas';
import { AREA_LIMIT_MESSAGE } from '@/domain/model/limits';
import type { Records } from '@/domain/model/records';
import { fitNextPlan, resetNextPlan } from '@/domain/plan/edits';
import { nextBudget, nextPlan, previewRows, usualBudget } from '@/domain/plan/next-plan';
import { budgetOffer, offerFor, takeBudgetOffer } from '@/domain/plan/offers';
import { areaTime, totalPlanned, weekTime } from '@/domain/week/totals';
import { explainRow, offerText, sumText } from '@/domain/wording/plan';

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
  const before = rows.map(({ area }) => areaTime(records.open, area));
  const logged = weekTime(records, records.open).map(({ area, loggedMin }) => ({
    area,
    plannedMin: loggedMin,
  }));
  const wholeMin = Math.max(nextBudget(records), ...[before, logged, rows].map(totalPlanned));
  return (
    <Card isDense>
      <PlanBar label="Planned" rows={before} wholeMin={wholeMin} />
      <PlanBar label="Logged" rows={logged} wholeMin={wholeMin} />
      <PlanBar label="Next week" rows={hasMoved ? rows : before} wholeMin={wholeMin} />
    </Card>
  );
}

function PlanActions({ records }: { records: Records }) {
  const rows = nextPlan(records);
  const isOffBudget = totalPlanned(rows) !== nextBudget(records);
  const isEdited =
    rows.some((row) => row.source !== 'review') || usualBudget(records) !== records.goal.weeklyBudgetMin;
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

function BudgetOffer({ records }: { records: Records }) {
  const budgetMin = budgetOffer(records);
  if (!budgetMin) return null;
  return (
    <Prompt
      message={`You usually log about ${timeText(budgetMin)} of your ${timeText(usualBudget(records))}.`}
      label="Make it the budget"
      onPress={() => dispatch(takeBudgetOffer, undefined)}
    />
  );
}

const Sums = ({ records }: { records: Records }) =>
  previewRows(records).map(({ area, preview }) => (
    <View key={area.id} accessible>
      <Text variant="control">{area.name}</Text>
      <Text variant="detail">{sumText(preview)}</Text>
    </View>
  ));

export function NextPlanEditor() {
  const records = useRecords();
  // The row under the finger is painted first. The bars and buttons around it follow.
  const settled = useDeferredValue(records);
  return (
    <>
      <BeforeAndAfter records={settled} />
      <RowCard>
        {nextPlan(records).map((row, place) => {
          const offer = offerFor(records, row);
          const words = offer && offerText(offer);
          return (
            <AfterPaint key={row.areaId} when={place >= CARDS_IN_VIEW}>
              <NextPlanRow
                area={row.area}
                role={row.role}
                decision={row.preview.decision}
                plannedMin={row.plannedMin}
                budgetMin={nextBudget(records)}
                explanation={explainRow(records, row)}
                offerMessage={words?.message}
                offerLabel={words?.label}
              />
            </AfterPaint>
          );
        })}
      </RowCard>
      <AfterPaint>
        <BudgetOffer records={settled} />
        <PlanActions records={settled} />
        <View className="-mt-3 px-1">
          <Disclosure summary={<Text variant="detail">How the preview was worked out</Text>}>
            <Sums records={settled} />
          </Disclosure>
        </View>
      </AfterPaint>
    </>
  );
}
