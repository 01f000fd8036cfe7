import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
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
import type { Access, Offer, StoreFailure } from '@/domain/model/subscription';
import {
  checkEntitlement,
  isSubscribed,
  loadOffer,
  manageSubscription,
  restorePurchases,
  subscribe,
  useAccess,
} from '@/state/subscription';

import { useRecords } from '../common/use-records';
import { Benefits } from './benefits';
import { resumeAfterPaywall } from './gate';
import { LegalButtons } from './legal-buttons';
import { PlusPicture } from './plus-picture';
import { canRetry, reportStoreAnswer, STORE_MESSAGES, type StoreAnswer } from './store-messages';

const periodText = ({ period: { count, unit } }: Offer) => (count === 1 ? unit : countText(count, unit));

const Price = ({ offer }: { offer: Offer }) => (
  <Text variant="strong" tone="quiet" className="text-center">
    <Text variant="figure">{offer.price}</Text>
    {` every ${periodText(offer)}`}
  </Text>
);

const RenewalTerms = ({ offer }: { offer: Offer }) => (
  <IconText icon="repeat">
    {`Plus renews every ${periodText(offer)} and is charged to your store account. To stop it, cancel at least a day before it renews.`}
  </IconText>
);

/** Asks for the price and, so that no subscriber is asked to subscribe, whether there is a subscription already. */
function useOffer() {
  const [offer, setOffer] = useState<Offer | StoreFailure>();
  useEffect(() => {
    if (offer) return;
    void Promise.all([loadOffer(), checkEntitlement()]).then(([loaded]) => setOffer(loaded));
  }, [offer]);
  return { offer, askAgain: () => setOffer(undefined) };
}

const STORE_TASKS = { buy: subscribe, restore: restorePurchases, manage: manageSubscription };
type StoreTask = keyof typeof STORE_TASKS;

/** Runs the store's tasks, and leaves the Paywall as soon as Plus is active, however that came about. */
function useCheckout(access: Access) {
  const [working, setWorking] = useState<StoreTask>();
  const [answer, setAnswer] = useState<StoreAnswer>();
  const lastTask = useRef<StoreTask>(undefined);

  const isDone = useIsFocused() && access === 'subscribed';
  useEffect(() => {
    if (!isDone) return;
    successHaptic();
    reportStoreAnswer(lastTask.current === 'restore' ? 'restored' : 'purchased');
    goBack();
    resumeAfterPaywall();
  }, [isDone]);

  async function askStore(task: StoreTask) {
    lastTask.current = task;
    setWorking(task);
    setAnswer(undefined);
    const outcome = await STORE_TASKS[task]();
    if (!isSubscribed()) setAnswer(outcome);
    setWorking(undefined);
  }

  return { working, answer, askStore, clearAnswer: () => setAnswer(undefined) };
}

export function PaywallScreen() {
  const { benefit } = useLocalSearchParams<{ benefit?: string }>();
  const records = useRecords();
  const access = useAccess();
  const { offer, askAgain } = useOffer();
  const { working, answer, askStore, clearAnswer } = useCheckout(access);

  const failure = typeof offer === 'string' ? offer : undefined;
  const message = (answer && STORE_MESSAGES[answer]) ?? (failure && STORE_MESSAGES[failure]);
  const whyLocked = access !== 'free' && access !== 'subscribed' && STORE_MESSAGES[access];
  const canBuy = !failure && access !== 'held';

  const running = (task: StoreTask) => ({
    isBusy: working === task || (task === 'buy' && !offer),
    disabled: !!working,
    onPress: () => askStore(task),
  });
  const tryAgain = () => {
    clearAnswer();
    askAgain();
  };

  return (
    <Screen
      header={<IconButton icon="x" label="Close" onPress={goBack} />}
      footer={
        <>
          {!!message && <Notice isAlert tone="warning" icon="info" message={message} />}
          {canBuy && typeof offer === 'object' && <Price offer={offer} />}
          {canBuy && <Button label="Subscribe" {...running('buy')} />}
          {access === 'held' ? (
            <Button label="Manage subscription" {...running('manage')} />
          ) : (
            failure && canRetry(failure) && <Button label="Try again" onPress={tryAgain} />
          )}
          <Button variant="link" size="small" label="Restore purchases" {...running('restore')} />
        </>
      }
    >
      <PageTitle eyebrow="Weekvane Plus" title="See more in every week" />
      {whyLocked && whyLocked !== message && (
        <Notice isAlert tone="warning" icon="lock" message={whyLocked} />
      )}
      {!whyLocked && <PlusPicture />}
      <Benefits records={records} wanted={benefit} />
      <View className="gap-2 px-1">
        <IconText icon="check">
          Logging, the weekly review, planning, your Playbook and backups stay free.
        </IconText>
        {typeof offer === 'object' && <RenewalTerms offer={offer} />}
        <LegalButtons />
      </View>
    </Screen>
  );
}
