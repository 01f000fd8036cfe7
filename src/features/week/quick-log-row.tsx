import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Pressable } from '@/components/controls/pressable';
import { AreaName, LoggedOfPlanned } from '@/components/display/area-name';
import { Badge } from '@/components/display/badge';
import { Grid } from '@/components/layout/grid';
import { useTextScale } from '@/components/theme/text-scale';
import { useIsCompact } from '@/components/theme/widths';
import { spokenTime, timeText } from '@/domain/format/durations';
import type { Day } from '@/domain/model/calendar';
import type { FocusArea } from '@/domain/model/entities';
import type { AreaTime } from '@/domain/week/totals';

import { quickLog, undoQuickLog, useUndoableLog } from './quick-log';

const QUICK_MINUTES = [15, 30, 60];

const QuickChips = ({ area, day }: { area: FocusArea; day?: Day }) => (
  <Grid cellWidth={62}>
    {QUICK_MINUTES.map((minutes) => (
      <Button
        key={minutes}
        grow
        variant="chip"
        size="compact"
        label={`+${minutes}`}
        aria-label={`+${minutes} minutes on ${area.name}`}
        onPress={() => quickLog(area, minutes, day)}
      />
    ))}
    <Button
      grow
      variant="chip"
      size="compact"
      label="Custom"
      aria-label={`Custom time on ${area.name}`}
      onPress={() => router.navigate({ pathname: '/log', params: { areaId: area.id, day } })}
    />
  </Grid>
);

/** It floats beside the total, so that no chip moves when it comes and goes. In large text it covers the name whole. */
function Undo({ areaId, day, right }: { areaId: string; day?: Day; right: number }) {
  const log = useUndoableLog(areaId);
  const isCompact = useIsCompact();
  if (!log || (day && log.date !== day)) return null;
  return (
    <View
      className={clsx('absolute', isCompact ? 'left-0 top-2.5 bg-card' : '-top-0.5')}
      style={{ right: isCompact ? 0 : right }}
    >
      <Pressable
        aria-label={`Undo ${spokenTime(log.minutes)}`}
        onPress={() => undoQuickLog(log)}
        className="items-end justify-center"
      >
        <View className="bg-card pl-2">
          <Badge tone="clay" label={`Undo +${log.minutes}`} />
        </View>
      </Pressable>
    </View>
  );
}

type Props = AreaTime & {
  /** The day that the chips log on, if not today. */
  day?: Day;
  badge?: ReactNode;
  children?: ReactNode;
};

/** An area's name and time, with chips that log more in one tap. */
export function QuickLogRow({ area, day, badge, children, ...time }: Props) {
  // Room for the longest total, so that a tap never rewraps the name and moves the chips.
  const planWidth = time.plannedMin > 0 ? 6.5 * ` of ${timeText(time.plannedMin)}`.length : 0;
  const totalWidth = Math.min((60 + planWidth) * useTextScale(), 240);
  return (
    <View role="group" aria-label={area.name} className="gap-1.5 pb-3 pt-2.5">
      <AreaName area={area}>
        {badge && <View className="-my-1">{badge}</View>}
        <LoggedOfPlanned {...time} minWidth={totalWidth} />
      </AreaName>
      {children}
      {area.status === 'active' && <QuickChips area={area} day={day} />}
      <Undo areaId={area.id} day={day} right={totalWidth + 4} />
    </View>
  );
}
