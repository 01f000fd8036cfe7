import { Button, IconButton } from '@/components/controls/button';
import { PageTitle } from '@/components/layout/page-title';
import { useHardwareBack } from '@/components/screens/hardware-back';
import { goBack } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { spanText } from '@/domain/format/days';
import { openPlan } from '@/domain/plan/open-plan';
import { track } from '@/state/analytics';
import { useToday } from '@/state/store';

import { useRecords } from '../common/use-records';
import { BudgetLine, confirmTotal } from './budget';
import { OpenPlanEditor } from './open-plan-editor';
import { hasRefusedTyping } from './refused-typing';

export function WeekPlanScreen() {
  const records = useRecords();
  const { week, totalMin, budgetMin } = openPlan(records, useToday());

  async function finish() {
    if (hasRefusedTyping() || !(await confirmTotal({ totalMin, budgetMin }))) return;
    track('edit_plan');
    goBack();
  }
  useHardwareBack(finish);

  return (
    <Screen
      header={<IconButton icon="chevron-left" label="Back" onPress={finish} />}
      footer={
        <>
          <BudgetLine totalMin={totalMin} budgetMin={budgetMin} />
          <Button label="Done" onPress={finish} />
        </>
      }
    >
      <PageTitle
        eyebrow={spanText(week)}
        title="This week’s plan"
        lead="Move time between areas. Changes are saved as you make them."
      />
      <OpenPlanEditor records={records} />
    </Screen>
  );
}
