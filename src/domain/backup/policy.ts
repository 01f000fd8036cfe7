import { pastReviews } from '../history/past-reviews';
import type { Settings } from '../model/entities';
import type { Records, StoredDocument } from '../model/records';
import { withoutPendingDraft } from '../review/draft';
import type { Backup } from './backup';

const REVIEWS_BETWEEN_REMINDERS = 4;

/** A restore replaces the records. The phone keeps its own id, entitlement and consents. */
export const restoredDocument = (backup: Backup, phone: Settings): StoredDocument => ({
  records: withoutPendingDraft(backup.records),
  settings: {
    ...phone,
    analyticsEnabled: phone.analyticsEnabled && backup.settings.analyticsEnabled,
    freeAiDraftUsed: phone.freeAiDraftUsed || backup.settings.freeAiDraftUsed,
    lastExportedAt: backup.exportedAt,
  },
});

/** After every fourth review without an export, how many there have been. Otherwise nothing. */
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
  return count > 0 && count % REVIEWS_BETWEEN_REMINDERS === 0 ? count : undefined;
}
