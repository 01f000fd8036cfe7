import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/controls/button';
import { DecisionBadge } from '@/components/controls/decision';
import { Badge } from '@/components/display/badge';
import { IconText } from '@/components/display/icon-text';
import { NO_STAT, Stats, timeStat, type Stat } from '@/components/display/stats';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { PageTitle } from '@/components/layout/page-title';
import { TimelineItem } from '@/components/layout/timeline-item';
import { confirm } from '@/components/overlays/questions';
import { BackButton } from '@/components/screens/leaving';
import { ListScreen } from '@/components/screens/screen';
import { usePalette } from '@/components/theme/use-palette';
import { spanText } from '@/domain/format/days';
import { countText, numberText } from '@/domain/format/numbers';
import { isolateRtl } from '@/domain/format/text';
import { reactivateArea } from '@/domain/goal/areas';
import { canRemoveArea, removeArea } from '@/domain/goal/remove-area';
import { areaSummary, areaWeek, standingOf, weeksOfArea, type AreaSummary } from '@/domain/history/playbook';
import type { FocusArea, Goal } from '@/domain/model/entities';
import { findArea, type WeekRecord } from '@/domain/model/records';
import { delayText } from '@/domain/wording/evidence';
import { lessonsOf, STANDING_WORDS } from '@/domain/wording/playbook';
import { useToday } from '@/state/store';

import { dispatch } from '../common/dispatch';
import { useRecords } from '../common/use-records';
import { offerTime } from '../goal/offer-time';
import { LessonLines } from './lesson-lines';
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

function WeekItem({ goal, week, area }: { goal: Goal; week: WeekRecord; area: FocusArea }) {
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
            <Badge label={STANDING_WORDS[standingOf(goal, week, today)]} />
          )}
        </View>
        <VerdictLines {...lived} />
      </Card>
    </TimelineItem>
  );
}

async function offerRemoval({ id, name }: FocusArea) {
  const question = {
    title: `Remove ${isolateRtl(name)}?`,
    message: 'It has no records or reviews. Any time planned for it becomes unplanned.',
  };
  if (!(await confirm(question, { label: 'Remove area', variant: 'danger' }))) return;
  router.dismissTo('/playbook');
  dispatch(removeArea, id, 'edit_area');
}

export function AreaScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const records = useRecords();
  const today = useToday();
  const area = findArea(records, id);
  if (!area) return <Redirect href="/playbook" />;

  const summary = areaSummary(records, area, today);
  // The figures above them already count the checks that held.
  const lessons = lessonsOf(summary).filter(({ topic }) => topic !== 'guess' || summary.partlyCount > 0);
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
      initialNumToRender={3}
      renderItem={({ item }) => <WeekItem goal={records.goal} week={item} area={area} />}
    >
      <PageTitle
        eyebrow={`Playbook · ${area.status}`}
        title={area.name}
        lead={area.hypothesis && `My guess: ${area.hypothesis}`}
      />
      <Card>
        <Stats stats={statsOf(summary)} />
        {!!area.delayWeeks && (
          <IconText icon="clock">{`You expect its results ${delayText(area.delayWeeks)}.`}</IconText>
        )}
        {lessons.length > 0 && <LessonLines lessons={lessons} />}
      </Card>
      {area.status === 'stopped' && (
        <Button variant="tonal" size="small" icon="rotate-ccw" label="Reactivate" onPress={reactivate} />
      )}
      {canRemoveArea(records, id) && (
        <Button
          variant="outline"
          size="small"
          icon="trash-2"
          label="Remove this area"
          onPress={() => void offerRemoval(area)}
        />
      )}
    </ListScreen>
  );
}
