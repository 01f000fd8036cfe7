import { Badge } from '@/components/display/badge';
import type { Goal } from '@/domain/model/entities';
import { trendOf } from '@/domain/week/outcome';

const TONES = { better: 'success', worse: 'warning', level: 'ink' } as const;

/** The arrow follows the number; the colour follows whether that is good news. */
export function OutcomeBadge({ goal, change = 0, label }: { goal: Goal; change?: number; label: string }) {
  const arrow = change > 0 ? 'arrow-up-right' : 'arrow-down-right';
  return <Badge label={label} tone={TONES[trendOf(goal, change)]} icon={change === 0 ? 'activity' : arrow} />;
}
