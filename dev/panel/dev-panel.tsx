import { usePathname } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components/controls/button';
import { SwitchRow } from '@/components/controls/list-row';
import { RadioGroup } from '@/components/controls/radio-group';
import { FieldLabel } from '@/components/fields/text-field';
import { RowCard } from '@/components/layout/card';
import { Grid } from '@/components/layout/grid';
import { Dialog } from '@/components/overlays/dialog';
import { reportResult } from '@/features/common/dispatch';
import { swapDocument } from '@/state/saving';
import { useApp } from '@/state/store';

import { useFakeStore } from '../billing/fake-billing';
import { sampleHistory } from '../sample-history';

const PURCHASES = (['purchased', 'cancelled', 'failed', 'pending'] as const).map((value) => ({
  value,
  label: value,
}));
const HISTORIES = { '6 weeks': 6, '1 year': 52, '10 years': 520 };

export function DevPanel() {
  const [isOpen, setOpen] = useState(false);
  const { subscribed, held, online, nextPurchase } = useFakeStore();
  const { top } = useSafeAreaInsets();
  const close = () => setOpen(false);
  if (!['/welcome', '/settings'].includes(usePathname())) return null;

  async function loadHistory(closedWeeks: number) {
    close();
    const { today, settings } = useApp.getState();
    reportResult(await swapDocument({ records: sampleHistory({ today, closedWeeks }), settings }, 'replace'));
  }

  return (
    <View role="complementary" className="absolute right-4" style={{ top: top + 24 }}>
      <IconButton icon="tool" label="Developer tools" onPress={() => setOpen(true)} />
      <Dialog
        isOpen={isOpen}
        eyebrow="Not in a release"
        title="Developer tools"
        onDismiss={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <RowCard>
          <SwitchRow
            icon="zap"
            label="Subscribed"
            detail="What the fake store answers"
            isOn={subscribed}
            onChange={(isOn) => useFakeStore.setState({ subscribed: isOn })}
          />
          <SwitchRow
            icon="pause-circle"
            label="On hold"
            isOn={!!held}
            onChange={(isOn) => useFakeStore.setState({ held: isOn })}
          />
          <SwitchRow
            icon="wifi"
            label="Store online"
            isOn={online}
            onChange={(isOn) => useFakeStore.setState({ online: isOn })}
          />
        </RowCard>
        <FieldLabel label="A purchase ends as">
          <RadioGroup
            label="A purchase ends as"
            options={PURCHASES}
            cellWidth={100}
            value={nextPurchase}
            onChange={(value) => useFakeStore.setState({ nextPurchase: value })}
          />
        </FieldLabel>
        <FieldLabel label="Replace all records with a sample history">
          <Grid cellWidth={80}>
            {Object.entries(HISTORIES).map(([label, weeks]) => (
              <Button
                key={label}
                grow
                variant="chip"
                size="compact"
                label={label}
                onPress={() => loadHistory(weeks)}
              />
            ))}
          </Grid>
        </FieldLabel>
      </Dialog>
    </View>
  );
}
