import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/controls/button';
import { DecisionBadge } from '@/components/controls/decision';
import { Badge } from '@/components/display/badge';
import { Figures, NO_FIGURE, timeFigure, type Figure } from '@/components/display/stats';
import { Words } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { PageTitle } from '@/components/layout/page-title';
import { RailStop } from '@/components/layout/timeline-item';
import { BackButton } from '@/components/screens/leaving';
import { ListScreen } from '@/components/screens/screen';
import { usePalette } from '@/components/theme/use-palette';
import { spanText } from '@/domain/format/days';
import { counted, numberText } from '@/domain/format/numbers';
import { reactivateArea } from '@/domain/goal/areas';
import { areaSummary, areaWeek, weeksOfArea } from '@/domain/history/playbook';
import type { FocusArea } from '@/domain/model/entities';
import { findArea, type Records, type WeekRecord } from '@/domain/model/records';
import { useToday } from '@/state/store';

import { attempt } from '../common/dispatch';
import { useRecords } from '../common/use-records';
import { offerTime } from '../goal/offer-time';
import { VerdictLines } from './verdict-lines';

function figuresOf(records: Records, area: FocusArea): Figure[] {
  const { totalMin, weekCount, meanImpact, heldCount, judgedCount } = areaSummary(records, area);
  return [
    timeFigure(totalMin, `in ${counted(weekCount, 'week')}`),
    meanImpact
      ? { value: numberText(Number(meanImpact.toFixed(1))), label: 'mean impact' }
      : { ...NO_FIGURE, label: 'not rated yet' },
    judgedCount > 0
      ? { value: `${heldCount} of ${judgedCount}`, label: 'guess held' }
      : { ...NO_FIGURE, label: 'guess untested' },
  ];
}

function WeekStop({ week, area }: { week: WeekRecord; area: FocusArea }) {
  const today = useToday();
  const lived = areaWeek(week, area);
  const decision = lived.verdict?.decision;
  return (
    <RailStop colour={usePalette()[decision ?? 'quiet']}>
      <Card role="group" aria-label={spanText(week, today)}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Words kind="heading" className="shrink">
            {spanText(week, today)}
          </Words>
          {decision ? (
            <DecisionBadge decision={decision} />
          ) : (
            <Badge label={week.state === 'closed' ? 'Not reviewed' : 'This week'} />
          )}
        </View>
        <VerdictLines {...lived} />
      </Card>
    </RailStop>
  );
}

export function AreaScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const records = useRecords();
  const area = findArea(records, id);
  if (!area) return <Redirect href="/playbook" />;

  const reactivate = () =>
    attempt(reactivateArea, { areaId: id, starting: 'now' }, 'edit_area') && offerTime(area.name);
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
      renderItem={({ item }) => <WeekStop week={item} area={area} />}
    >
      <PageTitle
        eyebrow={`Playbook · ${area.status}`}
        title={area.name}
        lead={area.hypothesis && `My guess: ${area.hypothesis}`}
      />
      <Card>
        <Figures figures={figuresOf(records, area)} />
      </Card>
      {area.status === 'stopped' && (
        <Button look="wash" size="small" icon="rotate-ccw" label="Reactivate" onPress={reactivate} />
      )}
    </ListScreen>
  );
}
