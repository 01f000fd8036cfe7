import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { DecisionBadge, DecisionPicker } from '@/components/controls/decision';
import { Pressable } from '@/components/controls/pressable';
import { AreaName } from '@/components/display/area-name';
import { Text } from '@/components/display/text';
import { Prompt } from '@/components/feedback/prompt';
import { timeText } from '@/domain/format/durations';
import { DECISION_WORDS } from '@/domain/format/labels';
import { withdrawArea } from '@/domain/goal/areas';
import type { Decision, FocusArea } from '@/domain/model/entities';
import { editNextPlan } from '@/domain/plan/edits';
import type { PlanRow } from '@/domain/plan/next-plan';
import { takeOffer } from '@/domain/plan/offers';
import { answerArea } from '@/domain/review/answering';

import { dispatch, dispatchDecision } from '../common/dispatch';
import { MinutesEditor } from './minutes-editor';

type Props = {
  area: FocusArea;
  decision: Decision;
  plannedMin: number;
  budgetMin: number;
  explanation: string;
  role: PlanRow['role'];
  offerMessage?: string;
  offerLabel?: string;
};

export function NextPlanRow({
  area,
  decision,
  plannedMin,
  budgetMin,
  explanation,
  role,
  offerMessage,
  offerLabel,
}: Props) {
  const [isDeciding, setDeciding] = useState(false);

  function decide(chosen: Decision) {
    setDeciding(false);
    void dispatchDecision(answerArea, { areaId: area.id, decision: chosen });
  }

  const badge =
    role !== 'reviewed' ? (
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
  const below = (
    <>
      {isDeciding && (
        <View className="pt-1.5">
          <DecisionPicker label={`Decision for ${area.name}`} value={decision} onChange={decide} />
        </View>
      )}
      {!!offerLabel && (
        <Prompt message={offerMessage} label={offerLabel} onPress={() => dispatch(takeOffer, area.id)} />
      )}
      {role === 'joining' && (
        <View className="items-start">
          <Button
            variant="link"
            size="compact"
            label="Take off the plan"
            onPress={() => dispatch(withdrawArea, area.id)}
          />
        </View>
      )}
    </>
  );

  if (decision === 'stop') {
    return (
      <View role="group" aria-label={area.name} className="py-3">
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
