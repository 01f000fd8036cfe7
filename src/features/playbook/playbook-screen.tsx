import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { LinkRow } from '@/components/controls/list-row';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { EmptyState } from '@/components/feedback/empty-state';
import { RowCard } from '@/components/layout/card';
import { PageTitle, SectionTitle } from '@/components/layout/page-title';
import { showMessage } from '@/components/overlays/messages';
import { ListScreen } from '@/components/screens/screen';
import { countText } from '@/domain/format/numbers';
import { hasRoom } from '@/domain/goal/areas';
import { pastReviews } from '@/domain/history/past-reviews';
import type { FocusArea } from '@/domain/model/entities';
import { AREA_LIMIT_MESSAGE } from '@/domain/model/limits';
import { activeAreas, type Records, type WeekRecord } from '@/domain/model/records';
import { useAccess } from '@/state/subscription';

import { useRecords } from '../common/use-records';
import { withPlus } from '../paywall/gate';
import { AreaSummaryCard } from './area-summary-card';
import { WeekSummaryCard } from './week-summary-card';

const VIEWS = [
  { value: 'areas', label: 'By area' },
  { value: 'weeks', label: 'By week' },
] as const;

const ROWS_IN_VIEW = { areas: 3, weeks: 4 };

const EMPTY_MESSAGES = {
  areas: 'Each review adds a decision to every area, until you can see what works.',
  weeks: 'Each week you review is kept here in full.',
};

function TrendsLink() {
  const isLocked = useAccess() !== 'subscribed';
  return (
    <RowCard>
      <LinkRow
        icon={isLocked ? 'lock' : 'bar-chart-2'}
        label="Multi-week review"
        detail={isLocked ? 'Up to 12 weeks at once, with Plus' : 'Up to 12 weeks at once'}
        onPress={() => withPlus('trends', () => router.navigate('/trends'))}
      />
    </RowCard>
  );
}

const ActiveAreas = ({ records }: { records: Records }) => (
  <>
    {activeAreas(records).map((area) => (
      <AreaSummaryCard key={area.id} records={records} area={area} />
    ))}
    <Button
      variant="outline"
      size="small"
      icon="plus"
      label="Add a focus area"
      onPress={() => (hasRoom(records, 'now') ? router.navigate('/area') : showMessage(AREA_LIMIT_MESSAGE))}
    />
  </>
);

export function PlaybookScreen() {
  const records = useRecords();
  const [view, setView] = useState<'areas' | 'weeks'>('areas');
  const reviewCount = pastReviews(records.closed).length;
  // The list holds what grows with the years: stopped areas, or closed weeks.
  const rows: (FocusArea | WeekRecord)[] =
    view === 'areas'
      ? records.areas.filter((area) => area.status === 'stopped')
      : [...records.closed].reverse();

  return (
    <ListScreen
      isUnderTabBar
      data={rows}
      keyExtractor={(row) => row.id}
      initialNumToRender={
        view === 'areas' ? Math.max(0, ROWS_IN_VIEW.areas - activeAreas(records).length) : ROWS_IN_VIEW.weeks
      }
      renderItem={({ item }) => (
        <View className="py-1.5">
          {'name' in item ? (
            <AreaSummaryCard records={records} area={item} />
          ) : (
            <WeekSummaryCard records={records} week={item} />
          )}
        </View>
      )}
      whenEmpty={
        reviewCount === 0 ? (
          <EmptyState
            icon="book-open"
            message={EMPTY_MESSAGES[view]}
            action="Go to This Week"
            onPress={() => router.navigate('/')}
          />
        ) : undefined
      }
    >
      <PageTitle
        eyebrow={
          reviewCount > 0
            ? `What ${countText(reviewCount, 'review')} taught you`
            : 'What you learn, week by week'
        }
        title="Playbook"
      />
      <TrendsLink />
      <SegmentedControl as="tabs" label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'areas' && <ActiveAreas records={records} />}
      {view === 'areas' && rows.length > 0 && <SectionTitle>Stopped</SectionTitle>}
    </ListScreen>
  );
}
