import { LinkRow } from '@/components/controls/list-row';
import { RowCard } from '@/components/layout/card';
import { PageTitle } from '@/components/layout/page-title';
import { showMessage } from '@/components/overlays/messages';
import { Screen } from '@/components/screens/screen';
import { exportRawData } from '@/state/backups';
import { loadRecords } from '@/state/launch';
import { useApp } from '@/state/store';

import { deleteEverything, restoreFromFile } from '../backup/flows';
import { reportResult } from '../common/dispatch';

async function tryAgain() {
  await loadRecords();
  if (useApp.getState().load.status === 'unreadable')
    showMessage('Still unreadable. Restarting the phone can help.');
}

export const RecoveryScreen = ({ reason }: { reason: string }) => (
  <Screen>
    <PageTitle
      eyebrow="Recovery"
      title="Your records did not open"
      lead={`${reason} Nothing has been changed or saved over.`}
    />
    <RowCard>
      <LinkRow
        icon="refresh-cw"
        label="Try again"
        detail="Storage sometimes fails only once"
        onPress={tryAgain}
      />
      <LinkRow
        icon="share"
        label="Export the raw data"
        detail="A copy of all that can be read"
        onPress={() => exportRawData().then(reportResult)}
      />
      <LinkRow
        icon="download"
        label="Restore a backup"
        detail="The unreadable data is set aside"
        onPress={restoreFromFile}
      />
      <LinkRow
        icon="trash-2"
        tone="danger"
        label="Start over"
        detail="Deletes all data on this phone"
        onPress={deleteEverything}
      />
    </RowCard>
  </Screen>
);
