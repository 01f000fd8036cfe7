import { showMessage } from '@/components/overlays/messages';
import { ask, confirm } from '@/components/overlays/questions';
import type { Backup } from '@/domain/backup/backup';
import { lossText } from '@/domain/backup/damage';
import { fullDayText } from '@/domain/format/days';
import { countText } from '@/domain/format/numbers';
import { listText } from '@/domain/format/text';
import { sumOf } from '@/domain/model/arithmetic';
import { dayOfInstant } from '@/domain/model/calendar';
import { allWeeks } from '@/domain/model/records';
import { deleteAllData, exportBackup, pickBackup, recordBackup, restoreBackup } from '@/state/backups';
import { useApp } from '@/state/store';

import { reportResult } from '../common/dispatch';

/** The share sheet closes in the same way when it is dismissed, so only the user can say that there is a backup. */
export async function exportRecords(): Promise<void> {
  const exported = await exportBackup();
  if (!exported.ok) return showMessage(exported.reason);
  const question = {
    title: 'Did you save the backup?',
    message: 'Keep the file somewhere besides this phone, such as your cloud drive or email.',
    dismiss: 'Not yet',
  };
  if (exported.value && (await confirm(question, { label: 'I saved it' }))) recordBackup(exported.value);
}

function contentsOf({ records, exportedAt, damage }: Backup): string {
  const weeks = allWeeks(records);
  const counts = [
    countText(weeks.length, 'week'),
    countText(records.areas.length, 'focus area'),
    countText(
      sumOf(weeks, (week) => week.timeLogs.length),
      'log',
    ),
    countText(
      sumOf(weeks, (week) => week.changeNotes.length),
      'change note',
    ),
  ];
  const source = exportedAt
    ? `This backup was made on ${fullDayText(dayOfInstant(exportedAt))}. It`
    : 'This raw data';
  const loss = damage ? lossText(damage, useApp.getState().today) : '';
  return `${source} holds ${listText(counts)}. ${loss}`.trim();
}

// A dialog rather than a passing message: the cause takes a moment to read.
const sayNotRestored = (reason: string) =>
  void ask(
    { title: 'Nothing was restored', message: `${reason} Your data is unchanged.`, dismiss: 'OK' },
    [],
  );

export async function restoreFromFile(): Promise<void> {
  const picked = await pickBackup();
  if (!picked.ok) return sayNotRestored(picked.reason);
  const backup = picked.value;
  if (!backup) return;

  const agreed = await (useApp.getState().records
    ? confirm(
        {
          title: 'Replace your data?',
          message: `${contentsOf(backup)} Restoring it replaces all records on this phone.`,
        },
        { label: 'Replace and restore', variant: 'danger' },
      )
    : confirm({ title: 'Restore this backup?', message: contentsOf(backup) }, { label: 'Restore' }));
  if (!agreed) return;

  const restored = await restoreBackup(backup);
  if (restored.ok) showMessage('Backup restored.');
  else sayNotRestored(restored.reason);
}

const DELETE_QUESTIONS = [
  {
    title: 'Delete all data?',
    message:
      'This removes your goal, focus areas, logs, notes and reviews from this phone. A subscription continues with the store until you cancel it there.',
    label: 'Delete all data',
  },
  {
    title: 'This cannot be undone',
    message: 'There is no other copy, unless you have exported a backup.',
    label: 'Delete everything for good',
    // A hurried second tap on the first red button then lands on “Keep my data”.
    dismissFirst: true,
  },
];

export async function deleteEverything(): Promise<void> {
  for (const { label, ...question } of DELETE_QUESTIONS) {
    if (!(await confirm({ ...question, dismiss: 'Keep my data' }, { label, variant: 'danger' }))) return;
  }
  if (reportResult(await deleteAllData())) showMessage('All data was deleted from this phone.');
}
