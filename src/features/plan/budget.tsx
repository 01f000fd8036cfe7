import { View } from 'react-native';

import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { confirm } from '@/components/overlays/questions';
import { timeText } from '@/domain/format/durations';
import { budgetGapText } from '@/domain/wording/plan';

type Total = { totalMin: number; budgetMin: number };

export function BudgetLine({ totalMin, budgetMin }: Total) {
  const gap = budgetGapText(totalMin, budgetMin);
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-between gap-x-2 px-1"
    >
      <Text variant="detail">
        <Text variant="heading">{timeText(totalMin)}</Text>
        {` of ${timeText(budgetMin)} budget`}
      </Text>
      <Badge
        label={gap ?? 'On budget'}
        tone={gap ? 'warning' : 'success'}
        icon={gap ? 'alert-triangle' : 'check'}
      />
    </View>
  );
}

/** A total off the budget is allowed, after a warning that gives the difference. */
export async function confirmTotal({ totalMin, budgetMin }: Total): Promise<boolean> {
  const gap = budgetGapText(totalMin, budgetMin);
  if (!gap) return true;
  const message = `This plan comes to ${timeText(totalMin)}, and your budget is ${timeText(budgetMin)}.`;
  return confirm({ title: gap, message, dismiss: 'Keep editing' }, { label: 'Confirm anyway' });
}
