import { View } from 'react-native';

import { PlanProgress } from '@/components/charts/bars';
import { Aside } from '@/components/display/icon-text';
import { Words } from '@/components/display/text';
import { timeText } from '@/domain/format/durations';
import { verdictText } from '@/domain/format/labels';
import type { AreaWeek } from '@/domain/history/playbook';

/** One area's week as it was lived and judged. */
export const VerdictLines = ({ area, plannedMin, loggedMin, verdict, notes }: AreaWeek) => (
  <View className="gap-2">
    <PlanProgress label={area.name} loggedMin={loggedMin} plannedMin={plannedMin} colour={area.colour} />
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Words kind="detail">{`${timeText(loggedMin)} ${plannedMin > 0 ? `of ${timeText(plannedMin)}` : 'unplanned'}`}</Words>
      {verdict && <Words kind="detail">{verdictText(verdict)}</Words>}
    </View>
    {!!verdict?.action && <Words>{verdict.action}</Words>}
    {!!verdict?.hypothesis && verdict.hypothesis !== area.hypothesis && (
      <Aside icon="help-circle">{`My guess then: ${verdict.hypothesis}`}</Aside>
    )}
    {verdict?.aiSuggested && <Aside icon="zap">From the AI draft</Aside>}
    {notes.map((note) => (
      <Aside key={note.id} icon="edit-3">
        {note.text}
      </Aside>
    ))}
  </View>
);
