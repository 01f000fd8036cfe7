import { Redirect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { DecisionBadge } from '@/components/controls/decision';
import { AreaName } from '@/components/display/area-name';
import { IconText } from '@/components/display/icon-text';
import { NO_STAT, Stats, timeStat } from '@/components/display/stats';
import { Text } from '@/components/display/text';
import { Card, RowCard } from '@/components/layout/card';
import { PageTitle, SectionTitle } from '@/components/layout/page-title';
import { BackButton } from '@/components/screens/leaving';
import { ListScreen } from '@/components/screens/screen';
import { reopenableWeeks } from '@/domain/confirm/reopen';
import { dayText, spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { amountText, changeText } from '@/domain/format/numbers';
import { areaWeek } from '@/domain/history/playbook';
import type { PlanComparison, Review } from '@/domain/model/entities';
import { findArea, rowFor, type Records, type WeekRecord } from '@/domain/model/records';
import { entryListOf } from '@/domain/week/entry-list';
import { measureOf, readOutcome } from '@/domain/week/outcome';
import { totalLogged, totalPlanned, weekTime } from '@/domain/week/totals';
import { DISCLAIMER, evidenceByArea } from '@/domain/wording/evidence';
import { bridgeNote } from '@/domain/wording/week';
import { useToday } from '@/state/store';

import { AiSummary } from '../ai/ai-summary';
import { offerReopen } from '../common/reopen';
import { useRecords } from '../common/use-records';
import { PlanBar } from '../plan/plan-bar';
import { EntryListRow } from '../week/entry-list-row';
import { VerdictLines } from './verdict-lines';

function Totals({ records, week }: { records: Records; week: WeekRecord }) {
  const { measureName, measureUnit } = measureOf(records.goal, week);
  const { value, change, before } = readOutcome(records, week);
  return (
    <Card>
      <Text variant="eyebrow">{measureName}</Text>
      <Stats
        stats={[
          value === undefined
            ? { ...NO_STAT, label: 'not recorded' }
            : { value: amountText(value, measureUnit), label: 'outcome' },
          ...(before && change !== undefined
            ? [{ value: changeText(change, measureUnit), label: `since ${dayText(before.endDate)}` }]
            : []),
          timeStat(totalLogged(week), `of ${timeText(totalPlanned(week.allocations))} planned`),
        ]}
      />
    </Card>
  );
}

function WrittenEvidence({ records, review }: { records: Records; review: Review }) {
  const { general, areas } = evidenceByArea(review);
  return (
    <RowCard>
      <View className="gap-2 py-4">
        <Text variant="eyebrow">Evidence, as written at the review</Text>
        {general.length > 0 && <Text variant="strong">{general.join('\n')}</Text>}
        <Text variant="detail">{DISCLAIMER}</Text>
      </View>
      {areas.map(({ areaId, time, pattern }) => {
        const area = findArea(records, areaId);
        return (
          area && (
            <View key={areaId} role="group" aria-label={`Evidence for ${area.name}`} className="gap-1.5 py-4">
              <AreaName area={area} />
              <IconText icon="clock">{time}</IconText>
              {!!pattern && (
                <IconText icon="activity" tone="ink">
                  {pattern}
                </IconText>
              )}
            </View>
          )
        );
      })}
    </RowCard>
  );
}

const ComparedPlans = ({
  records,
  comparison: { planA, planB, chosen },
}: {
  records: Records;
  comparison: PlanComparison;
}) => (
  <Card>
    <Text variant="eyebrow">
      {chosen ? `You chose plan ${chosen} for this week` : 'Plans compared for this week'}
    </Text>
    {Object.entries({ A: planA, B: planB }).map(([name, plan]) => (
      <PlanBar
        key={name}
        label={`Plan ${name}`}
        wholeMin={totalPlanned(plan)}
        rows={records.areas.flatMap((area) => {
          const line = rowFor(plan, area.id);
          return line ? { area, plannedMin: line.plannedMin } : [];
        })}
      />
    ))}
  </Card>
);

export function PastWeekScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const records = useRecords();
  const today = useToday();
  const week = records.closed.find((closed) => closed.id === id);
  const navigation = useNavigation();
  const [wasShown] = useState(week !== undefined);
  const isReopened = wasShown && !week;
  // A reopened week leaves the Playbook. A redirect would close the review that has just opened over it.
  useEffect(() => {
    if (isReopened) navigation.goBack();
  }, [isReopened, navigation]);
  if (!week) return isReopened ? null : <Redirect href="/playbook" />;

  const { review, comparison } = week;
  const entryList = entryListOf(week);
  const unit = measureOf(records.goal, week).measureUnit;
  return (
    <ListScreen
      isUnderTabBar
      header={<BackButton />}
      data={entryList}
      keyExtractor={(line) => line.key}
      initialNumToRender={2}
      renderItem={({ item }) => (
        <EntryListRow isClosed line={item} areas={records.areas} unit={unit} today={today} />
      )}
    >
      <PageTitle
        eyebrow={`Playbook · ${review ? 'Reviewed' : 'Not reviewed'}`}
        title={spanText(week, today)}
        lead={bridgeNote(week)}
      />
      <Totals records={records} week={week} />
      {reopenableWeeks(records, today).includes(week) && (
        <Button
          variant="tonal"
          size="small"
          icon="rotate-ccw"
          label="Reopen"
          onPress={() => void offerReopen()}
        />
      )}
      <RowCard>
        {weekTime(records, week).map(({ area }) => {
          const lived = areaWeek(week, area);
          return (
            <View key={area.id} role="group" aria-label={area.name} className="gap-3 py-4">
              <AreaName area={area}>
                {lived.verdict && <DecisionBadge decision={lived.verdict.decision} />}
              </AreaName>
              <VerdictLines {...lived} />
            </View>
          );
        })}
      </RowCard>
      {!!review?.aiSummary && <AiSummary text={review.aiSummary} />}
      {!!review?.evidenceText && <WrittenEvidence records={records} review={review} />}
      {comparison && <ComparedPlans records={records} comparison={comparison} />}
      <SectionTitle>
        {entryList.length > 0 ? 'The week’s log' : 'Nothing was recorded this week'}
      </SectionTitle>
    </ListScreen>
  );
}
