import { Button } from '@/components/button';
import { Card, RowCard } from '@/components/card';
import { totalPlanned } from '@/domain/allocation';
import { fitOpenPlan, planArea } from '@/domain/open-plan';
import { activeAreas, type Records } from '@/domain/records';
import { areaTime, budgetOf } from '@/domain/week-time';
import { timeText } from '@/domain/wording';

import { attempt } from '../common/attempt';
import { MinutesEditor } from './minutes-editor';
import { PlanBar } from './plan-bar';

export function OpenPlanEditor({ records }: { records: Records }) {
  const times = activeAreas(records).map((area) => areaTime(records.open, area));
  const budgetMin = budgetOf(records, records.open);
  const totalMin = totalPlanned(times);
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
          look="outline"
          size="small"
          icon="minimize-2"
          label="Fit to budget"
          onPress={() => attempt(fitOpenPlan, undefined)}
        />
      )}
    </>
  );
}
