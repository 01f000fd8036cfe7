import { useState } from 'react';

import { LinkRow, ListRow } from '@/components/controls/list-row';
import { Badge } from '@/components/display/badge';
import { RowCard } from '@/components/layout/card';
import { manageSubscription, restorePurchases, useAccess } from '@/state/subscription';

import { openPaywall } from '../paywall/gate';
import { reportStoreAnswer, STORE_MESSAGES } from '../paywall/store-messages';

const LOCKED = {
  stale: { icon: 'wifi-off', label: 'Plus needs a connection' },
  held: { icon: 'pause-circle', label: 'Plus is on hold' },
  pending: { icon: 'clock', label: 'Purchase pending' },
} as const;

export function SubscriptionRows() {
  const access = useAccess();
  const [isRestoring, setRestoring] = useState(false);

  async function restore() {
    setRestoring(true);
    reportStoreAnswer(await restorePurchases());
    setRestoring(false);
  }

  return (
    <RowCard>
      {access === 'subscribed' && (
        <ListRow icon="zap" label="Weekvane Plus">
          <Badge tone="success" icon="check" label="Active" />
        </ListRow>
      )}
      {access !== 'subscribed' && access !== 'free' && (
        <ListRow tone="warning" {...LOCKED[access]} detail={STORE_MESSAGES[access]} />
      )}
      {access === 'free' && (
        <LinkRow
          icon="zap"
          label="Upgrade to Plus"
          detail="You are on the free plan"
          onPress={() => openPaywall()}
        />
      )}
      {/* Always offered: after a failed renewal, the App Store reports no subscription at all. */}
      <LinkRow
        icon="credit-card"
        label="Manage subscription"
        detail="Opens your account in the store"
        onPress={() => manageSubscription().then(reportStoreAnswer)}
      />
      <LinkRow
        icon="refresh-cw"
        label="Restore purchases"
        detail="If you already subscribe"
        isBusy={isRestoring}
        onPress={restore}
      />
    </RowCard>
  );
}
