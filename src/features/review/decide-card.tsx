import { View } from 'react-native';

import { InlineLink } from '@/components/controls/button';
import { DecisionPicker } from '@/components/controls/decision';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { LoggedOfPlanned } from '@/components/display/area-name';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { FieldNote, Input } from '@/components/fields/text-field';
import { timeText } from '@/domain/format/durations';
import { DECISION_WORDS, verdictText } from '@/domain/format/labels';
import { countText } from '@/domain/format/numbers';
import { lastAction } from '@/domain/history/actions';
import { steadyPatternFor } from '@/domain/history/evidence';
import type { TestInWeek } from '@/domain/history/tests';
import { MAX_LENGTH } from '@/domain/model/limits';
import { TEST_LENGTHS } from '@/domain/model/options';
import { rowFor, type Records } from '@/domain/model/records';
import { isOverTestCap, TEST_CAP_MINUTES } from '@/domain/plan/allocation';
import { previewRows } from '@/domain/plan/next-plan';
import { answerArea } from '@/domain/review/answering';
import type { Answer } from '@/domain/review/answers';
import { hintFor } from '@/domain/review/hints';
import { historyStrip } from '@/domain/review/history-strip';
import { areaTime } from '@/domain/week/totals';
import { patternText } from '@/domain/wording/evidence';
import { ACTION_PROMPTS, hintReason, testStatusText } from '@/domain/wording/review';

import { dispatch, dispatchDecision } from '../common/dispatch';
import { AnswerCard } from './answer-card';
import { HistoryStrip } from './history-strip';

const TestStatus = ({ test }: { test: TestInWeek }) => (
  <View accessible className="rounded-control bg-test-wash px-3 py-2">
    <Text variant="caption" tone="test">
      {testStatusText(test)}
    </Text>
    {!!test.criterion && <Text variant="detail" tone="ink">{`“${test.criterion}”`}</Text>}
  </View>
);

function TestLengths({ answer: { area, test, testWeeks } }: { answer: Answer }) {
  const weeksRun = test && !test.hasEnded ? test.weekNumber : 0;
  const options = TEST_LENGTHS.filter((weeks) => weeks > weeksRun).map((value) => ({
    value,
    label: countText(value, 'week'),
  }));
  return (
    <SegmentedControl
      label={`Length of the test for ${area.name}`}
      options={options}
      value={testWeeks}
      onChange={(weeks) => dispatch(answerArea, { areaId: area.id, testWeeks: weeks })}
    />
  );
}

function ActionField({
  answer: { area, decision = 'keep', action = '' },
  undone,
}: {
  answer: Answer;
  undone?: string;
}) {
  const write = (text: string) => dispatch(answerArea, { areaId: area.id, action: text });
  return (
    <>
      <Input
        multiline
        label={`Action for ${area.name}`}
        placeholder={ACTION_PROMPTS[decision]}
        maxLength={MAX_LENGTH.action}
        value={action}
        onChangeText={write}
      />
      {action.length === MAX_LENGTH.action && (
        <FieldNote error={`This action has reached its limit of ${MAX_LENGTH.action} characters.`} />
      )}
      {!!undone && !action && (decision === 'keep' || decision === 'grow') && (
        <InlineLink icon="rotate-ccw" label="Use the last action again" onPress={() => write(undone)} />
      )}
    </>
  );
}

function hintLine(records: Records, answer: Answer): string | undefined {
  const { impact, hypothesisCheck } = answer;
  const hint = hintFor(records, answer);
  if (hint) return `Hint: ${DECISION_WORDS[hint.decision]}. ${hintReason(hint)}`;
  return impact && hypothesisCheck && verdictText({ impact, hypothesisCheck });
}

/** One area's decision, under whatever its history has to say. */
export function DecideCard({ records, answer }: { records: Records; answer: Answer }) {
  const { area, decision, test, reason } = answer;
  const columns = historyStrip(records, answer);
  const pattern = steadyPatternFor(records, area);
  const last = lastAction(records, area);
  const preview = rowFor(previewRows(records), area.id)?.preview;
  return (
    <AnswerCard
      answer={answer}
      fields={['decision', 'action']}
      beside={<LoggedOfPlanned {...areaTime(records.open, area)} />}
    >
      {columns.length > 0 && <HistoryStrip area={area} columns={columns} />}
      {pattern && <IconText icon="bar-chart-2">{`${patternText(pattern)} · Steady`}</IconText>}
      {test && <TestStatus test={test} />}
      {last && !test && (
        <IconText
          icon={last.actionDone ? 'check-circle' : 'circle'}
        >{`${last.actionDone ? 'Done' : 'Not ticked'}: ${last.action}`}</IconText>
      )}
      <Text variant="detail">{hintLine(records, answer)}</Text>
      <DecisionPicker
        label={`Decision for ${area.name}`}
        value={decision}
        onChange={(chosen) => dispatchDecision(answerArea, { areaId: area.id, decision: chosen })}
      />
      {!!reason && (
        <IconText icon="zap" tone="clay">
          {reason}
        </IconText>
      )}
      {decision === 'test' && <TestLengths answer={answer} />}
      {preview && isOverTestCap(preview) && (
        <IconText
          icon="alert-triangle"
          tone="warning"
        >{`To fill your budget, this test will get ${timeText(preview.plannedMin)}, over its ${timeText(TEST_CAP_MINUTES)} cap. You can change that in the plan.`}</IconText>
      )}
      <ActionField answer={answer} undone={last?.actionDone ? undefined : last?.action} />
    </AnswerCard>
  );
}
