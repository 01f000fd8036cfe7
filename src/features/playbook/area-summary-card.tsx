import { router } from 'expo-router';
import { View } from 'react-native';

import { DecisionBadge, DecisionStrip } from '@/components/controls/decision';
import { Pressable } from '@/components/controls/pressable';
import { AreaName } from '@/components/display/area-name';
import { Badge } from '@/components/display/badge';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { timeText } from '@/domain/format/durations';
import { DECISION_WORDS } from '@/domain/format/labels';
import { countText } from '@/domain/format/numbers';
import { areaSummary } from '@/domain/history/playbook';
import type { Decision, FocusArea } from '@/domain/model/entities';
import type { Records } from '@/domain/model/records';
import { lessonsOf } from '@/domain/wording/playbook';
import { useToday } from '@/state/store';

import { LessonLines } from './lesson-lines';

const DECISIONS_SHOWN = 8;
const LESSONS_SHOWN = 2;

function StandingBadge({ area, latest }: { area: FocusArea; latest?: Decision }) {
  if (!latest) return <Badge label="Not reviewed yet" />;
  return latest === 'stop' && area.status === 'active' ? (
    <Badge icon="rotate-ccw" label="Brought back" />
  ) : (
    <DecisionBadge decision={latest} />
  );
}

export function AreaSummaryCard({ records, area }: { records: Records; area: FocusArea }) {
  const summary = areaSummary(records, area, useToday());
  const { totalMin, weekCount, decisions } = summary;
  const recent = decisions.slice(-DECISIONS_SHOWN);
  const lessons = lessonsOf(summary).slice(0, LESSONS_SHOWN);
  return (
    <Pressable onPress={() => router.navigate({ pathname: '/playbook/area/[id]', params: { id: area.id } })}>
      <Card>
        <View className="gap-0.5">
          <AreaName area={area}>
            <StandingBadge area={area} latest={recent.at(-1)} />
            <Icon name="chevron-right" tone="quiet" />
          </AreaName>
          <Text variant="detail">
            {totalMin > 0 ? `${timeText(totalMin)} in ${countText(weekCount, 'week')}` : 'No time logged'}
          </Text>
        </View>
        {lessons.length > 0 ? (
          <LessonLines lessons={lessons} />
        ) : (
          !!area.hypothesis && <Text>{area.hypothesis}</Text>
        )}
        {recent.length > 0 && (
          <DecisionStrip
            decisions={Array.from({ length: DECISIONS_SHOWN }, (_, place) => recent[place])}
            label={`Recent decisions: ${recent.map((decision) => DECISION_WORDS[decision]).join(', ')}`}
          />
        )}
      </Card>
    </Pressable>
  );
}
