import Constants from 'expo-constants';
import { router } from 'expo-router';

import { LinkRow, ListRow } from '@/components/controls/list-row';
import { Text } from '@/components/display/text';
import { RowCard } from '@/components/layout/card';
import { PageTitle, SectionTitle } from '@/components/layout/page-title';
import { showMessage } from '@/components/overlays/messages';
import { Screen } from '@/components/screens/screen';
import { fullDayText, WEEKDAY_NAMES } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { dayOfInstant } from '@/domain/model/calendar';
import { AI_PROVIDER, setAiConsent } from '@/state/ai';
import { useApp } from '@/state/store';

import { deleteEverything, exportRecords, restoreFromFile } from '../backup/flows';
import { useRecords } from '../common/use-records';
import { LegalButtons } from '../paywall/legal-buttons';
import { ReviewSettings } from '../reminder/review-settings';
import { AnalyticsRow } from './analytics-row';
import { SubscriptionRows } from './subscription-rows';

const dateOf = (instant: string) => fullDayText(dayOfInstant(instant));

function withdrawConsent() {
  setAiConsent(false);
  showMessage('Consent withdrawn. Weekvane will ask before it sends anything again.');
}

export function SettingsScreen() {
  const { goal } = useRecords();
  const aiConsentAt = useApp((state) => state.settings.aiConsentAt);
  const lastExportedAt = useApp((state) => state.settings.lastExportedAt);

  return (
    <Screen isUnderTabBar>
      <PageTitle eyebrow="Weekvane" title="Settings" />
      <RowCard>
        <LinkRow
          icon="flag"
          label="Edit goal"
          detail={`${goal.title} · ${timeText(goal.weeklyBudgetMin)} a week, from ${WEEKDAY_NAMES[goal.weekStartDay]}`}
          onPress={() => router.navigate('/goal')}
        />
      </RowCard>

      <SectionTitle>Weekly review</SectionTitle>
      <ReviewSettings />

      <SectionTitle>Subscription</SectionTitle>
      <SubscriptionRows />

      <SectionTitle>Your data</SectionTitle>
      <RowCard>
        <LinkRow
          icon="share"
          label="Export a backup"
          detail={lastExportedAt ? `Last made on ${dateOf(lastExportedAt)}` : 'None made yet'}
          onPress={exportRecords}
        />
        <LinkRow
          icon="download"
          label="Restore a backup"
          detail="Replaces the records on this phone"
          onPress={restoreFromFile}
        />
        <LinkRow
          icon="trash-2"
          tone="danger"
          label="Delete all data"
          detail="Start again from nothing"
          onPress={deleteEverything}
        />
      </RowCard>
      <Text variant="detail" className="px-1">
        Your records are only on this phone, and phone backups leave them out. Export a backup to keep a copy.
      </Text>

      <SectionTitle>Privacy</SectionTitle>
      <RowCard>
        <AnalyticsRow />
        {aiConsentAt ? (
          <LinkRow
            icon="zap-off"
            label="Withdraw AI consent"
            detail={`You allowed drafts by ${AI_PROVIDER} on ${dateOf(aiConsentAt)}`}
            onPress={withdrawConsent}
          />
        ) : (
          <ListRow
            icon="zap-off"
            tone="quiet"
            label="AI consent not given"
            detail="Weekvane will ask before your first draft"
          />
        )}
        <LinkRow
          icon="shield"
          label="What leaves this phone"
          detail="Nothing, unless you choose"
          onPress={() => router.navigate('/privacy')}
        />
      </RowCard>
      <LegalButtons />
      <Text variant="detail" className="text-center">{`Weekvane ${Constants.expoConfig?.version}`}</Text>
    </Screen>
  );
}
