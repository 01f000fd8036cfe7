import { useEffect } from 'react';
import { AppState } from 'react-native';

import { tick } from '@/state/store';
import { checkEntitlement, watchEntitlement } from '@/state/subscription';

const CLOCK_CHECK_MS = 60_000;

/** Keeps today's date and the subscription current, at launch, on resume and while the app stays open. */
export function useUpkeep(): void {
  useEffect(() => {
    void checkEntitlement();
    const stopWatching = watchEntitlement();
    const clock = setInterval(tick, CLOCK_CHECK_MS);
    const resuming = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      tick();
      void checkEntitlement();
    });
    return () => {
      stopWatching();
      clearInterval(clock);
      resuming.remove();
    };
  }, []);
}
