import { View } from 'react-native';

import { FigureTable } from '@/components/charts/figure-table';
import { OutcomeChart, StackedTimeChart } from '@/components/charts/lazy-charts';
import { Disclosure } from '@/components/controls/disclosure';
import { Legend } from '@/components/display/area-name';
import { NO_STAT, Stats, timeStat } from '@/components/display/stats';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { dayText, spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { changeText, countText, figureText, percentText } from '@/domain/format/numbers';
import { isolateRtl } from '@/domain/format/text';
import { areasIn, rangeTotals } from '@/domain/history/range';
import { outcomePoints, type Slot } from '@/domain/history/timeline';
import { sumOf } from '@/domain/model/arithmetic';
import type { Records } from '@/domain/model/records';
import { weekTime } from '@/domain/week/totals';

type Props = { records: Records; slots: Slot[] };

const Heading = ({ children }: { children: string }) => (
  <Text role="heading" aria-level={2} variant="eyebrow">
    {children}
  </Text>
);

export function RangeStats({ records, slots }: Props) {
  const { change, loggedMin, ofPlan } = rangeTotals(records.goal, slots);
  return (
    <Card>
      <Stats
        stats={[
          change === undefined
            ? { ...NO_STAT, label: 'change not recorded' }
            : { value: changeText(change, records.goal.measureUnit), label: 'first to last' },
          timeStat(loggedMin, 'logged'),
          ofPlan !== undefined
            ? { value: percentText(ofPlan), label: 'of plan' }
            : { ...NO_STAT, label: 'unplanned' },
        ]}
      />
    </Card>
  );
}

export function OutcomeCard({ records: { goal }, slots }: Props) {
  const { measureName, measureUnit, target } = goal;
  const points = outcomePoints(goal, slots);
  const noteCount = sumOf(points, (point) => point.noteCount);
  return (
    <Card>
      <Heading>{measureName}</Heading>
      {points.some((point) => point.value !== undefined) ? (
        <OutcomeChart
          marksNotes
          measureName={measureName}
          unit={measureUnit}
          points={points}
          target={target}
        />
      ) : (
        <Text tone="quiet">This measure was not recorded in these weeks.</Text>
      )}
      <Disclosure
        summary={
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="control">Values by week</Text>
            {noteCount > 0 && (
              <View className="max-w-full flex-row items-center gap-2">
                <View className="h-1.5 w-1.5 bg-quiet" style={{ transform: [{ rotate: '45deg' }] }} />
                <Text variant="detail" className="shrink">
                  {countText(noteCount, 'change note')}
                </Text>
              </View>
            )}
          </View>
        }
      >
        <FigureTable
          headings={['Week', 'Value']}
          rows={points.map(({ value, ...span }, place) => ({
            cells: [spanText(span), value === undefined ? 'not recorded' : figureText(value, measureUnit)],
            note: slots[place]?.week?.changeNotes
              .map(({ date, text }) => `${dayText(date)}: ${isolateRtl(text)}`)
              .join('\n'),
          }))}
        />
      </Disclosure>
    </Card>
  );
}

export function TimeCard({ records, slots }: Props) {
  const weeks = slots.map(({ week, ...span }) => ({ ...span, times: week && weekTime(records, week) }));
  return (
    <Card>
      <Heading>Time by area</Heading>
      <StackedTimeChart weeks={weeks} />
      <Legend areas={areasIn(records, slots)} />
      <Disclosure summary={<Text variant="control">Time by week</Text>}>
        <FigureTable
          headings={['Week', 'Logged']}
          rows={weeks.map(({ times, ...span }) => ({
            cells: [spanText(span), times ? timeText(sumOf(times, (time) => time.loggedMin)) : 'no records'],
            note: times
              ?.filter(({ loggedMin }) => loggedMin > 0)
              .map(({ area, loggedMin }) => `${isolateRtl(area.name)} ${timeText(loggedMin)}`)
              .join('\n'),
          }))}
        />
      </Disclosure>
    </Card>
  );
}
