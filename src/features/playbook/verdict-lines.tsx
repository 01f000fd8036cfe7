import { View } from 'react-native';

import { PlanProgress } from '@/components/charts/bars';
import { Badge } from '@/components/display/badge';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { timeText } from '@/domain/format/durations';
import { verdictText } from '@/domain/format/labels';
import { isolateRtl } from '@/domain/format/text';
import type { AreaWeek } from '@/domain/history/playbook';
import type { ReviewArea } from '@/domain/model/entities';
import { testLengthText } from '@/domain/wording/playbook';

function FollowUp({ action, actionDone, testWeeks }: ReviewArea) {
  if (testWeeks) return <Text>{`${testLengthText(testWeeks)}${action && `: ${isolateRtl(action)}`}`}</Text>;
  if (!action) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text className="shrink">{action}</Text>
      {actionDone && <Badge tone="success" icon="check" label="Done" />}
    </View>
  );
}

/** One area's week as it was lived and judged. */
export const VerdictLines = ({ area, plannedMin, loggedMin, verdict, notes }: AreaWeek) => (
  <View className="gap-2">
    <PlanProgress label={area.name} loggedMin={loggedMin} plannedMin={plannedMin} colour={area.colour} />
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="detail">{`${timeText(loggedMin)} ${plannedMin > 0 ? `of ${timeText(plannedMin)}` : 'unplanned'}`}</Text>
      {verdict && <Text variant="detail">{verdictText(verdict)}</Text>}
    </View>
    {verdict && <FollowUp {...verdict} />}
    {!!verdict?.hypothesis && verdict.hypothesis !== area.hypothesis && (
      <IconText icon="help-circle">{`My guess then: ${verdict.hypothesis}`}</IconText>
    )}
    {verdict?.aiSuggested && <IconText icon="zap">From the AI draft</IconText>}
    {notes.map((note) => (
      <IconText key={note.id} icon="edit-3">
        {note.text}
      </IconText>
    ))}
  </View>
);
