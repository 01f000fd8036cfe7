import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { showMessage } from '@/components/overlays/messages';

const TERMS_URL = process.env.EXPO_PUBLIC_TERMS_URL;
const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL;

const openPage = (url: string): void =>
  void openURL(url).catch(() => showMessage('That page could not be opened.'));

/** A build with no published policy shows the app's own account of what leaves the phone. */
export const openPrivacyPolicy = (): void =>
  PRIVACY_URL ? openPage(PRIVACY_URL) : router.navigate('/privacy');

/** Absent in a build with no published terms. */
export const openTerms = TERMS_URL ? () => openPage(TERMS_URL) : undefined;
