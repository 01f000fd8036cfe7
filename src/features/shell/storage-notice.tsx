import { router } from 'expo-router';

import { Notice } from '@/components/feedback/notice';
import { isLoss, lossText } from '@/domain/backup/damage';
import { acceptDamage, loadRecords } from '@/state/launch';
import { saveSoon } from '@/state/saving';
import { useApp, useToday } from '@/state/store';

import { exportRecords } from '../backup/flows';

const RELOAD = { label: 'Reload', onPress: () => loadRecords() };

/** The most pressing thing that is wrong with storage. It is shown on every screen. */
export function StorageNotice() {
  const damage = useApp((state) => state.damage);
  const saveFailure = useApp((state) => state.saveFailure);
  const isOutdated = useApp((state) => state.isOutdated);
  const today = useToday();

  if (damage && isLoss(damage)) {
    return (
      <Notice
        isAlert
        tone="danger"
        icon="alert-triangle"
        message={`${lossText(damage, today)} Saving is paused.`}
        actions={[{ label: 'Options', onPress: () => router.navigate('/recovery') }]}
      />
    );
  }
  if (saveFailure) {
    const actions = [
      { label: 'Export', onPress: exportRecords },
      isOutdated ? RELOAD : { label: 'Save again', onPress: saveSoon },
    ];
    return (
      <Notice
        isAlert
        tone="danger"
        icon="alert-triangle"
        message={`Your latest changes are not saved. ${saveFailure}`}
        actions={actions}
      />
    );
  }
  if (!isOutdated && !damage) return null;
  return (
    <Notice
      isAlert
      tone="warning"
      icon="rotate-ccw"
      message={
        isOutdated
          ? 'Weekvane has saved from another window. Reload this one, then check your last change.'
          : 'Storage was damaged, but your records are back. Check your last change.'
      }
      actions={[isOutdated ? RELOAD : { label: 'OK', onPress: acceptDamage }]}
    />
  );
}
