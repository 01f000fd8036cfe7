import { router } from 'expo-router';
import { View } from 'react-native';

import { PlannedActualChart } from '@/components/charts/lazy-charts';
import { Button } from '@/components/controls/button';
import { AreaName } from '@/components/display/area-name';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { RowCard } from '@/components/layout/card';
import { timeText } from '@/domain/format/durations';
import type { Records } from '@/domain/model/records';
import { totalLogged, totalPlanned, weekTime } from '@/domain/week/totals';
import { againstPlanText, partWeekNote } from '@/domain/wording/week';

export function TimeStep({ records }: { records: Records }) {
  const { open } = records;
  const times = weekTime(records, open);
  const scaleMin = Math.max(1, ...times.flatMap(({ plannedMin, loggedMin }) => [plannedMin, loggedMin]));
  const note = partWeekNote(records, open);

  return (
    <>
      <Text variant="detail" className="px-1">
        <Text variant="amount">{timeText(totalLogged(open))}</Text>
        {` logged of ${timeText(totalPlanned(times))} planned`}
      </Text>
      {!!note && <Notice icon="calendar" message={note} />}
      <RowCard>
        {times.map((time) => (
          <View key={time.area.id} role="group" aria-label={time.area.name} className="gap-2 py-4">
            <AreaName area={time.area}>
              <Badge label={againstPlanText(time, 'under')} />
            </AreaName>
            <PlannedActualChart
              plannedMin={time.plannedMin}
              loggedMin={time.loggedMin}
              scaleMin={scaleMin}
              colour={time.area.colour}
            />
          </View>
        ))}
      </RowCard>
      <Button
        variant="outline"
        size="small"
        icon="calendar"
        label="Fill in the week"
        onPress={() => router.navigate({ pathname: '/fill-in', params: { within: 'review' } })}
      />
    </>
  );
}
