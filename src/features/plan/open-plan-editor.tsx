import { Button } from '@/components/controls/button';
import { Card, RowCard } from '@/components/layout/card';
import { timeText } from '@/domain/format/durations';
import type { Records } from '@/domain/model/records';
import { fitOpenPlan, openPlan, planArea } from '@/domain/plan/open-plan';
import { useToday } from '@/state/store';

import { dispatch } from '../common/dispatch';
import { MinutesEditor } from './minutes-editor';
import { PlanBar } from './plan-bar';

export function OpenPlanEditor({ records }: { records: Records }) {
  const { times, totalMin, budgetMin } = openPlan(records, useToday());
  return (
    <>
      <Card>
        <PlanBar label="This week" rows={times} wholeMin={Math.max(budgetMin, totalMin)} />
      </Card>
      <RowCard>
        {times.map(({ area, plannedMin, loggedMin }) => (
          <MinutesEditor
            key={area.id}
            area={area}
            plannedMin={plannedMin}
            budgetMin={budgetMin}
            plan={planArea}
            explanation={loggedMin > 0 ? `${timeText(loggedMin)} logged so far` : area.hypothesis}
          />
        ))}
      </RowCard>
      {totalMin !== budgetMin && (
        <Button
          variant="outline"
          size="small"
          icon="minimize-2"
          label="Fit to budget"
          onPress={() => dispatch(fitOpenPlan, undefined)}
        />
      )}
    </>
  );
}
