import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { usePalette } from '@/components/theme/use-palette';
import { useApp } from '@/state/store';

import { ScreenTracker } from './screen-tracker';
import { useAppLifecycle } from './use-app-lifecycle';

const AS_SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 200,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

/** A route that is closed in the present state leads to the first one that is open. */
export function Navigator() {
  useAppLifecycle();
  const isSetUp = useApp(({ records }) => !!records && records.open.state !== 'planning');
  const isCleanInstall = useApp(({ records, setupDraft }) => !records && setupDraft === undefined);
  const isDamaged = useApp((state) => !!state.damage);
  const { page, ink, clay, line } = usePalette();
  const colors = {
    ...DefaultTheme.colors,
    background: page,
    card: page,
    text: ink,
    primary: clay,
    border: line,
  };

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors }}>
      <ScreenTracker />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSetUp}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="log" options={AS_SHEET} />
          <Stack.Screen name="note" options={AS_SHEET} />
          <Stack.Screen name="outcome" options={AS_SHEET} />
          <Stack.Screen name="area" options={AS_SHEET} />
          <Stack.Screen name="plan" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="fill-in" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="trends" />
          <Stack.Screen name="goal" />
          <Stack.Screen name="privacy" />
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />

          {/* A swipe from the edge would fight the sliders. */}
          <Stack.Screen name="review" options={{ animation: 'slide_from_bottom', gestureEnabled: false }} />
        </Stack.Protected>
        <Stack.Protected guard={isCleanInstall}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={!isSetUp}>
          <Stack.Screen name="setup" options={{ gestureEnabled: false }} />
        </Stack.Protected>
        <Stack.Protected guard={isDamaged}>
          <Stack.Screen name="recovery" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
