import { router, type ErrorBoundaryProps } from 'expo-router';

import { LinkRow } from '@/components/controls/list-row';
import { RowCard } from '@/components/layout/card';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/screens/screen';

import { exportRecords } from '../backup/flows';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const goHome = () => {
    router.replace('/');
    void retry();
  };
  return (
    <Screen>
      <PageTitle
        eyebrow="Something went wrong"
        title="That screen stopped working"
        lead="Your records are still on this phone."
      />
      <RowCard>
        <LinkRow icon="home" label="Back to This Week" detail="Carry on from the start" onPress={goHome} />
        <LinkRow
          icon="share"
          label="Export a backup"
          detail="In case it happens again"
          onPress={exportRecords}
        />
      </RowCard>
    </Screen>
  );
}
