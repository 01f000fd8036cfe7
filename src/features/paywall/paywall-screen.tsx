import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/controls/button';
import { successHaptic } from '@/components/controls/haptics';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { PageTitle } from '@/components/layout/page-title';
import { goBack } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { countText } from '@/domain/format/numbers';
import type { Offer, StoreFailure } from '@/domain/model/subscription';
import { checkEntitlement, loadOffer, restorePurchases, subscribe, useAccess } from '@/state/subscription';

import { openPrivacyPolicy, openTerms } from '../common/legal-links';
import { useRecords } from '../common/use-records';
import { Benefits } from './benefits';
import { resumeAfterPaywall } from './gate';
import { PlusPicture } from './plus-picture';
import { STALE_MESSAGE, STORE_MESSAGES } from './store-messages';

const periodText = ({ period: { count, unit } }: Offer) => (count === 1 ? unit : countText(count, unit));

const Price = ({ offer }: { offer: Offer }) => (
  <Text variant="strong" tone="quiet" className="text-center">
    <Text variant="figure">{offer.price}</Text>
    {` every ${periodText(offer)}`}
  </Text>
);

const RenewalTerms = ({ offer }: { offer: Offer }) => (
  <IconText icon="repeat">
    {`Charged to your store account, and renewed every ${periodText(offer)} until you cancel. Cancel in the store at least a day before it renews.`}
  </IconText>
);

function useOffer() {
  const [offer, setOffer] = useState<Offer | StoreFailure>();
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
    successHaptic();
    goBack();
    resumeAfterPaywall();
  }, [isDone]);

  async function askStore(task: 'buy' | 'restore') {
    setWorking(task);
    setAnswer(undefined);
    setAnswer(STORE_MESSAGES[await (task === 'buy' ? subscribe() : restorePurchases())]);
    setWorking(undefined);
  }

  const failure = typeof offer === 'string' ? offer : undefined;
  const message = answer ?? (failure && STORE_MESSAGES[failure]);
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
          {!!message && <Notice isAlert tone="warning" icon="info" message={message} />}
          {typeof offer === 'object' && <Price offer={offer} />}
          {!failure && (
            <Button
              label="Subscribe"
              isBusy={!offer || working === 'buy'}
              disabled={!!working}
              onPress={() => askStore('buy')}
            />
          )}
          {failure && failure !== 'unavailable' && <Button label="Try again" onPress={tryAgain} />}
          <Button
            variant="link"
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
      {access === 'stale' && <Notice tone="warning" icon="wifi-off" message={STALE_MESSAGE} />}
      <PlusPicture />
      <Benefits records={records} wanted={benefit} />
      <View className="gap-2 px-1">
        <IconText icon="check">
          Logging, the weekly review, planning, your Playbook and backups stay free.
        </IconText>
        {typeof offer === 'object' && <RenewalTerms offer={offer} />}
        <View className="flex-row flex-wrap gap-x-5">
          {openTerms && (
            <Button role="link" variant="link" size="compact" label="Terms of Use" onPress={openTerms} />
          )}
          <Button
            role="link"
            variant="link"
            size="compact"
            label="Privacy Policy"
            onPress={openPrivacyPolicy}
          />
        </View>
      </View>
    </Screen>
  );
}
