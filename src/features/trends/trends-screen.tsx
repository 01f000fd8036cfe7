import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { IconText } from '@/components/display/icon-text';
import { EmptyState } from '@/components/feedback/empty-state';
import { AfterPaint } from '@/components/layout/after-paint';
import { PageTitle } from '@/components/layout/page-title';
import { BackButton } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { spanText } from '@/domain/format/days';
import { RANGE_WEEKS, recentSlots, weeksIn } from '@/domain/history/timeline';
import type { Records } from '@/domain/model/records';
import { DISCLAIMER } from '@/domain/wording/evidence';
import { useToday } from '@/state/store';
import { useAccess } from '@/state/subscription';

import { useRecords } from '../common/use-records';
import { openPaywall } from '../paywall/gate';
import { RangeAreas } from './range-areas';
import { OutcomeCard, RangeStats, TimeCard } from './range-cards';
import { RangePicker, type Range } from './range-picker';
import { RangeSummary } from './range-summary';

const TITLE = 'Multi-week review';

function Trends({ records }: { records: Records }) {
  const today = useToday();
  const [range, setRange] = useState<Range>({ count: 8, weeksBack: 0 });
  const history = records.closed.slice(0, records.closed.length - range.weeksBack);
  const slots = recentSlots(history, range.count);
  const span = { startDate: slots[0]?.startDate ?? today, endDate: slots.at(-1)?.endDate ?? today };

  return (
    <>
      <PageTitle eyebrow={spanText(span, today)} title={TITLE} />
      <RangePicker
        range={range}
        shownCount={slots.length}
        canGrow={history[0]?.startDate !== span.startDate}
        canGoEarlier={history.length > RANGE_WEEKS.min}
        onChange={setRange}
      />
      <RangeStats records={records} slots={slots} />
      <OutcomeCard records={records} slots={slots} />
      <TimeCard records={records} slots={slots} />
      <AfterPaint>
        <RangeAreas records={records} slots={slots} />
        <RangeSummary records={records} weeks={weeksIn(slots)} />
        <View className="px-1">
          <IconText icon="info">{DISCLAIMER}</IconText>
        </View>
      </AfterPaint>
    </>
  );
}

function Unavailable({ isLocked }: { isLocked: boolean }) {
  return (
    <>
      <PageTitle eyebrow="Weekvane Plus" title={TITLE} />
      {isLocked ? (
        <EmptyState
          icon="lock"
          message="Reviewing several weeks at once is part of Weekvane Plus."
          action="See Weekvane Plus"
          onPress={() => openPaywall('trends')}
        />
      ) : (
        <EmptyState
          icon="bar-chart-2"
          message={`This fills in once you have closed ${RANGE_WEEKS.min} weeks.`}
          action="Go to This Week"
          onPress={() => router.dismissTo('/')}
        />
      )}
    </>
  );
}

export function TrendsScreen() {
  const records = useRecords();
  const isLocked = useAccess() !== 'subscribed';
  return (
    <Screen header={<BackButton />}>
      {isLocked || records.closed.length < RANGE_WEEKS.min ? (
        <Unavailable isLocked={isLocked} />
      ) : (
        <Trends records={records} />
      )}
    </Screen>
  );
}
