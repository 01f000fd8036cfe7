import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { PageTitle, SectionTitle } from '@/components/layout/page-title';
import { ListScreen } from '@/components/screens/screen';
import { spanText } from '@/domain/format/days';
import type { Day } from '@/domain/model/calendar';
import { hasEntries, openWeeks, type Records, type WeekRecord } from '@/domain/model/records';
import { hasBegun, isFarAhead } from '@/domain/week/dates';
import { entryListOf, type EntryListItem } from '@/domain/week/entry-list';
import { currentWeek } from '@/domain/week/open-weeks';
import { measureOf } from '@/domain/week/outcome';
import { timingText } from '@/domain/wording/week';
import { useToday } from '@/state/store';

import { BackupReminder } from '../backup/backup-reminder';
import { useRecords } from '../common/use-records';
import { AreaRows } from './area-rows';
import { EntryListRow } from './entry-list-row';
import { GoalCard } from './goal-card';
import { ReviewLine } from './review-line';

const Title = ({ eyebrow }: { eyebrow: string }) => (
  <PageTitle eyebrow={eyebrow} title="This Week" takesFocus={false}>
    <Button variant="chip" size="small" label="Edit plan" onPress={() => router.navigate('/plan')} />
  </PageTitle>
);

function Overview() {
  const records = useRecords();
  const today = useToday();
  const week = currentWeek(records, today);
  // The row under the finger is painted first. The ring follows.
  const settled = useDeferredValue(records);
  return (
    <>
      <View className="gap-2">
        <Title
          eyebrow={`${spanText(week, isFarAhead(week, today) ? today : undefined)} · ${timingText(week, today)}`}
        />
        <GoalCard records={settled} today={today} />
        <ReviewLine records={settled} today={today} />
        <AreaRows records={records} week={week} />
      </View>
      <BackupReminder closed={records.closed} />
      <SectionTitle>This week’s log</SectionTitle>
    </>
  );
}

type Row = (EntryListItem & { unit: string }) | { key: string; title: string } | typeof EMPTY_ROW;

const EMPTY_ROW = { key: 'empty', isEmpty: true };

/** This week's entries, and then those of any other open week, which can still be edited. */
function rowsOf(records: Records, today: Day): Row[] {
  const current = currentWeek(records, today);
  const others = openWeeks(records)
    .filter((week) => week !== current && hasEntries(week))

    .reverse();
  const linesOf = (week: WeekRecord) => {
    const unit = measureOf(records.goal, week).measureUnit;
    return entryListOf(week).map((line) => ({ ...line, unit }));
  };
  return [
    ...(hasEntries(current) ? linesOf(current) : [EMPTY_ROW]),
    ...others.flatMap((week) => [
      {
        key: week.id,
        title: `${spanText(week, today)} · ${hasBegun(week, today) ? 'Still open' : 'Dated ahead'}`,
      },
      ...linesOf(week),
    ]),
  ];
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
  // The list is below the fold, so after a tap it waits until the cards have been painted.
  const records = useDeferredValue(useRecords());
  const { areas } = records;
  const today = useToday();

  function renderRow({ item }: { item: Row }) {
    if ('isEmpty' in item) return NOTHING_RECORDED;
    if ('title' in item) return <SectionTitle>{item.title}</SectionTitle>;
    return <EntryListRow line={item} areas={areas} unit={item.unit} today={today} />;
  }

  return (
    <ListScreen
      isUnderTabBar
      data={rowsOf(records, today)}
      keyExtractor={(row) => row.key}
      renderItem={renderRow}
      initialNumToRender={1}
      // Rows further down would still be drawing when the first tap lands.
      windowSize={2}
    >
      <Overview />
    </ListScreen>
  );
}
