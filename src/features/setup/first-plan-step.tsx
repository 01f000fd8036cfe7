import { Button } from '@/components/controls/button';
import { successHaptic } from '@/components/controls/haptics';
import { RowCard } from '@/components/layout/card';
import { PageTitle } from '@/components/layout/page-title';
import { StepButtons } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { spanText } from '@/domain/format/days';
import { confirmFirstWeek, firstWeekSpan } from '@/domain/goal/setup';
import { budgetOf, totalPlanned } from '@/domain/week/totals';
import { useToday } from '@/state/store';

import { dispatch } from '../common/dispatch';
import { useRecords } from '../common/use-records';
import { BudgetLine, confirmTotal } from '../plan/budget';
import { OpenPlanEditor } from '../plan/open-plan-editor';
import { hasRefusedTyping } from '../plan/refused-typing';
import { AnalyticsRow } from '../settings/analytics-row';

export function FirstPlanStep({ onBack }: { onBack?: () => void }) {
  const records = useRecords();
  const today = useToday();
  const total = {
    totalMin: totalPlanned(records.open.allocations),
    budgetMin: budgetOf(records, records.open),
  };

  async function confirmPlan() {
    if (hasRefusedTyping()) return;
    if ((await confirmTotal(total)) && dispatch(confirmFirstWeek, undefined, 'finish_setup')) successHaptic();
  }

  return (
    <Screen
      footer={
        <>
          <BudgetLine {...total} />
          <StepButtons onBack={onBack}>
            <Button grow label="Confirm first week" onPress={confirmPlan} />
          </StepButtons>
        </>
      }
    >
      <PageTitle
        eyebrow="Setup · 3 of 3"
        title="Your first week"
        lead={`A first split for ${spanText(firstWeekSpan(records, today))}. Your reviews will move it toward what works.`}
      />
      <OpenPlanEditor records={records} />
      <RowCard>
        <AnalyticsRow />
      </RowCard>
    </Screen>
  );
}
