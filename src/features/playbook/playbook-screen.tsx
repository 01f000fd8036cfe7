import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { Segments } from '@/components/choices';
import { showMessage } from '@/components/frames/messages';
import { ListScreen } from '@/components/frames/screen';
import { LinkRow } from '@/components/list-row';
import { NothingYet } from '@/components/nothing-yet';
import { PageTitle, SectionTitle } from '@/components/page-title';
import { hasRoom } from '@/domain/areas';
import type { FocusArea } from '@/domain/entities';
import { AREA_LIMIT_MESSAGE } from '@/domain/forms';
import { activeAreas, type Records, type WeekRecord } from '@/domain/records';
import { pastReviews } from '@/domain/review';
import { counted } from '@/domain/wording';
import { useAccess } from '@/state/subscription';

import { useRecords } from '../common/use-records';
import { withPlus } from '../paywall/gate';
import { AreaSummaryCard } from './area-summary-card';
import { WeekSummaryCard } from './week-summary-card';

const VIEWS = [
  { value: 'areas', label: 'By area' },
  { value: 'weeks', label: 'By week' },
] as const;

const TO_COME = {
  areas: 'Each review adds a decision to every area, until you can see what works.',
  weeks: 'Each week you review is kept here, whole.',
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
      look="outline"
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
      initialNumToRender={view === 'areas' ? 1 : 5}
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
          <NothingYet
            icon="book-open"
            message={TO_COME[view]}
            action="Go to This Week"
            onPress={() => router.navigate('/')}
          />
        ) : undefined
      }
    >
      <PageTitle
        eyebrow={
          reviewCount > 0
            ? `What ${counted(reviewCount, 'review')} taught you`
            : 'What you learn, week by week'
        }
        title="Playbook"
      />
      <TrendsLink />
      <Segments as="tabs" label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'areas' && <ActiveAreas records={records} />}
      {view === 'areas' && rows.length > 0 && <SectionTitle>Stopped</SectionTitle>}
    </ListScreen>
  );
}
