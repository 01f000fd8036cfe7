import { router } from 'expo-router';
import { View } from 'react-native';

import { AreaName } from '@/components/area-name';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { DecisionBadge, DecisionStrip } from '@/components/decision';
import { Icon } from '@/components/icon';
import { Touch } from '@/components/touch';
import { Words } from '@/components/words';
import type { FocusArea } from '@/domain/entities';
import { areaSummary } from '@/domain/playbook';
import type { Records } from '@/domain/records';
import { counted, DECISION_WORDS, timeText } from '@/domain/wording';

const DECISIONS_SHOWN = 8;

export function AreaSummaryCard({ records, area }: { records: Records; area: FocusArea }) {
  const { totalMin, weekCount, decisions } = areaSummary(records, area);
  const recent = decisions.slice(-DECISIONS_SHOWN);
  const latest = recent.at(-1);
  return (
    <Touch onPress={() => router.navigate({ pathname: '/playbook/area/[id]', params: { id: area.id } })}>
      <Card>
        <View className="gap-0.5">
          <AreaName area={area}>
            {latest ? <DecisionBadge decision={latest} /> : <Badge label="Not reviewed yet" />}
            <Icon name="chevron-right" tone="quiet" />
          </AreaName>
          <Words kind="detail">
            {totalMin > 0 ? `${timeText(totalMin)} in ${counted(weekCount, 'week')}` : 'No time logged'}
          </Words>
        </View>
        {latest ? (
          <DecisionStrip
            decisions={Array.from({ length: DECISIONS_SHOWN }, (_, place) => recent[place])}
            label={`Recent decisions: ${recent.map((decision) => DECISION_WORDS[decision]).join(', ')}`}
          />
        ) : (
          !!area.hypothesis && <Words>{area.hypothesis}</Words>
        )}
      </Card>
    </Touch>
  );
}
