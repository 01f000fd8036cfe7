import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Spinner } from './button';
import { Icon, IconTile, type IconName, type WashTone } from '../display/icon';
import { Eased } from '../display/motion';
import { useIsCramped } from '../theme/widths';
import { MOTION_MS } from '../theme/shape';
import { Touch } from './pressable';
import { Words } from '../display/text';

type RowProps = { icon: IconName; label: string; detail?: string; tone?: WashTone };

export const PlainRow = ({ icon, label, detail, tone, children }: RowProps & { children?: ReactNode }) => (
  <View className="flex-row items-center gap-3 py-2.5">
    {!useIsCramped() && <IconTile name={icon} tone={tone} />}
    <View className="flex-1">
      <Words kind="heading" tone={tone === 'stop' ? 'stop' : 'ink'}>
        {label}
      </Words>
      {!!detail && <Words kind="detail">{detail}</Words>}
    </View>
    {children}
  </View>
);

export const LinkRow = ({
  onPress,
  isBusy,
  ...row
}: RowProps & { onPress: () => void; isBusy?: boolean }) => (
  <Touch onPress={onPress} aria-busy={isBusy} disabled={isBusy}>
    <PlainRow {...row}>
      {isBusy ? <Spinner tone="quiet" /> : <Icon name="chevron-right" tone="quiet" />}
    </PlainRow>
  </Touch>
);

/** The whole row is the switch, which makes it an easy target. */
export const SwitchRow = ({
  isOn,
  onChange,
  ...row
}: RowProps & { isOn: boolean; onChange: (isOn: boolean) => void }) => (
  <Touch role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
    <PlainRow {...row}>
      <View
        className={clsx(
          'w-12 items-start rounded-full border-2 p-0.5',
          isOn ? 'border-clay bg-clay' : 'border-quiet bg-sunken',
        )}
      >
        <Eased
          property="transform"
          ms={MOTION_MS.step}
          style={{ transform: [{ translateX: isOn ? 20 : 0 }] }}
        >
          <View className={clsx('h-5 w-5 rounded-full', isOn ? 'bg-on-clay' : 'bg-quiet')} />
        </Eased>
      </View>
    </PlainRow>
  </Touch>
);
