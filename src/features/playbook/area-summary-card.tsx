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
import type { FocusArea } from '@/domain/model/entities';
import type { Records } from '@/domain/model/records';

const DECISIONS_SHOWN = 8;

export function AreaSummaryCard({ records, area }: { records: Records; area: FocusArea }) {
  const { totalMin, weekCount, decisions } = areaSummary(records, area);
  const recent = decisions.slice(-DECISIONS_SHOWN);
  const latest = recent.at(-1);
  return (
    <Pressable onPress={() => router.navigate({ pathname: '/playbook/area/[id]', params: { id: area.id } })}>
      <Card>
        <View className="gap-0.5">
          <AreaName area={area}>
            {latest ? <DecisionBadge decision={latest} /> : <Badge label="Not reviewed yet" />}
            <Icon name="chevron-right" tone="quiet" />
          </AreaName>
          <Text variant="detail">
            {totalMin > 0 ? `${timeText(totalMin)} in ${countText(weekCount, 'week')}` : 'No time logged'}
          </Text>
        </View>
        {latest ? (
          <DecisionStrip
            decisions={Array.from({ length: DECISIONS_SHOWN }, (_, place) => recent[place])}
            label={`Recent decisions: ${recent.map((decision) => DECISION_WORDS[decision]).join(', ')}`}
          />
        ) : (
          !!area.hypothesis && <Text>{area.hypothesis}</Text>
        )}
      </Card>
    </Pressable>
  );
}
