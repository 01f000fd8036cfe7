import { View } from 'react-native';

import { Disclosure } from '@/components/controls/disclosure';
import { AreaName } from '@/components/display/area-name';
import { Badge } from '@/components/display/badge';
import { IconText } from '@/components/display/icon-text';
import { NO_STAT, Stats, timeStat, type Stat } from '@/components/display/stats';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { Card, Divider } from '@/components/layout/card';
import { dayText } from '@/domain/format/days';
import { percentText, signedText } from '@/domain/format/numbers';
import { comparableWeeks, evidenceFor, MIN_CLOSED_WEEKS, type AreaEvidence } from '@/domain/history/evidence';
import type { Records } from '@/domain/model/records';
import { progressOf } from '@/domain/review/answers';
import { readOutcome } from '@/domain/week/outcome';
import { DISCLAIMER, PATTERN_WORDS, patternSentence } from '@/domain/wording/evidence';
import { NO_PREVIOUS_WEEK } from '@/domain/wording/outcome';

import { AiSummary } from '../ai/ai-summary';
import { PatternWeeks } from './pattern-weeks';

function changeStat(records: Records): Stat {
  const { change, before, isFirstWeek } = readOutcome(records, records.open);
  if (change === undefined)
    return { ...NO_STAT, label: isFirstWeek ? NO_PREVIOUS_WEEK : 'change not recorded' };
  return {
    value: signedText(change),
    label: before && before.weeksAgo > 1 ? `overall since ${dayText(before.endDate)}` : 'outcome overall',
  };
}

function timeStats({ loggedMin, ofPlan, share = 0 }: AreaEvidence): Stat[] {
  return [
    ofPlan === undefined
      ? timeStat(loggedMin, 'unplanned')
      : { value: percentText(ofPlan), label: 'of plan' },
    loggedMin === 0
      ? { ...NO_STAT, label: 'no time logged' }
      : { value: percentText(share), label: 'of your time' },
  ];
}

export function EvidenceStep({ records }: { records: Records }) {
  const change = changeStat(records);
  const closedCount = comparableWeeks(records).length;
  const { draft } = progressOf(records);

  return (
    <>
      <View className="px-1">
        <IconText icon="info">{DISCLAIMER}</IconText>
      </View>
      {draft?.applied && <AiSummary text={draft.summary} />}
      {evidenceFor(records).map((evidence) => {
        const { area, pattern } = evidence;
        return (
          <Card key={area.id} role="group" aria-label={area.name}>
            <AreaName area={area}>{pattern && <Badge label={PATTERN_WORDS[pattern.label]} />}</AreaName>
            <Stats stats={[...timeStats(evidence), change]} />
            {pattern && (
              <>
                <Divider />
                <Disclosure summary={<Text variant="detail">{patternSentence(records.goal, pattern)}</Text>}>
                  <PatternWeeks pattern={pattern} />
                </Disclosure>
              </>
            )}
          </Card>
        );
      })}
      {closedCount < MIN_CLOSED_WEEKS && (
        <Notice
          icon="clock"
          message={`After ${MIN_CLOSED_WEEKS} closed weeks with this measure, this step also sets time beside the outcome across weeks. You have ${closedCount}.`}
        />
      )}
    </>
  );
}
