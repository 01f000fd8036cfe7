import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Disclosure } from '@/components/controls/disclosure';
import { Icon, type IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { RowCard } from '@/components/layout/card';
import { Dialog } from '@/components/overlays/dialog';
import { timeText } from '@/domain/format/durations';
import { sumOf } from '@/domain/model/arithmetic';
import type { Records, WeekRecord } from '@/domain/model/records';
import { AI_PROVIDER, hasAiConsent, recordsToSend, setAiConsent, type DraftRecords } from '@/state/ai';

function countsOf({ weeks, areas, changeNotes }: DraftRecords): [IconName, string, number | string][] {
  const areaWeeks = weeks.flatMap((week) => week.areas);
  return [
    [
      'activity',
      'Outcome values, with your measure',
      weeks.filter((week) => week.outcome !== undefined).length,
    ],
    ['clock', 'Time per area', timeText(sumOf(areaWeeks, (area) => area.loggedMin))],
    ['target', 'Focus areas and guesses', areas.length],
    ['edit-3', 'Change notes', changeNotes.length],
    ['star', 'Impact ratings, past decisions', areaWeeks.filter((area) => area.impact).length],
  ];
}

const WhatIsSent = ({ sent }: { sent: DraftRecords }) => (
  <>
    <RowCard>
      {countsOf(sent).map(([icon, label, count]) => (
        <View key={label} accessible className="flex-row items-center gap-3 py-3">
          <Icon name={icon} tone="quiet" />
          <Text className="flex-1">{label}</Text>
          <Text variant="amount">{count}</Text>
        </View>
      ))}
    </RowCard>
    <View className="px-1">
      <Text variant="detail">Your goal’s title and the notes on your logs are never sent.</Text>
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

type Wording = { eyebrow: string; title: string; agree: string };

/** `withConsent` sends at once if the user has agreed before. Otherwise `sheet` shows what would go, and asks. */
export function useAiConsent({ eyebrow, title, agree }: Wording) {
  const [asking, setAsking] = useState<{ sent: DraftRecords; send: () => void; isOpen: boolean }>();
  const close = () => setAsking(asking && { ...asking, isOpen: false });

  function withConsent(records: Records, weeks: WeekRecord[], send: () => void) {
    if (hasAiConsent()) send();
    else setAsking({ sent: recordsToSend(records, weeks), send, isOpen: true });
  }

  function agreeAndSend() {
    if (!asking?.isOpen) return;
    close();
    setAiConsent(true);
    asking.send();
  }

  const sheet = asking && (
    <Dialog
      isOpen={asking.isOpen}
      eyebrow={eyebrow}
      title={title}
      lead={`These records go through our server to ${AI_PROVIDER}, only when you ask. You can withdraw this in Settings.`}
      onDismiss={close}
      onHidden={() => setAsking(undefined)}
      footer={
        <>
          <Button label={agree} onPress={agreeAndSend} />
          <Button variant="link" size="small" label="Not now" onPress={close} />
        </>
      }
    >
      <WhatIsSent sent={asking.sent} />
    </Dialog>
  );
  return { withConsent, sheet };
}
