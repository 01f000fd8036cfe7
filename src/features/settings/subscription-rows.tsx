import { useState } from 'react';

import { LinkRow, ListRow } from '@/components/controls/list-row';
import { Badge } from '@/components/display/badge';
import { RowCard } from '@/components/layout/card';
import { showMessage } from '@/components/overlays/messages';
import { manageSubscription, restorePurchases, useAccess } from '@/state/subscription';

import { openPaywall } from '../paywall/gate';
import { STALE_MESSAGE, STORE_MESSAGES } from '../paywall/store-messages';

function report(answer: keyof typeof STORE_MESSAGES) {
  const message = STORE_MESSAGES[answer];
  if (message) showMessage(message);
}

export function SubscriptionRows() {
  const access = useAccess();
  const [isRestoring, setRestoring] = useState(false);

  async function restore() {
    setRestoring(true);
    report(await restorePurchases());
    setRestoring(false);
  }

  return (
    <RowCard>
      {access === 'free' && (
        <LinkRow
          icon="zap"
          label="Upgrade to Plus"
          detail="You are on the free plan"
          onPress={() => openPaywall()}
        />
      )}
      {access === 'stale' && (
        <ListRow icon="wifi-off" tone="warning" label="Weekvane Plus is paused" detail={STALE_MESSAGE} />
      )}
      {access === 'subscribed' && (
        <ListRow icon="zap" label="Weekvane Plus">
          <Badge tone="success" icon="check" label="Active" />
        </ListRow>
      )}
      {access !== 'free' && (
        <LinkRow
          icon="credit-card"
          label="Manage subscription"
          detail="Change or cancel it in the store"
          onPress={() => manageSubscription().then(report)}
        />
      )}
      <LinkRow
        icon="refresh-cw"
        label="Restore purchases"
        detail="Ask the store about your subscription"
        isBusy={isRestoring}
        onPress={restore}
      />
    </RowCard>
  );
}
