import { router, type ErrorBoundaryProps } from 'expo-router';

import { RowCard } from '@/components/card';
import { Screen } from '@/components/frames/screen';
import { LinkRow } from '@/components/list-row';
import { PageTitle } from '@/components/page-title';

import { exportRecords } from '../settings/data-flows';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const goHome = () => {
    router.replace('/');
    void retry();
  };
  return (
    <Screen>
      <PageTitle
        eyebrow="Something went wrong"
        title="That screen stopped"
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
