import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/controls/button';
import { DayStrip, type StripDay } from '@/components/fields/day-strip';
import { RowCard } from '@/components/layout/card';
import { PageTitle, SectionTitle } from '@/components/layout/page-title';
import { goBack } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { reopenableWeeks } from '@/domain/confirm/reopen';
import { namedDayText, spanText } from '@/domain/format/days';
import { spokenTime, timeText } from '@/domain/format/durations';
import { DAYS_IN_WEEK, daysOf, earlierDay, laterDay, shiftDay, type Day } from '@/domain/model/calendar';
import type { WeekRecord } from '@/domain/model/records';
import { hasBegun, recordableDays, reviewableDays } from '@/domain/week/dates';
import { weekFor } from '@/domain/week/open-weeks';
import { loggedOn } from '@/domain/week/totals';
import { useToday } from '@/state/store';

import { confirmReopen } from '../common/reopen';
import { useRecords } from '../common/use-records';
import { QuickLogRow } from './quick-log-row';

function stripDay(week: WeekRecord, day: Day, today: Day): StripDay {
  const minutes = loggedOn(week, day);
  if (minutes > 0)
    return { day, detail: timeText(minutes), spokenDetail: spokenTime(minutes), isDisabled: day > today };
  return day > today
    ? { day, detail: ' ', isDisabled: true }
    : { day, detail: '–', spokenDetail: 'nothing logged' };
}

/** Catching up from memory: pick a day, then tap the chips for each area. */
export function FillInScreen() {
  const isInReview = useLocalSearchParams<{ within?: 'review' }>().within === 'review';
  const records = useRecords();
  const today = useToday();
  const { min, max } = (isInReview ? reviewableDays : recordableDays)(records, today);
  const [picked, setPicked] = useState(max);
  const day = earlierDay(laterDay(picked, min), max);
  const week = weekFor(records, day);
  const span = hasBegun(week, today)
    ? week
    : { startDate: laterDay(min, shiftDay(max, 1 - DAYS_IN_WEEK)), endDate: max };

  const closedWeek = reopenableWeeks(records, today).at(-1);
  async function showEarlier() {
    if (span.startDate > min) setPicked(shiftDay(span.startDate, -1));
    else if (closedWeek && (await confirmReopen())) setPicked(closedWeek.endDate);
  }

  return (
    <Screen footer={<Button label="Done" onPress={goBack} />}>
      <PageTitle eyebrow={spanText(week, today)} title="Fill in the week">
        {!isInReview && (
          <View className="flex-row gap-2">
            <IconButton
              icon="chevron-left"
              label="The week before"
              disabled={span.startDate <= min && !closedWeek}
              onPress={showEarlier}
            />
            <IconButton
              icon="chevron-right"
              label="The week after"
              disabled={span.endDate >= max}
              onPress={() => setPicked(shiftDay(span.endDate, 1))}
            />
          </View>
        )}
      </PageTitle>
      <DayStrip
        days={daysOf(span).map((each) => stripDay(week, each, today))}
        today={today}
        value={day}
        onChange={setPicked}
      />
      <SectionTitle>{namedDayText(day)}</SectionTitle>
      <RowCard>
        {records.areas.map((area) => {
          const loggedMin = loggedOn(week, day, area.id);
          return (
            (area.status === 'active' || loggedMin > 0) && (
              <QuickLogRow key={area.id} area={area} day={day} loggedMin={loggedMin} plannedMin={0} />
            )
          );
        })}
      </RowCard>
    </Screen>
  );
}
