import { View } from 'react-native';

import { announce } from '@/components/accessibility/assistive';
import { IconButton } from '@/components/controls/button';
import { DecisionBadge } from '@/components/controls/decision';
import { AreaName } from '@/components/display/area-name';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { Grid } from '@/components/layout/grid';
import { spokenTime, timeText } from '@/domain/format/durations';
import type { Decision, FocusArea, PlanName } from '@/domain/model/entities';
import { stepOnGrid } from '@/domain/plan/allocation';
import { stepComparedPlan } from '@/domain/plan/comparison';

import { dispatch } from '../common/dispatch';

type SideProps = { name: PlanName; area: FocusArea; minutes: number; budgetMin: number };

function Side({ name, area, minutes, budgetMin }: SideProps) {
  function step(direction: 1 | -1) {
    if (dispatch(stepComparedPlan, { name, areaId: area.id, direction }))
      announce(spokenTime(stepOnGrid(minutes, direction)));
  }
  return (
    <View
      role="group"
      aria-label={`Plan ${name}`}
      className="flex-1 gap-2 rounded-button border border-line bg-page p-2"
    >
      <View className="flex-row items-center justify-between px-1">
        <Text variant="eyebrow">{name}</Text>
        <Text variant="heading">{timeText(minutes)}</Text>
      </View>
      <View className="flex-row gap-2">
        <IconButton
          grow
          icon="minus"
          label={`Less time for ${area.name} in plan ${name}`}
          disabled={minutes === 0}
          onPress={() => step(-1)}
        />
        <IconButton
          grow
          icon="plus"
          label={`More time for ${area.name} in plan ${name}`}
          disabled={minutes === budgetMin}
          onPress={() => step(1)}
        />
      </View>
    </View>
  );
}

type Props = Record<PlanName | 'budgetMin', number> & {
  area: FocusArea;
  decision: Decision;
  evidence: string;
  notes: string;
  action?: string;
};

export const ComparedArea = ({ area, decision, A, B, budgetMin, evidence, notes, action }: Props) => (
  <Card role="group" aria-label={area.name}>
    <View>
      <AreaName area={area}>
        <DecisionBadge decision={decision} />
      </AreaName>
      <Text variant="caption" tone={A === B ? 'quiet' : 'clay'}>
        {A === B ? 'The same in both' : `${timeText(Math.abs(B - A))} ${B > A ? 'more' : 'less'} in B`}
      </Text>
    </View>
    <Grid cellWidth={110}>
      <Side name="A" area={area} minutes={A} budgetMin={budgetMin} />
      <Side name="B" area={area} minutes={B} budgetMin={budgetMin} />
    </Grid>
    <IconText icon="bar-chart-2">{evidence}</IconText>
    {!!notes && <IconText icon="edit-3">{notes}</IconText>}
    {!!action && <IconText icon="arrow-right">{action}</IconText>}
  </Card>
);
