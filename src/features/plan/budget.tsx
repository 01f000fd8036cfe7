import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { confirm } from '@/components/overlays/questions';
import { timeText } from '@/domain/format/durations';
import { budgetGapText } from '@/domain/wording/plan';

type Total = { totalMin: number; budgetMin: number };

/** The running total. On budget, `children` take the place of the badge. */
export function BudgetLine({ totalMin, budgetMin, children }: Total & { children?: ReactNode }) {
  const gap = budgetGapText(totalMin, budgetMin);
  return (
    <View className="-my-1 min-h-11 flex-row flex-wrap items-center justify-between gap-x-2 px-1">
      <View
        accessible
        role="status"
        aria-live="polite"
        className="shrink grow flex-row flex-wrap items-center justify-between gap-x-2"
      >
        <Text variant="detail">
          <Text variant="heading">{timeText(totalMin)}</Text>
          {` of ${timeText(budgetMin)}`}
        </Text>
        {!!gap && <Badge label={gap} tone="warning" icon="alert-triangle" />}
        {!gap && !children && <Badge label="On budget" icon="check" />}
      </View>
      {!gap && children}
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
