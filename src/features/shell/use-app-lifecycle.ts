import { useEffect } from 'react';
import { AppState } from 'react-native';

import { loadCharts } from '@/components/charts/lazy-charts';
import { evidenceFor } from '@/domain/history/evidence';
import { refreshClock, useApp } from '@/state/store';
import { checkEntitlement, watchEntitlement } from '@/state/subscription';

const CLOCK_CHECK_MS = 60_000;
// Late enough to stay out of the way of a quick log.
const WARM_UP_AFTER_MS = 3000;

/** Does ahead of time what the review and the Playbook would otherwise do on their first tap. */
function warmUp() {
  loadCharts();
  const { records } = useApp.getState();
  if (records) evidenceFor(records);
}

/** Keeps today's date and the subscription current, at launch, on resume and while the app stays open. */
export function useAppLifecycle(): void {
  useEffect(() => {
    void checkEntitlement();
    const stopWatching = watchEntitlement();
    const warming = setTimeout(warmUp, WARM_UP_AFTER_MS);
    const clock = setInterval(refreshClock, CLOCK_CHECK_MS);
    const resuming = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      refreshClock();
      void checkEntitlement();
    });
    return () => {
      stopWatching();
      clearTimeout(warming);
      clearInterval(clock);
      resuming.remove();
    };
  }, []);
}
