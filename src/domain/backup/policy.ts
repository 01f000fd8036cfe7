import { pastReviews } from '../history/past-reviews';
import type { Settings } from '../model/entities';
import type { Records, StoredDocument } from '../model/records';
import { withoutPendingDraft } from '../review/draft';
import type { Backup } from './backup';

const REVIEWS_BEFORE_REMINDER = 4;

/** A restore replaces the records. The phone keeps its own id, entitlement and consents. */
export const restoredDocument = (backup: Backup, phone: Settings): StoredDocument => ({
  records: withoutPendingDraft(backup.records),
  settings: {
    ...phone,
    analyticsEnabled: phone.analyticsEnabled && backup.settings.analyticsEnabled,
    freeAiDraftUsed: phone.freeAiDraftUsed || backup.settings.freeAiDraftUsed,
    lastExportedAt: backup.exportedAt ?? backup.settings.lastExportedAt,
    reminderTime: backup.settings.reminderTime ?? phone.reminderTime,
  },
});

export const withdrawsConsent = (before: Settings, after: Settings): boolean =>
  (before.analyticsEnabled && !after.analyticsEnabled) || (!!before.aiConsentAt && !after.aiConsentAt);

/** From the fourth review without a backup, how many there have been. Otherwise nothing. */
export function unexportedReviews(
  { closed }: Pick<Records, 'closed'>,
  lastExportedAt?: string,
): number | undefined {
  const exportedMs = lastExportedAt ? Date.parse(lastExportedAt) : 0;
  const reviews = pastReviews(closed);
  const newestExported = reviews.findIndex(
    ({ completedAt }) => completedAt && Date.parse(completedAt) <= exportedMs,
  );
  const count = newestExported < 0 ? reviews.length : newestExported;
  return count >= REVIEWS_BEFORE_REMINDER ? count : undefined;
}
