import { Button } from '@/components/button';
import { BackButton, goBack } from '@/components/frames/leaving';
import { Screen } from '@/components/frames/screen';
import { PageTitle } from '@/components/page-title';
import { totalPlanned } from '@/domain/allocation';
import { budgetOf } from '@/domain/week-time';
import { spanText } from '@/domain/wording';
import { track } from '@/state/analytics';

import { useRecords } from '../common/use-records';
import { BudgetLine } from './budget';
import { OpenPlanEditor } from './open-plan-editor';

function finish() {
  track('edit_plan');
  goBack();
}

export function WeekPlanScreen() {
  const records = useRecords();
  return (
    <Screen
      header={<BackButton />}
      footer={
        <>
          <BudgetLine
            totalMin={totalPlanned(records.open.allocations)}
            budgetMin={budgetOf(records, records.open)}
          />
          <Button label="Done" onPress={finish} />
        </>
      }
    >
      <PageTitle
        eyebrow={spanText(records.open)}
        title="This week’s plan"
        lead="Move time between areas. Changes are saved as you make them."
      />
      <OpenPlanEditor records={records} />
    </Screen>
  );
}
