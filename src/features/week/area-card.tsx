import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { PlanProgress } from '@/components/charts/bars';
import { Button } from '@/components/controls/button';
import { Pressable } from '@/components/controls/pressable';
import { AreaName } from '@/components/display/area-name';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { Grid } from '@/components/layout/grid';
import { useTextScale } from '@/components/theme/text-scale';
import { useIsCompact } from '@/components/theme/widths';
import { spokenTime, timeText } from '@/domain/format/durations';
import { collapseSpaces } from '@/domain/input/plain-text';
import type { FocusArea, ReviewArea } from '@/domain/model/entities';
import type { AreaTime } from '@/domain/week/totals';
import { againstPlanText } from '@/domain/wording/week';

import { quickLog, undoQuickLog, useUndoableLog } from './quick-log';

const QUICK_MINUTES = [15, 30, 60];
// Room for the longest total, so that a tap never rewraps the name and moves the chips.
const totalWidth = (ofPlan: string) => 60 + 6.5 * ofPlan.length;

const QuickChips = ({ area }: { area: FocusArea }) => (
  <Grid cellWidth={62}>
    {QUICK_MINUTES.map((minutes) => (
      <Button
        key={minutes}
        grow
        variant="chip"
        size="compact"
        label={`+${minutes}`}
        aria-label={`+${minutes} minutes on ${area.name}`}
        onPress={() => quickLog(area, minutes)}
      />
    ))}
    <Button
      grow
      variant="chip"
      size="compact"
      label="Custom"
      aria-label={`Custom time on ${area.name}`}
      onPress={() => router.navigate({ pathname: '/log', params: { areaId: area.id } })}
    />
  </Grid>
);

/** It lies over the bar's corner, where it covers no chip and moves nothing. */
function Undo({ areaId }: { areaId: string }) {
  const log = useUndoableLog(areaId);
  // Large text leaves no room beside the status, so it covers that whole.
  const isCompact = useIsCompact();
  if (!log) return null;
  return (
    <View className={clsx('absolute bottom-0 right-0', isCompact && 'left-0')}>
      <Pressable
        aria-label={`Undo ${spokenTime(log.minutes)}`}
        onPress={() => undoQuickLog(log)}
        className="justify-end"
      >
        <Text variant="control" tone="clay" className="bg-card pl-3 text-right">
          {`Undo +${log.minutes}`}
        </Text>
      </Pressable>
    </View>
  );
}

export const AreaCard = memo(function AreaCard({ verdict, ...time }: AreaTime & { verdict?: ReviewArea }) {
  const { area, plannedMin, loggedMin, lateMin } = time;
  const isActive = area.status === 'active';
  // An action for stopping means nothing to an area that has been brought back.
  const action = verdict && verdict.decision !== 'stop' && collapseSpaces(verdict.action);
  const ofPlan = plannedMin > 0 ? ` of ${timeText(plannedMin)}` : '';
  const status = lateMin > 0 ? `+${timeText(lateMin)} since the week ended` : againstPlanText(time, 'left');
  return (
    <Card role="group" aria-label={area.name}>
      <View className="gap-2">
        <AreaName area={area}>
          <View aria-hidden style={{ minWidth: Math.min(totalWidth(ofPlan) * useTextScale(), 240) }}>
            <Text variant="detail" className="text-right">
              <Text variant="amount">{timeText(loggedMin)}</Text>
              {ofPlan}
            </Text>
          </View>
        </AreaName>
        <PlanProgress label={area.name} loggedMin={loggedMin} plannedMin={plannedMin} colour={area.colour} />
        <Text variant="detail">{isActive ? status : `Stopped · ${status}`}</Text>
        <Undo areaId={area.id} />
      </View>
      {isActive && !!action && (
        <IconText icon="arrow-right" tone="ink">
          {action}
        </IconText>
      )}
      {isActive && <QuickChips area={area} />}
    </Card>
  );
});
