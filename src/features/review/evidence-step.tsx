import { View } from 'react-native';

import { ScatterChart } from '@/components/charts/lazy-charts';
import { AreaName } from '@/components/display/area-name';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { Card, Divider } from '@/components/layout/card';
import { timeText } from '@/domain/format/durations';
import { percentText } from '@/domain/format/numbers';
import { comparableWeeks, evidenceFor, MIN_CLOSED_WEEKS, type AreaEvidence } from '@/domain/history/evidence';
import type { Goal } from '@/domain/model/entities';
import type { Records } from '@/domain/model/records';
import { currentDraftSummary } from '@/domain/review/draft';
import { hasCurrentMeasure } from '@/domain/week/outcome';
import {
  changeName,
  DISCLAIMER,
  outcomeSentence,
  PATTERN_WORDS,
  patternSentence,
} from '@/domain/wording/evidence';

import { AiSummary } from '../ai/ai-summary';
import { PatternWeeks } from './pattern-weeks';

const Strong = ({ children }: { children: string }) => <Text variant="amount">{children}</Text>;

function TimeLine({ loggedMin, plannedMin, ofPlan, share = 0 }: AreaEvidence) {
  if (loggedMin === 0)
    return (
      <Text variant="detail">{`No time logged · ${plannedMin > 0 ? `${timeText(plannedMin)} planned` : 'unplanned'}`}</Text>
    );
  return (
    <Text variant="detail">
      <Strong>{ofPlan === undefined ? timeText(loggedMin) : percentText(ofPlan)}</Strong>
      {ofPlan === undefined ? ' unplanned · ' : ' of plan · '}
      <Strong>{percentText(share)}</Strong>
      {' of your time'}
    </Text>
  );
}

function EvidenceCard({ goal, evidence }: { goal: Goal; evidence: AreaEvidence }) {
  const { area, pattern, sameWeek } = evidence;
  const sentence = pattern && patternSentence(goal, pattern);
  return (
    <Card role="group" aria-label={area.name}>
      <View className="gap-1">
        <AreaName area={area}>{pattern && <Badge label={PATTERN_WORDS[pattern.label]} />}</AreaName>
        <TimeLine {...evidence} />
      </View>
      {pattern && pattern.r !== null && (
        <ScatterChart
          pairs={pattern.pairs}
          unit={goal.measureUnit}
          changeName={changeName(goal, pattern)}
          colour={area.colour}
          showsTrend={!pattern.doubt}
        />
      )}
      {!!sentence && (
        <Text variant="detail" tone={pattern.doubt ? 'quiet' : 'ink'}>
          {sentence}
        </Text>
      )}
      {!!pattern?.pairs.length && (
        <View className="-my-2">
          <PatternWeeks goal={goal} pattern={pattern} />
        </View>
      )}
      {!!sameWeek?.pairs.length && (
        <>
          <Divider />
          <PatternWeeks goal={goal} pattern={sameWeek} isSecondary />
        </>
      )}
    </Card>
  );
}

export function EvidenceStep({ records }: { records: Records }) {
  const { goal, open } = records;
  const closedCount = comparableWeeks(records).length;
  const draftSummary = currentDraftSummary(records);

  return (
    <>
      <Text variant="detail" className="-mt-1 px-1">
        <Strong>{`${outcomeSentence(records)} `}</Strong>
        <Text variant="detail">{DISCLAIMER}</Text>
      </Text>
      {!!draftSummary && <AiSummary text={draftSummary} />}
      {evidenceFor(records).map((evidence) => (
        <EvidenceCard key={evidence.area.id} goal={goal} evidence={evidence} />
      ))}
      {closedCount < MIN_CLOSED_WEEKS && hasCurrentMeasure(goal, open) && (
        <Notice
          icon="clock"
          message={`After ${MIN_CLOSED_WEEKS} closed weeks, each area gets a picture of its time against this measure. You have ${closedCount}.`}
        />
      )}
    </>
  );
}
