import { Notice } from '@/components/feedback/notice';
import { unexportedReviews } from '@/domain/backup/policy';
import type { Records } from '@/domain/model/records';
import { useApp } from '@/state/store';

import { exportRecords } from './flows';

export function BackupReminder({ closed }: Pick<Records, 'closed'>) {
  const count = unexportedReviews(
    { closed },
    useApp((state) => state.settings.lastExportedAt),
  );
  if (!count) return null;
  return (
    <Notice
      tone="clay"
      icon="save"
      message={`${count} reviews are only on this phone. Export a backup to keep them safe.`}
      actions={[{ label: 'Export', onPress: exportRecords }]}
    />
  );
}
