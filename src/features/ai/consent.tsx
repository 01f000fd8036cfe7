import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { Dialog } from '@/components/overlays/dialog';
import type { Records, WeekRecord } from '@/domain/model/records';
import { hasAiConsent } from '@/domain/review/draft-gate';
import { AI_PROVIDER, recordsToSend, setAiConsent, type DraftRecords } from '@/state/ai';
import { useApp } from '@/state/store';

import { openPrivacyPolicy } from '../common/legal-links';
import { WhatIsSent } from './what-is-sent';

const WHERE_IT_GOES = `These records go through our server to ${AI_PROVIDER}, only when you ask. You can withdraw this in Settings.`;

type Wording = { eyebrow: string; title: string; agree: string };

/** Something worth doing before the request, which the sheet then leads with. */
type Advice = { title: string; lead: string; label: string; onPress: () => void };

type Asking = {
  sent: DraftRecords;
  send: () => void;
  advice?: Advice;
  hasListGrown: boolean;
  isOpen: boolean;
  onHidden?: () => void;
};

/** `withConsent` sends at once if the user has agreed and there is no advice. Otherwise `sheet` shows what would go, and asks. */
export function useAiConsent({ eyebrow, title, agree }: Wording) {
  const [asking, setAsking] = useState<Asking>();
  const close = (onHidden?: () => void) => setAsking(asking && { ...asking, isOpen: false, onHidden });

  function withConsent(records: Records, weeks: WeekRecord[], send: () => void, advice?: Advice) {
    const { settings, today } = useApp.getState();
    if (hasAiConsent(settings) && !advice) return send();
    Keyboard.dismiss();
    const hasListGrown = settings.aiConsentAt !== undefined && !hasAiConsent(settings);
    setAsking({ sent: recordsToSend(records, weeks, today), send, advice, hasListGrown, isOpen: true });
  }

  function agreeAndSend() {
    if (!asking?.isOpen) return;
    close();
    setAiConsent(true);
    asking.send();
  }

  function finishClosing() {
    setAsking(undefined);
    asking?.onHidden?.();
  }

  const advice = asking?.advice;
  const sheet = asking && (
    <Dialog
      isOpen={asking.isOpen}
      eyebrow={eyebrow}
      title={advice?.title ?? title}
      lead={advice?.lead ?? WHERE_IT_GOES}
      onDismiss={() => close()}
      onHidden={finishClosing}
      footer={
        <>
          {advice && <Button label={advice.label} onPress={() => close(advice.onPress)} />}
          {!advice && <Button label={agree} onPress={agreeAndSend} />}
          <View className="flex-row flex-wrap justify-evenly">
            {advice && <Button variant="link" size="small" label={agree} onPress={agreeAndSend} />}
            <Button variant="link" size="small" label="Not now" onPress={() => close()} />
          </View>
        </>
      }
    >
      {advice && (
        <Text variant="detail" className="px-1">
          {WHERE_IT_GOES}
        </Text>
      )}
      {asking.hasListGrown && <Notice icon="info" message="This list has grown since you last agreed." />}
      <WhatIsSent sent={asking.sent} />
      <View className="-mt-3 items-start px-1">
        <Button
          variant="link"
          size="compact"
          label="Privacy policy"
          onPress={() => close(openPrivacyPolicy)}
        />
      </View>
    </Dialog>
  );
  return { withConsent, sheet };
}
