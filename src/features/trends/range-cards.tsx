import { View } from 'react-native';

import { Canvas, WeekLabels } from '@/components/charts/canvas';
import { OutcomeChart, StackedTimeChart } from '@/components/charts/lazy-charts';
import { DecisionBadge, DecisionStrip } from '@/components/controls/decision';
import { Disclosure } from '@/components/controls/disclosure';
import { AreaName, Legend } from '@/components/display/area-name';
import { NO_STAT, Stats, timeStat } from '@/components/display/stats';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useCardWidth } from '@/components/theme/widths';
import { dayText, spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { DECISION_WORDS } from '@/domain/format/labels';
import { countText, percentText, signedText } from '@/domain/format/numbers';
import { verdictIn } from '@/domain/history/playbook';
import { areasIn, rangeTotals } from '@/domain/history/range';
import { outcomePoints, weeksIn, type Slot } from '@/domain/history/timeline';
import { DECISIONS } from '@/domain/model/entities';
import type { Records } from '@/domain/model/records';
import { timeAcross, weekTime } from '@/domain/week/totals';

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
            : { value: signedText(change), label: 'first to last' },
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
  const points = outcomePoints(goal, slots);
  const notes = weeksIn(slots).flatMap((week) => week.changeNotes);
  return (
    <Card>
      <Heading>{goal.measureName}</Heading>
      {points.some((point) => point.value !== undefined) ? (
        <OutcomeChart marksNotes measureName={goal.measureName} points={points} target={goal.target} />
      ) : (
        <Text tone="quiet">This measure was not recorded in these weeks.</Text>
      )}
      {notes.length > 0 && (
        <Disclosure
          summary={
            <View className="flex-row items-center gap-2.5 pl-1">
              <View className="h-1.5 w-1.5 bg-quiet" style={{ transform: [{ rotate: '45deg' }] }} />
              <Text variant="control">{countText(notes.length, 'change note')}</Text>
            </View>
          }
        >
          {notes.map(({ id, date, text }) => (
            <Text key={id}>
              <Text variant="detail">{`${dayText(date)}  `}</Text>
              {text}
            </Text>
          ))}
        </Disclosure>
      )}
    </Card>
  );
}

export const TimeCard = ({ records, slots }: Props) => (
  <Card>
    <Heading>Time by area</Heading>
    <StackedTimeChart
      weeks={slots.map(({ week, ...span }) => ({ ...span, times: week && weekTime(records, week) }))}
    />
    <Legend areas={areasIn(records, slots)} />
  </Card>
);

export function DecisionsCard({ records, slots }: Props) {
  const size = { width: useCardWidth(), height: 16 };
  return (
    <Card>
      <Heading>Decisions</Heading>
      {areasIn(records, slots).map((area) => {
        const decisions = slots.map(({ week }) => week && verdictIn(week, area)?.decision);
        const spoken = slots.map((slot, place) => {
          const decision = decisions[place];
          return `${spanText(slot)} ${decision ? DECISION_WORDS[decision] : 'none'}`;
        });
        return (
          <View key={area.id} className="gap-1.5">
            <AreaName area={area}>
              <Text variant="detail">{timeText(timeAcross(weeksIn(slots), area))}</Text>
            </AreaName>
            <DecisionStrip decisions={decisions} label={`Decisions for ${area.name}: ${spoken.join(', ')}`} />
          </View>
        );
      })}
      <Canvas {...size} description={`One column for each of ${countText(slots.length, 'week')}`}>
        <WeekLabels weeks={slots} {...size} />
      </Canvas>
      <View aria-hidden className="flex-row flex-wrap gap-1.5">
        {DECISIONS.map((decision) => (
          <DecisionBadge key={decision} decision={decision} />
        ))}
      </View>
    </Card>
  );
}
