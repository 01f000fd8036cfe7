import { RowCard } from '@/components/card';
import { StepButtons } from '@/components/frames/leaving';
import { Screen } from '@/components/frames/screen';
import { feelSuccess } from '@/components/haptics';
import { PageTitle } from '@/components/page-title';
import { totalPlanned } from '@/domain/allocation';
import { confirmFirstWeek, firstWeekSpan } from '@/domain/setup';
import { budgetOf } from '@/domain/week-time';
import { spanText } from '@/domain/wording';
import { useToday } from '@/state/store';

import { attempt } from '../common/attempt';
import { useRecords } from '../common/use-records';
import { acceptsTotal, BudgetLine } from '../plan/budget';
import { ConfirmButton } from '../plan/confirm-button';
import { OpenPlanEditor } from '../plan/open-plan-editor';
import { AnalyticsRow } from '../settings/analytics-row';

export function FirstPlanStep({ onBack }: { onBack?: () => void }) {
  const records = useRecords();
  const today = useToday();
  const total = {
    totalMin: totalPlanned(records.open.allocations),
    budgetMin: budgetOf(records, records.open),
  };

  async function confirm() {
    if ((await acceptsTotal(total)) && attempt(confirmFirstWeek, undefined, 'finish_setup')) feelSuccess();
  }

  return (
    <Screen
      footer={
        <>
          <BudgetLine {...total} />
          <StepButtons onBack={onBack}>
            <ConfirmButton label="Confirm first week" onPress={confirm} />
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
