import { clsx } from 'clsx';
import { useRef } from 'react';
import { View } from 'react-native';

import { DecisionBadge } from '@/components/controls/decision';
import { AreaName } from '@/components/display/area-name';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { Grid } from '@/components/layout/grid';
import { timeText } from '@/domain/format/durations';
import type { Decision, FocusArea, PlanName } from '@/domain/model/entities';
import { editComparedPlan } from '@/domain/plan/comparison';

import { dispatch } from '../common/dispatch';
import {
  MinutesInput,
  MinutesNote,
  MinutesStepper,
  useMinutesField,
  type MinutesField,
} from '../plan/minutes-field';

type SideProps = { name: PlanName; field: MinutesField; isHeld: boolean; grow?: boolean };

const Side = ({ name, field, isHeld, grow }: SideProps) => (
  <View
    role="group"
    aria-label={`Plan ${name}`}
    className={clsx('gap-2 rounded-button border border-line bg-page p-2', grow && 'flex-1')}
  >
    <View className="flex-row items-center justify-between px-1">
      <Text variant="eyebrow">{name}</Text>
      {isHeld && (
        <Text variant="small" tone="quiet">
          Set by you
        </Text>
      )}
    </View>
    <MinutesInput field={field} />
    <View className="flex-row gap-2">
      <MinutesStepper grow field={field} direction={-1} />
      <MinutesStepper grow field={field} direction={1} />
    </View>
  </View>
);

type Props = Record<PlanName | 'budgetMin', number> &
  Record<`isHeldIn${PlanName}`, boolean> & {
    area: FocusArea;
    decision: Decision;
    evidence: string;
    notes: string;
    action?: string;
  };

export function ComparedArea({
  area,
  decision,
  A,
  B,
  isHeldInA,
  isHeldInB,
  budgetMin,
  evidence,
  notes,
  action,
}: Props) {
  const container = useRef<View>(null);
  const inPlan = (name: PlanName, minutes: number) => ({
    subject: `${area.name} in plan ${name}`,
    minutes,
    budgetMin,
    maxMin: budgetMin,
    onChange: (plannedMin: number) => dispatch(editComparedPlan, { name, areaId: area.id, plannedMin }),
  });
  const fieldA = useMinutesField({ ...inPlan('A', A), container });
  const fieldB = useMinutesField({ ...inPlan('B', B), container });

  return (
    <Card role="group" aria-label={area.name}>
      <View>
        <AreaName area={area}>
          <DecisionBadge decision={decision} />
        </AreaName>
        <Text variant="caption" tone={A === B ? 'quiet' : 'clay'}>
          {A === B ? 'The same in both' : `${timeText(Math.abs(B - A))} ${B > A ? 'more' : 'less'} in B`}
        </Text>
      </View>
      <View ref={container} collapsable={false} className="gap-2">
        <Grid cellWidth={110}>
          <Side grow name="A" field={fieldA} isHeld={isHeldInA} />
          <Side grow name="B" field={fieldB} isHeld={isHeldInB} />
        </Grid>
        <MinutesNote field={fieldA} />
        <MinutesNote field={fieldB} />
      </View>
      <IconText icon="bar-chart-2">{evidence}</IconText>
      {!!notes && <IconText icon="edit-3">{notes}</IconText>}
      {!!action && <IconText icon="arrow-right">{action}</IconText>}
    </Card>
  );
}
