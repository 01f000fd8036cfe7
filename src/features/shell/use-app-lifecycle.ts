import { useEffect } from 'react';
import { AppState } from 'react-native';

import { loadCharts } from '@/components/charts/lazy-charts';
import { evidenceFor } from '@/domain/history/evidence';
import { syncReminders, useReminderTime, watchReminders, watchReminderTaps } from '@/state/reminders';
import { refreshClock, useApp } from '@/state/store';
import { checkEntitlement, watchEntitlement } from '@/state/subscription';

import { openReview } from '../common/open-review';

const CLOCK_CHECK_MS = 60_000;
// Late enough to stay out of the way of a quick log.
const WARM_UP_AFTER_MS = 3000;

/** Does what could wait at launch, and what the review and the Playbook would otherwise do on their first tap. */
function warmUp() {
  syncReminders();
  loadCharts();
  const { records } = useApp.getState();
  if (records) evidenceFor(records);
}

/** Keeps today's date, the subscription and the reminders current, at launch, on resume and while the app stays open. */
export function useAppLifecycle(): void {
  const hasReminder = useReminderTime() !== undefined;
  useEffect(() => (hasReminder ? watchReminderTaps(openReview) : undefined), [hasReminder]);

  useEffect(() => {
    void checkEntitlement();
    const stops = [watchEntitlement(), watchReminders()];
    const warming = setTimeout(warmUp, WARM_UP_AFTER_MS);
    const clock = setInterval(refreshClock, CLOCK_CHECK_MS);
    const resuming = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      refreshClock();
      void checkEntitlement();
      syncReminders();
    });
    return () => {
      stops.forEach((stop) => stop());
      clearTimeout(warming);
      clearInterval(clock);
      resuming.remove();
    };
  }, []);
}
