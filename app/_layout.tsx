export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { RootLayout as default } from '@/features/shell/root-layout';

// A link to any other screen opens it over the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
