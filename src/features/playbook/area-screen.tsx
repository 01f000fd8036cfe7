import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/controls/button';
import { DecisionBadge } from '@/components/controls/decision';
import { Badge } from '@/components/display/badge';
import { NO_STAT, Stats, timeStat, type Stat } from '@/components/display/stats';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { PageTitle } from '@/components/layout/page-title';
import { TimelineItem } from '@/components/layout/timeline-item';
import { BackButton } from '@/components/screens/leaving';
import { ListScreen } from '@/components/screens/screen';
import { usePalette } from '@/components/theme/use-palette';
import { spanText } from '@/domain/format/days';
import { countText, numberText } from '@/domain/format/numbers';
import { reactivateArea } from '@/domain/goal/areas';
import { areaSummary, areaWeek, weeksOfArea, type AreaSummary } from '@/domain/history/playbook';
import type { FocusArea } from '@/domain/model/entities';
import { findArea, type WeekRecord } from '@/domain/model/records';
import { useToday } from '@/state/store';

import { dispatch } from '../common/dispatch';
import { useRecords } from '../common/use-records';
import { offerTime } from '../goal/offer-time';
import { VerdictLines } from './verdict-lines';

function statsOf({ totalMin, weekCount, meanImpact, heldCount, judgedCount }: AreaSummary): Stat[] {
  return [
    timeStat(totalMin, weekCount > 0 ? `in ${countText(weekCount, 'week')}` : 'so far'),
    meanImpact
      ? { value: numberText(meanImpact), label: 'mean impact' }
      : { ...NO_STAT, label: 'not rated yet' },
    judgedCount > 0
      ? { value: `${heldCount} of ${judgedCount}`, label: 'guess held' }
      : { ...NO_STAT, label: 'guess untested' },
  ];
}

function WeekItem({ week, area }: { week: WeekRecord; area: FocusArea }) {
  const today = useToday();
  const lived = areaWeek(week, area);
  const decision = lived.verdict?.decision;
  return (
    <TimelineItem colour={usePalette()[decision ?? 'quiet']}>
      <Card role="group" aria-label={spanText(week, today)}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="heading" className="shrink">
            {spanText(week, today)}
          </Text>
          {decision ? (
            <DecisionBadge decision={decision} />
          ) : (
            <Badge label={week.state === 'closed' ? 'Not reviewed' : 'This week'} />
          )}
        </View>
        <VerdictLines {...lived} />
      </Card>
    </TimelineItem>
  );
}

export function AreaScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const records = useRecords();
  const today = useToday();
  const area = findArea(records, id);
  if (!area) return <Redirect href="/playbook" />;

  const summary = areaSummary(records, area, today);
  const reactivate = () =>
    dispatch(reactivateArea, { areaId: id, starting: 'now' }, 'edit_area') && offerTime(area.name);
  return (
    <ListScreen
      isUnderTabBar
      header={
        <>
          <BackButton />
          <IconButton
            icon="edit-2"
            label="Edit this area"
            onPress={() => router.navigate({ pathname: '/area', params: { id } })}
          />
        </>
      }
      data={weeksOfArea(records, area)}
      keyExtractor={(week) => week.id}
      initialNumToRender={4}
      renderItem={({ item }) => <WeekItem week={item} area={area} />}
    >
      <PageTitle
        eyebrow={`Playbook · ${area.status}`}
        title={area.name}
        lead={area.hypothesis && `My guess: ${area.hypothesis}`}
      />
      <Card>
        <Stats stats={statsOf(summary)} />
      </Card>
      {area.status === 'stopped' && (
        <Button variant="tonal" size="small" icon="rotate-ccw" label="Reactivate" onPress={reactivate} />
      )}
    </ListScreen>
  );
}
