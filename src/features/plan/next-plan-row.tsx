import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { DecisionBadge, DecisionPicker } from '@/components/controls/decision';
import { Pressable } from '@/components/controls/pressable';
import { AreaName } from '@/components/display/area-name';
import { Text } from '@/components/display/text';
import { timeText } from '@/domain/format/durations';
import { DECISION_WORDS } from '@/domain/format/labels';
import { withdrawArea } from '@/domain/goal/areas';
import type { Decision, FocusArea } from '@/domain/model/entities';
import type { Command } from '@/domain/model/records';
import type { Remedy } from '@/domain/plan/explanation';
import { editNextPlan, leaveRestUnplanned, spreadCut } from '@/domain/plan/next-plan';
import { answerArea } from '@/domain/review/answers';

import { dispatch, dispatchDecision } from '../common/dispatch';
import { MinutesEditor } from './minutes-editor';

const REMEDIES: Record<Remedy | 'withdraw', { label: string; command: Command<string> }> = {
  leaveUnplanned: { label: 'Leave the rest unplanned', command: leaveRestUnplanned },
  spreadCut: { label: 'Spread the cut', command: (records, _, now) => spreadCut(records, undefined, now) },
  withdraw: { label: 'Take off the plan', command: withdrawArea },
};

type Props = {
  area: FocusArea;
  decision: Decision;
  plannedMin: number;
  budgetMin: number;
  explanation: string;
  isJoining: boolean;
  remedy?: Remedy;
};

export function NextPlanRow({
  area,
  decision,
  plannedMin,
  budgetMin,
  explanation,
  isJoining,
  remedy,
}: Props) {
  const [isDeciding, setDeciding] = useState(false);

  function decide(chosen: Decision) {
    setDeciding(false);
    void dispatchDecision(answerArea, { areaId: area.id, decision: chosen });
  }

  const badge = isJoining ? (
    <DecisionBadge decision={decision} />
  ) : (
    <Pressable
      aria-label={`${DECISION_WORDS[decision]}. Change the decision for ${area.name}`}
      aria-expanded={isDeciding}
      onPress={() => setDeciding(!isDeciding)}
      className="justify-center"
    >
      <DecisionBadge decision={decision} />
    </Pressable>
  );
  const offers = [remedy, isJoining ? ('withdraw' as const) : undefined].flatMap((offer) =>
    offer ? REMEDIES[offer] : [],
  );
  const below = (
    <>
      {isDeciding && (
        <View className="pt-1.5">
          <DecisionPicker label={`Decision for ${area.name}`} value={decision} onChange={decide} />
        </View>
      )}
      {offers.map(({ label, command }) => (
        <View key={label} className="items-start">
          <Button variant="link" size="compact" label={label} onPress={() => dispatch(command, area.id)} />
        </View>
      ))}
    </>
  );

  if (decision === 'stop') {
    return (
      <View role="group" aria-label={area.name} className="pb-3 pt-2">
        <AreaName area={area}>
          {badge}
          <Text variant="heading" tone="quiet" className="w-[82px] text-center">
            {timeText(0)}
          </Text>
        </AreaName>
        <Text variant="detail">{explanation}</Text>
        {below}
      </View>
    );
  }
  return (
    <MinutesEditor
      area={area}
      plannedMin={plannedMin}
      budgetMin={budgetMin}
      plan={editNextPlan}
      explanation={explanation}
      badge={badge}
    >
      {below}
    </MinutesEditor>
  );
}
