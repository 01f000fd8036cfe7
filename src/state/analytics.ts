import { phoneStore } from '@/storage/phone-store';
import { sendUsageEvent, type ActionType, type ScreenName } from '@/supabase/usage-events';

import { changeSettings } from './saving';
import { useApp } from './store';

export type { ActionType, ScreenName };

let currentScreen: ScreenName = 'week';

export function track(action: ActionType): void {
  const { analyticsEnabled, installId } = useApp.getState().settings;
  if (analyticsEnabled) sendUsageEvent({ installId, screen: currentScreen, action });
}

export function trackScreen(screen: ScreenName): void {
  currentScreen = screen;
  track('view');
}

export const setAnalytics = (analyticsEnabled: boolean): void => changeSettings({ analyticsEnabled });

/** What the next launch will find. */
export const isAnalyticsStoredOn = (): boolean => phoneStore.storedSettings()?.analyticsEnabled ?? false;
