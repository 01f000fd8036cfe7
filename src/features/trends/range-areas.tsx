import { View } from 'react-native';

import { Canvas, Labels } from '@/components/charts/canvas';
import { weekLabels } from '@/components/charts/layout/labels';
import { DecisionBadge, DecisionStrip } from '@/components/controls/decision';
import { AreaName } from '@/components/display/area-name';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { RowCard } from '@/components/layout/card';
import { Grid } from '@/components/layout/grid';
import { SectionTitle } from '@/components/layout/page-title';
import { useCardWidth } from '@/components/theme/widths';
import { spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { DECISION_WORDS } from '@/domain/format/labels';
import { countText, numberText, percentText } from '@/domain/format/numbers';
import { isolateRtl } from '@/domain/format/text';
import { verdictIn } from '@/domain/history/playbook';
import { rangeAreas, type RangeArea } from '@/domain/history/range';
import type { Slot } from '@/domain/history/timeline';
import { DECISIONS, IMPACTS } from '@/domain/model/options';
import type { Records } from '@/domain/model/records';
import { actionsText, guessText } from '@/domain/wording/playbook';

const DATES_HEIGHT = 16;

type MeterProps = { figure: string; label: string; fraction: number; colour: string };

const Meter = ({ figure, label, fraction, colour }: MeterProps) => (
  <View className="flex-1 justify-end gap-1">
    <Text variant="detail">
      <Text variant="amount">{figure}</Text>
      {` ${label}`}
    </Text>
    <View className="h-2 flex-row rounded-full bg-sunken">
      <View className="rounded-full" style={{ width: `${100 * fraction}%`, backgroundColor: colour }} />
    </View>
  </View>
);

function AreaRow({ row, slots, showsActions }: { row: RangeArea; slots: Slot[]; showsActions: boolean }) {
  const { area, loggedMin, share, meanImpact, judgedCount, actionCount, ratedHigher } = row;
  const decisions = slots.map(({ week }) => week && verdictIn(week, area)?.decision);
  const spoken = slots.map((slot, place) => {
    const decision = decisions[place];
    return `${spanText(slot)} ${decision ? DECISION_WORDS[decision] : 'none'}`;
  });
  const counts = [
    judgedCount > 0 && guessText(row),
    showsActions && actionCount > 0 && actionsText(row),
  ].filter(Boolean);

  return (
    <View role="group" aria-label={area.name} className="gap-2.5 py-4">
      <View className="gap-0.5">
        <AreaName area={area}>
          <Text variant="detail">{timeText(loggedMin)}</Text>
        </AreaName>
        {counts.length > 0 && <Text variant="detail">{counts.join(' ')}</Text>}
      </View>
      <Grid cellWidth={120}>
        <Meter figure={percentText(share)} label="of your time" fraction={share} colour={area.colour} />
        {meanImpact !== undefined && (
          <Meter
            figure={numberText(meanImpact)}
            label="mean impact"
            fraction={meanImpact / IMPACTS.length}
            colour={area.colour}
          />
        )}
      </Grid>
      {ratedHigher && (
        <IconText icon="alert-circle" tone="warning">
          {`Took more time than ${isolateRtl(ratedHigher.name)}, which you rated higher.`}
        </IconText>
      )}
      <DecisionStrip decisions={decisions} label={`Decisions for ${area.name}: ${spoken.join(', ')}`} />
    </View>
  );
}

/** Each area's time beside its ratings, over its decisions week by week. */
export function RangeAreas({ records, slots }: { records: Records; slots: Slot[] }) {
  const width = useCardWidth();
  const rows = rangeAreas(records, slots);
  // Someone who never ticks an action has not left them all undone.
  const showsActions = rows.some(({ doneCount }) => doneCount > 0);
  return (
    <>
      <SectionTitle>Time, ratings and decisions</SectionTitle>
      <RowCard>
        {rows.map((row) => (
          <AreaRow key={row.area.id} row={row} slots={slots} showsActions={showsActions} />
        ))}
        <View className="gap-3 pb-4 pt-2">
          <Canvas
            width={width}
            height={DATES_HEIGHT}
            description={`One column for each of ${countText(slots.length, 'week')}`}
          >
            <Labels labels={weekLabels(slots, width, DATES_HEIGHT - 4)} />
          </Canvas>
          <View aria-hidden className="flex-row flex-wrap gap-1.5">
            {DECISIONS.map((decision) => (
              <DecisionBadge key={decision} decision={decision} />
            ))}
          </View>
        </View>
      </RowCard>
    </>
  );
}
