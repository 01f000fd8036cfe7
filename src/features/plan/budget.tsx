import { View } from 'react-native';

import { Badge } from '@/components/display/badge';
import { Words } from '@/components/display/text';
import { agreesTo } from '@/components/overlays/questions';
import { timeText } from '@/domain/format/durations';
import { budgetGapText } from '@/domain/plan/explanation';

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
      <Words kind="detail">
        <Words kind="heading">{timeText(totalMin)}</Words>
        {` of ${timeText(budgetMin)} budget`}
      </Words>
      <Badge
        label={gap ?? 'On budget'}
        tone={gap ? 'test' : 'grow'}
        icon={gap ? 'alert-triangle' : 'check'}
      />
    </View>
  );
}

/** A total off the budget is allowed, after a warning that gives the difference. */
export async function acceptsTotal({ totalMin, budgetMin }: Total): Promise<boolean> {
  const gap = budgetGapText(totalMin, budgetMin);
  if (!gap) return true;
  const message = `This plan comes to ${timeText(totalMin)}, and your budget is ${timeText(budgetMin)}.`;
  return agreesTo({ title: gap, message, dismiss: 'Keep editing' }, { label: 'Confirm anyway' });
}
