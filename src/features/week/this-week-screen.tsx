import { router } from 'expo-router';
import { useDeferredValue } from 'react';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Grid } from '@/components/layout/grid';
import { PageTitle, SectionTitle } from '@/components/layout/page-title';
import { ListScreen } from '@/components/screens/screen';
import { spanText } from '@/domain/format/days';
import { lastVerdict } from '@/domain/history/past-reviews';
import { entryListOf } from '@/domain/week/entry-list';
import { weekTime } from '@/domain/week/totals';
import { timingText } from '@/domain/wording/week';
import { useToday } from '@/state/store';

import { BackupReminder } from '../backup/backup-reminder';
import { useRecords } from '../common/use-records';
import { AreaCard } from './area-card';
import { EntryListRow } from './entry-list-row';
import { GoalCard } from './goal-card';

const Title = ({ eyebrow }: { eyebrow: string }) => (
  <PageTitle eyebrow={eyebrow} title="This Week" takesFocus={false}>
    <Button variant="chip" size="small" label="Edit plan" onPress={() => router.navigate('/plan')} />
  </PageTitle>
);

const RecordButtons = () => (
  <Grid cellWidth={155}>
    <Button
      grow
      variant="outline"
      size="small"
      icon="activity"
      label="Record outcome"
      onPress={() => router.navigate('/outcome')}
    />
    <Button
      grow
      variant="outline"
      size="small"
      icon="edit-3"
      label="Add change note"
      onPress={() => router.navigate('/note')}
    />
  </Grid>
);

function Overview() {
  const records = useRecords();
  const today = useToday();
  const { open } = records;
  // The card under the finger is painted first. The ring follows.
  const settled = useDeferredValue(records);
  return (
    <>
      <Title eyebrow={`${spanText(open)} · ${timingText(open, today)}`} />
      <GoalCard records={settled} today={today} />
      {weekTime(records, open).map((time) => (
        <AreaCard key={time.area.id} {...time} verdict={lastVerdict(records, time.area.id)} />
      ))}
      <RecordButtons />
      <BackupReminder closed={records.closed} />
      <SectionTitle>This week’s log</SectionTitle>
    </>
  );
}

const NOTHING_RECORDED = (
  <EmptyState
    icon="clock"
    message="Nothing recorded yet. Each log, note and outcome will appear here."
    action="Add a time log"
    onPress={() => router.navigate('/log')}
  />
);

export function ThisWeekScreen() {
  // The list is below the fold, so at launch and after a tap it waits until the cards have been painted.
  const { goal, areas, open } = useDeferredValue(useRecords());
  const isPainted = useDeferredValue(true, false);
  const today = useToday();
  return (
    <ListScreen
      isUnderTabBar
      data={isPainted ? entryListOf(open) : []}
      keyExtractor={(line) => line.key}
      renderItem={({ item }) => (
        <EntryListRow line={item} areas={areas} unit={goal.measureUnit} today={today} />
      )}
      // Rows further down would still be drawing when the first tap lands.
      windowSize={2}
      whenEmpty={isPainted ? NOTHING_RECORDED : undefined}
    >
      <Overview />
    </ListScreen>
  );
}
