import { Button } from '@/components/controls/button';
import { DecisionPicker } from '@/components/controls/decision';
import { Text } from '@/components/display/text';
import { FieldNote, Input } from '@/components/fields/text-field';
import { timeText } from '@/domain/format/durations';
import { DECISION_WORDS, verdictText } from '@/domain/format/labels';
import { MAX_LENGTH } from '@/domain/model/limits';
import type { Records } from '@/domain/model/records';
import { answerArea, answersOf, type Answer } from '@/domain/review/answers';
import { hintFor, takeHints, untakenHints } from '@/domain/review/hints';
import { areaTime } from '@/domain/week/totals';
import { hintReason } from '@/domain/wording/hints';

import { dispatch, dispatchDecision } from '../common/dispatch';
import { AnswerCard } from './answer-card';

function recap(records: Records, answer: Answer): string | undefined {
  const { impact, hypothesisCheck } = answer;
  const hint = hintFor(records, answer);
  if (hint) return `Hint: ${DECISION_WORDS[hint.decision]} · ${hintReason(hint)}`;
  return impact && hypothesisCheck && verdictText({ impact, hypothesisCheck });
}

export function DecideStep({ records }: { records: Records }) {
  const answers = answersOf(records);
  const areHintsTaken = untakenHints(records).length === 0;
  return (
    <>
      {/* It stays once used, so that the cards do not jump under the finger. */}
      {answers.some((answer) => hintFor(records, answer)) && (
        <Button
          variant="outline"
          size="small"
          icon={areHintsTaken ? 'check' : 'compass'}
          label={areHintsTaken ? 'Hints taken' : 'Take all hints'}
          onPress={() => dispatchDecision(takeHints, undefined)}
        />
      )}
      {answers.map((answer) => {
        const { area, decision, action = '' } = answer;
        return (
          <AnswerCard
            key={area.id}
            answer={answer}
            fields={['decision', 'action']}
            beside={
              <Text variant="detail">{`${timeText(areaTime(records.open, area).plannedMin)} planned`}</Text>
            }
          >
            <Text variant="detail" className="-mt-1.5">
              {recap(records, answer)}
            </Text>
            <DecisionPicker
              label={`Decision for ${area.name}`}
              value={decision}
              onChange={(chosen) => dispatchDecision(answerArea, { areaId: area.id, decision: chosen })}
            />
            <Input
              multiline
              label={`Action for ${area.name}`}
              placeholder="One action for next week"
              maxLength={MAX_LENGTH.action}
              value={action}
              onChangeText={(text) => dispatch(answerArea, { areaId: area.id, action: text })}
            />
            {action.length === MAX_LENGTH.action && (
              <FieldNote error={`An action holds ${MAX_LENGTH.action} characters, and this one is full.`} />
            )}
          </AnswerCard>
        );
      })}
    </>
  );
}
