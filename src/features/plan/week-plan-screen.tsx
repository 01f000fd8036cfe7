import { Button } from '@/components/controls/button';
import { PageTitle } from '@/components/layout/page-title';
import { BackButton, goBack } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { spanText } from '@/domain/format/days';
import { budgetOf, totalPlanned } from '@/domain/week/totals';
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
