import { ListRow } from '@/components/controls/list-row';
import type { IconName } from '@/components/display/icon';
import { Notice } from '@/components/feedback/notice';
import { RowCard } from '@/components/layout/card';
import { RANGE_WEEKS } from '@/domain/history/timeline';
import type { Records } from '@/domain/model/records';
import { canCompare } from '@/domain/plan/comparison';
import { DAILY_AI_LIMIT } from '@/state/ai';

import type { Benefit } from './gate';

const BENEFITS: { id: Benefit; icon: IconName; label: string; detail: string }[] = [
  {
    id: 'draft',
    icon: 'zap',
    label: 'AI-drafted reviews',
    detail: `A suggested decision and action for each area, with reasons from your records. Up to ${DAILY_AI_LIMIT} drafts and summaries a day.`,
  },
  {
    id: 'compare',
    icon: 'columns',
    label: 'Compare two plans',
    detail: 'Two ways to spend the same hours, side by side with your notes and evidence.',
  },
  {
    id: 'trends',
    icon: 'bar-chart-2',
    label: 'Multi-week review',
    detail: 'Your outcome, time and decisions across 2 to 12 weeks.',
  },
];

/** Said before buying, where the feature asked for would open empty. */
function nothingToShow(records: Records, wanted?: string): string | undefined {
  if (wanted === 'trends' && records.closed.length < RANGE_WEEKS.min) {
    return `The multi-week review has nothing to show yet. It needs ${RANGE_WEEKS.min} past weeks, and you have ${records.closed.length || 'none'} so far.`;
  }
  if (wanted === 'compare' && !canCompare(records)) {
    return 'There is nothing to compare yet. Your plan needs at least two focus areas.';
  }
  return undefined;
}

export function Benefits({ records, wanted }: { records: Records; wanted?: string }) {
  const caveat = nothingToShow(records, wanted);
  const wantedFirst = [...BENEFITS].sort((a, b) => Number(b.id === wanted) - Number(a.id === wanted));
  return (
    <>
      {!!caveat && <Notice tone="warning" icon="info" message={caveat} />}
      <RowCard>
        {wantedFirst.map(({ id, ...benefit }) => (
          <ListRow key={id} {...benefit} />
        ))}
      </RowCard>
    </>
  );
}
