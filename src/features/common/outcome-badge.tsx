import { Badge } from '@/components/display/badge';
import type { Goal } from '@/domain/model/entities';
import { trendOf } from '@/domain/week/outcome';

const TONES = { better: 'success', worse: 'warning', level: 'ink' } as const;

type Props = { goal: Goal; change?: number; label: string; isNeutral?: boolean };

/** The arrow follows the number. The colour follows whether that is good news, unless `isNeutral`. */
export function OutcomeBadge({ goal, change = 0, label, isNeutral }: Props) {
  const arrow = change > 0 ? 'arrow-up-right' : 'arrow-down-right';
  return (
    <Badge
      label={label}
      tone={TONES[isNeutral ? 'level' : trendOf(goal, change)]}
      icon={change === 0 ? 'activity' : arrow}
    />
  );
}
