import { memo } from 'react';
import { View } from 'react-native';

import { PlanProgress } from '@/components/charts/bars';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { RowCard } from '@/components/layout/card';
import { useIsCompact } from '@/components/theme/widths';
import { lastAction } from '@/domain/history/actions';
import { testIn } from '@/domain/history/tests';
import { collapseSpaces } from '@/domain/input/plain-text';
import type { ReviewArea } from '@/domain/model/entities';
import { activeAreas, type Records, type WeekRecord } from '@/domain/model/records';
import { areaTime, loggedIn, type AreaTime } from '@/domain/week/totals';
import { testCountText } from '@/domain/wording/review';

import { ActionCheckbox } from '../common/action-checkbox';
import { QuickLogRow } from './quick-log-row';

type Props = AreaTime & { action?: ReviewArea; testCount?: string; criterion?: string };

const AreaRow = memo(function AreaRow({ action, testCount, criterion, ...time }: Props) {
  const { area, plannedMin, loggedMin } = time;
  const isStopped = area.status === 'stopped';
  const status = (isStopped || plannedMin === 0) && (
    <Badge label={isStopped && loggedMin === 0 ? 'Stopped' : 'Unplanned'} />
  );
  const hasTime = plannedMin + loggedMin > 0 || !isStopped;
  const mostLines = useIsCompact() ? 4 : 2;
  return (
    <QuickLogRow {...time} badge={status}>
      {hasTime && (
        <PlanProgress label={area.name} loggedMin={loggedMin} plannedMin={plannedMin} colour={area.colour} />
      )}
      {action && (
        // Its target reaches over the bar, which takes no taps, so that the row stays short.
        <View className="-mb-1.5 -mt-2.5">
          <ActionCheckbox verdict={action} numberOfLines={mostLines} />
        </View>
      )}
      {!!testCount && (
        <Text variant="detail" numberOfLines={mostLines}>
          <Text variant="caption" tone="test">
            {testCount}
          </Text>
          {!action && !!criterion && ` · ${collapseSpaces(criterion)}`}
        </Text>
      )}
    </QuickLogRow>
  );
});

/** The active areas, and after them any stopped one that has time this week or something to wind up. */
export function AreaRows({ records, week }: { records: Records; week: WeekRecord }) {
  const stopped = records.areas.filter(
    (area) => area.status === 'stopped' && (loggedIn(week, area) > 0 || lastAction(records, area)),
  );
  return (
    <RowCard>
      {[...activeAreas(records), ...stopped].map((area) => {
        const test = testIn(records, week, area.id);
        return (
          <AreaRow
            key={area.id}
            {...areaTime(week, area)}
            action={lastAction(records, area)}
            testCount={test && testCountText(test)}
            criterion={test?.criterion}
          />
        );
      })}
    </RowCard>
  );
}
