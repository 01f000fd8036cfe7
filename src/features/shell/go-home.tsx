import { Redirect } from 'expo-router';

import { useApp } from '@/state/store';

export function GoHome() {
  const weekState = useApp((state) => state.records?.open.state);
  if (weekState === undefined) return <Redirect href="/welcome" />;
  return <Redirect href={weekState === 'planning' ? '/setup' : '/'} />;
}
