import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { trackScreen, type ScreenName } from '@/state/analytics';

// By route pattern, never by address, which can hold an id.
const SCREENS: Record<string, ScreenName> = {
  '(tabs)': 'week',
  '(tabs)/playbook': 'playbook',
  '(tabs)/playbook/area/[id]': 'area',
  '(tabs)/playbook/week/[id]': 'past_week',
  '(tabs)/settings': 'settings',
  welcome: 'welcome',
  setup: 'setup',
  log: 'log',
  'fill-in': 'fill_in',
  note: 'note',
  outcome: 'outcome',
  area: 'area',
  plan: 'plan',
  review: 'review',
  trends: 'trends',
  goal: 'goal',
  privacy: 'privacy',
  paywall: 'paywall',
};

export function ScreenTracker() {
  const screen = SCREENS[useSegments().join('/')];
  useEffect(() => {
    if (screen) trackScreen(screen);
  }, [screen]);
  return null;
}
