import { Notice } from '@/components/feedback/notice';
import { dismissFallbackNotice } from '@/state/launch';
import { saveSoon } from '@/state/saving';
import { useApp } from '@/state/store';

import { exportRecords } from '../backup/flows';

export function StorageNotice() {
  const saveFailure = useApp((state) => state.saveFailure);
  const fellBack = useApp((state) => state.fellBack);

  if (saveFailure) {
    const actions = [
      { label: 'Export', onPress: exportRecords },
      { label: 'Save again', onPress: saveSoon },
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
  return (
    fellBack && (
      <Notice
        isAlert
        tone="warning"
        icon="rotate-ccw"
        message="The newest save could not be read, so this is the version before it. Check your last change."
        actions={[{ label: 'OK', onPress: dismissFallbackNotice }]}
      />
    )
  );
}
