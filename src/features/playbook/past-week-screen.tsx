import { Redirect, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { DecisionBadge } from '@/components/controls/decision';
import { AreaName } from '@/components/display/area-name';
import { Aside } from '@/components/display/icon-text';
import { Figures, NO_FIGURE, timeFigure } from '@/components/display/stats';
import { Words } from '@/components/display/text';
import { Card, RowCard } from '@/components/layout/card';
import { PageTitle, SectionTitle } from '@/components/layout/page-title';
import { BackButton } from '@/components/screens/leaving';
import { ListScreen } from '@/components/screens/screen';
import { dayText, spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { amountText, signed } from '@/domain/format/numbers';
import { areaWeek } from '@/domain/history/playbook';
import type { PlanComparison } from '@/domain/model/entities';
import { rowFor, type Records, type WeekRecord } from '@/domain/model/records';
import { bridgeNote } from '@/domain/week/dates';
import { diaryOf } from '@/domain/week/entry-list';
import { measureOf, readOutcome } from '@/domain/week/outcome';
import { totalLogged, totalPlanned, weekTime } from '@/domain/week/totals';
import { DISCLAIMER } from '@/domain/wording/evidence';
import { useToday } from '@/state/store';

import { AiSummary } from '../ai/ai-summary';
import { useRecords } from '../common/use-records';
import { PlanBar } from '../plan/plan-bar';
import { DiaryLine } from '../week/entry-list-row';
import { VerdictLines } from './verdict-lines';

function Totals({ records, week }: { records: Records; week: WeekRecord }) {
  const { measureName, measureUnit } = measureOf(records.goal, week);
  const { value, change, before } = readOutcome(records, week);
  return (
    <Card>
      <Words kind="eyebrow">{measureName}</Words>
      <Figures
        figures={[
          value === undefined
            ? { ...NO_FIGURE, label: 'not recorded' }
            : { value: amountText(value, measureUnit), label: 'outcome' },
          ...(before && change !== undefined
            ? [{ value: signed(change), label: `since ${dayText(before.endDate)}` }]
            : []),
          timeFigure(totalLogged(week), `of ${timeText(totalPlanned(week.allocations))} planned`),
        ]}
      />
    </Card>
  );
}

const Evidence = ({ text }: { text: string }) => (
  <Card>
    <Words kind="eyebrow">Evidence, as written at the review</Words>
    {text
      .split('\n')
      .filter((line) => line !== DISCLAIMER)
      .map((line, place) => (
        <Words key={place} kind="detail" tone="ink">
          {line}
        </Words>
      ))}
    <Aside icon="info">{DISCLAIMER}</Aside>
  </Card>
);

const ComparedPlans = ({
  records,
  comparison: { planA, planB, chosen },
}: {
  records: Records;
  comparison: PlanComparison;
}) => (
  <Card>
    <Words kind="eyebrow">
      {chosen ? `You chose plan ${chosen} for this week` : 'Plans compared for this week'}
    </Words>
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
  if (!week) return <Redirect href="/playbook" />;

  const { review, comparison } = week;
  const diary = diaryOf(week);
  const unit = measureOf(records.goal, week).measureUnit;
  return (
    <ListScreen
      isUnderTabBar
      header={<BackButton />}
      data={diary}
      keyExtractor={(line) => line.key}
      initialNumToRender={4}
      renderItem={({ item }) => (
        <DiaryLine isClosed line={item} areas={records.areas} unit={unit} today={today} />
      )}
    >
      <PageTitle
        eyebrow={`Playbook · ${review ? 'Reviewed' : 'Not reviewed'}`}
        title={spanText(week, today)}
        lead={bridgeNote(week)}
      />
      <Totals records={records} week={week} />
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
      {!!review?.evidenceText && <Evidence text={review.evidenceText} />}
      {comparison && <ComparedPlans records={records} comparison={comparison} />}
      <SectionTitle>{diary.length > 0 ? 'The week’s log' : 'Nothing was recorded this week'}</SectionTitle>
    </ListScreen>
  );
}
