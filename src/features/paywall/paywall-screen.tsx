import { openURL } from 'expo-linking';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/controls/button';
import { feelSuccess } from '@/components/controls/haptics';
import { Aside } from '@/components/display/icon-text';
import { Words } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { PageTitle } from '@/components/layout/page-title';
import { showMessage } from '@/components/overlays/messages';
import { goBack } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { counted } from '@/domain/format/numbers';
import type { Offer, StoreTrouble } from '@/domain/model/subscription';
import { checkEntitlement, loadOffer, restorePurchases, subscribe, useAccess } from '@/state/subscription';

import { useRecords } from '../common/use-records';
import { Benefits } from './benefits';
import { carryOnAfterPaywall } from './gate';
import { PlusPicture } from './plus-picture';
import { STALE_MESSAGE, STORE_MESSAGES } from './store-messages';

const TERMS_URL = process.env.EXPO_PUBLIC_TERMS_URL;
const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL;

const openPage = (url: string) => openURL(url).catch(() => showMessage('That page could not be opened.'));

const periodText = ({ period: { count, unit } }: Offer) => (count === 1 ? unit : counted(count, unit));

const Price = ({ offer }: { offer: Offer }) => (
  <Words kind="strong" tone="quiet" className="text-center">
    <Words kind="figure">{offer.price}</Words>
    {` every ${periodText(offer)}`}
  </Words>
);

const RenewalTerms = ({ offer }: { offer: Offer }) => (
  <Aside icon="repeat">
    {`Charged to your store account, and renewed every ${periodText(offer)} until you cancel. Cancel in the store at least a day before it renews.`}
  </Aside>
);

function useOffer() {
  const [offer, setOffer] = useState<Offer | StoreTrouble>();
  useEffect(() => {
    if (!offer) void loadOffer().then(setOffer);
  }, [offer]);
  return { offer, askAgain: () => setOffer(undefined) };
}

export function PaywallScreen() {
  const { benefit } = useLocalSearchParams<{ benefit?: string }>();
  const records = useRecords();
  const access = useAccess();
  const { offer, askAgain } = useOffer();
  const [working, setWorking] = useState<'buy' | 'restore'>();
  const [answer, setAnswer] = useState<string>();

  // However it came about: bought, restored, or a pending purchase approved.
  const isDone = useIsFocused() && access === 'subscribed';
  useEffect(() => {
    if (!isDone) return;
    feelSuccess();
    goBack();
    carryOnAfterPaywall();
  }, [isDone]);

  async function askStore(task: 'buy' | 'restore') {
    setWorking(task);
    setAnswer(undefined);
    setAnswer(STORE_MESSAGES[await (task === 'buy' ? subscribe() : restorePurchases())]);
    setWorking(undefined);
  }

  const trouble = typeof offer === 'string' ? offer : undefined;
  const message = answer ?? (trouble && STORE_MESSAGES[trouble]);
  const tryAgain = () => {
    setAnswer(undefined);
    askAgain();
    void checkEntitlement();
  };

  return (
    <Screen
      header={<IconButton icon="x" label="Close" onPress={goBack} />}
      footer={
        <>
          {!!message && <Notice isNews tone="test" icon="info" message={message} />}
          {typeof offer === 'object' && <Price offer={offer} />}
          {!trouble && (
            <Button
              label="Subscribe"
              isBusy={!offer || working === 'buy'}
              disabled={!!working}
              onPress={() => askStore('buy')}
            />
          )}
          {trouble && trouble !== 'unavailable' && <Button label="Try again" onPress={tryAgain} />}
          <Button
            look="link"
            size="small"
            label="Restore purchases"
            isBusy={working === 'restore'}
            disabled={!!working}
            onPress={() => askStore('restore')}
          />
        </>
      }
    >
      <PageTitle eyebrow="Weekvane Plus" title="See more in every week" />
      {access === 'stale' && <Notice tone="test" icon="wifi-off" message={STALE_MESSAGE} />}
      <PlusPicture />
      <Benefits records={records} wanted={benefit} />
      <View className="gap-2 px-1">
        <Aside icon="check">Logging, the weekly review, planning, your Playbook and backups stay free.</Aside>
        {typeof offer === 'object' && <RenewalTerms offer={offer} />}
        <View className="flex-row flex-wrap gap-x-5">
          {!!TERMS_URL && (
            <Button
              role="link"
              look="link"
              size="snug"
              label="Terms of Use"
              onPress={() => openPage(TERMS_URL)}
            />
          )}
          <Button
            role="link"
            look="link"
            size="snug"
            label="Privacy Policy"
            onPress={() => (PRIVACY_URL ? openPage(PRIVACY_URL) : router.navigate('/privacy'))}
          />
        </View>
      </View>
    </Screen>
  );
}
