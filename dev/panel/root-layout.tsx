import { RootLayout as ReleaseLayout } from '@/features/shell/root-layout';
import { provideBilling } from '@/state/subscription';

import { fakeBilling } from '../billing/fake-billing';
import { DevPanel } from './dev-panel';

provideBilling(fakeBilling);

/** Takes the release layout's place when metro.config.js is told to build with the developer tools. */
export const RootLayout = () => (
  <>
    <ReleaseLayout />
    <DevPanel />
  </>
);
