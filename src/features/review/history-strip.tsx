import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DecisionCell } from '@/components/controls/decision';
import { Text } from '@/components/display/text';
import { useTextScale } from '@/components/theme/text-scale';
import { useIsCompact } from '@/components/theme/widths';
import { clamp } from '@/domain/model/arithmetic';
import type { FocusArea } from '@/domain/model/entities';
import { STRIP_REVIEWS, type StripColumn } from '@/domain/review/history-strip';
import { stripText } from '@/domain/wording/review';

const BAR_HEIGHT = { min: 3, max: 22 };
const LABEL_WIDTH = 54;

const Row = ({ label, children }: { label: string; children: ReactNode }) => (
  <View className="flex-row flex-wrap items-center">
    <Text variant="small" tone="quiet" style={{ width: LABEL_WIDTH * useTextScale() }}>
      {label}
    </Text>
    <View className="grow basis-[190px] flex-row items-end gap-0.5">{children}</View>
  </View>
);

/** Time, impact and decision over an area's last reviews, ending in this one. */
export function HistoryStrip({ area, columns }: { area: FocusArea; columns: StripColumn[] }) {
  const mostMin = Math.max(1, ...columns.map((column) => column.loggedMin));
  const isCompact = useIsCompact();
  // A short history keeps its columns as narrow as a full one's.
  const spare = columns.length < STRIP_REVIEWS && <View style={{ flex: STRIP_REVIEWS - columns.length }} />;
  return (
    <View
      accessible
      role="img"
      aria-label={`History of ${area.name}. ${stripText(columns)}`}
      className={isCompact ? 'gap-2' : 'gap-0.5'}
    >
      <Row label="Time">
        <View className="flex-row items-end justify-around gap-0.5" style={{ flex: columns.length }}>
          {columns.map(({ week, loggedMin }) => (
            <View
              key={week.startDate}
              className={clsx('w-6 rounded-mark', loggedMin === 0 && 'opacity-25')}
              style={{
                backgroundColor: area.colour,
                height: clamp((BAR_HEIGHT.max * loggedMin) / mostMin, BAR_HEIGHT),
              }}
            />
          ))}
        </View>
        {spare}
      </Row>
      <Row label="Impact">
        {columns.map(({ week, impact }) => (
          <Text key={week.startDate} variant="caption" className="flex-1 text-center">
            {impact}
          </Text>
        ))}
        {spare}
      </Row>
      <Row label="Decided">
        {columns.map(({ week, decision }) => (
          <DecisionCell key={week.startDate} decision={decision}>
            <Text variant="small">{isCompact ? '?' : 'now'}</Text>
          </DecisionCell>
        ))}
        {spare}
      </Row>
    </View>
  );
}
