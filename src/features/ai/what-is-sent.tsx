import { View } from 'react-native';

import { Disclosure } from '@/components/controls/disclosure';
import { Icon, type IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { RowCard } from '@/components/layout/card';
import { useIsCompact } from '@/components/theme/widths';
import { timeText } from '@/domain/format/durations';
import { sumOf } from '@/domain/model/arithmetic';
import { NEVER_SENT, SENT_RECORDS } from '@/domain/wording/draft';
import type { DraftRecords } from '@/state/ai';

type Row = { icon: IconName; title: string; detail: string; amount: number | string };

function rowsOf({ weeks, areas, changeNotes }: DraftRecords): Row[] {
  const areaWeeks = weeks.flatMap((week) => week.areas);
  const answered = areaWeeks.filter((row) => row.impact ?? row.hypothesisCheck ?? row.decision ?? row.action);
  return [
    {
      ...SENT_RECORDS.outcomes,
      icon: 'activity',
      amount: weeks.filter((week) => week.outcome !== undefined).length,
    },
    { ...SENT_RECORDS.time, icon: 'clock', amount: timeText(sumOf(areaWeeks, (row) => row.loggedMin)) },
    { ...SENT_RECORDS.areas, icon: 'target', amount: areas.length },
    { ...SENT_RECORDS.notes, icon: 'edit-3', amount: changeNotes.length },
    { ...SENT_RECORDS.answers, icon: 'star', amount: answered.length },
  ];
}

function SentRow({ icon, title, detail, amount }: Row) {
  const isCompact = useIsCompact();
  return (
    <View accessible className="flex-row items-center gap-3 py-2.5">
      {!isCompact && <Icon name={icon} tone="quiet" />}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="control" className="shrink">
            {title}
          </Text>
          <Text variant="amount">{amount}</Text>
        </View>
        <Text variant="detail">{detail}</Text>
      </View>
    </View>
  );
}

export const WhatIsSent = ({ sent }: { sent: DraftRecords }) => (
  <>
    <RowCard>
      {rowsOf(sent).map((row) => (
        <SentRow key={row.title} {...row} />
      ))}
    </RowCard>
    <View className="px-1">
      <Text variant="detail">{NEVER_SENT}</Text>
      <Disclosure
        summary={
          <Text variant="control" tone="clay">
            See exactly what is sent
          </Text>
        }
      >
        <Text selectable variant="detail" className="rounded-control bg-card p-3">
          {JSON.stringify(sent, null, 2)}
        </Text>
      </Disclosure>
    </View>
  </>
);
