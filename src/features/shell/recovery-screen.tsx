import type { ReactNode } from 'react';

import { LinkRow } from '@/components/controls/list-row';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { RowCard } from '@/components/layout/card';
import { PageTitle } from '@/components/layout/page-title';
import { showMessage } from '@/components/overlays/messages';
import { BackButton } from '@/components/screens/leaving';
import { BannerContext, Screen } from '@/components/screens/screen';
import { lossText } from '@/domain/backup/damage';
import { exportRawData } from '@/state/backups';
import { acceptDamage, loadRecords } from '@/state/launch';
import { useApp, useToday } from '@/state/store';

import { deleteEverything, restoreFromFile } from '../backup/flows';
import { reportResult } from '../common/dispatch';
import { GoHome } from './go-home';

async function tryAgain() {
  await loadRecords();
  if (useApp.getState().load.status === 'unreadable')
    showMessage('Still unreadable. Restarting the phone can help.');
}

const Choices = ({ first }: { first: ReactNode }) => (
  <RowCard>
    {first}
    <LinkRow
      icon="download"
      label="Restore a backup"
      detail="Replaces the records on this phone"
      onPress={restoreFromFile}
    />
    <LinkRow
      icon="share"
      label="Export the raw data"
      detail="A copy to keep, or to restore from"
      onPress={() => exportRawData().then(reportResult)}
    />
    <LinkRow
      icon="trash-2"
      tone="danger"
      label="Start over"
      detail="Deletes all data on this phone"
      onPress={deleteEverything}
    />
  </RowCard>
);

/** In place of the app, when nothing could be read. */
export const RecoveryScreen = ({ reason }: { reason: string }) => (
  <Screen>
    <PageTitle
      eyebrow="Recovery"
      title="Your records did not open"
      lead={`${reason} Nothing has been changed or saved over.`}
    />
    <Choices
      first={
        <LinkRow
          icon="refresh-cw"
          label="Try again"
          detail="A second try sometimes works"
          onPress={tryAgain}
        />
      }
    />
  </Screen>
);

/** Reached from the notice, when the app has opened without some of its records. */
export function DamageScreen() {
  const damage = useApp((state) => state.damage);
  const today = useToday();
  if (!damage) return <GoHome />;
  return (
    <BannerContext value={null}>
      <Screen header={<BackButton />}>
        <PageTitle
          eyebrow="Recovery"
          title="Some records did not open"
          lead="The rest are here. Nothing has been saved over."
        />
        <Notice tone="warning" icon="alert-triangle" message={lossText(damage, today)} />
        <Choices
          first={
            <LinkRow
              icon="check"
              label="Carry on from here"
              detail="Keeps what opened and resumes saving"
              onPress={acceptDamage}
            />
          }
        />
        <Text variant="detail" className="px-1">
          Before you choose, close Weekvane and open it again. A second try sometimes works.
        </Text>
      </Screen>
    </BannerContext>
  );
}
