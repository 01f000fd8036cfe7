import '@/components/theme/styles.css';

import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { SwipeRoot } from '@/components/controls/swipe-row';
import { BannerContext } from '@/components/screens/screen';
import { startLoadingFonts } from '@/components/theme/font-files';
import { useAreFontsReady } from '@/components/theme/use-fonts';
import { launch, watchOtherWindows } from '@/state/launch';
import { useApp } from '@/state/store';

import { Navigator } from './navigator';
import { RecoveryScreen } from './recovery-screen';
import { StorageNotice } from './storage-notice';

void preventAutoHideAsync();
// They load while the router sets itself up.
startLoadingFonts();

const STORAGE_NOTICE = <StorageNotice />;

export function RootLayout() {
  const load = useApp((state) => state.load);
  const isReady = useAreFontsReady() && load.status !== 'loading';

  useEffect(() => {
    // It mounts again after a crash, when reading storage would drop changes that are not saved yet.
    if (useApp.getState().load.status === 'loading') void launch();
    return watchOtherWindows();
  }, []);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SwipeRoot>
      <StatusBar style="auto" />
      <BannerContext value={STORAGE_NOTICE}>
        {load.status === 'unreadable' ? <RecoveryScreen reason={load.reason} /> : <Navigator />}
      </BannerContext>
    </SwipeRoot>
  );
}
