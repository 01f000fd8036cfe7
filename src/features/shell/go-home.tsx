import { Redirect } from 'expo-router';

import { useApp } from '@/state/store';

export function GoHome() {
  const weekState = useApp((state) => state.records?.open.state);
  const hasSetupDraft = useApp((state) => state.setupDraft !== undefined);
  if (weekState === undefined) return <Redirect href={hasSetupDraft ? '/setup' : '/welcome'} />;
  return <Redirect href={weekState === 'planning' ? '/setup' : '/'} />;
}
