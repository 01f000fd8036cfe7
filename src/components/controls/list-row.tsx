import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconTile, type BackgroundTone, type IconName } from '../display/icon';
import { Transition } from '../display/motion';
import { Text } from '../display/text';
import { MOTION_MS } from '../theme/shape';
import { useIsCompact } from '../theme/widths';
import { Spinner } from './button';
import { Pressable } from './pressable';

type RowProps = { icon: IconName; label: string; detail?: string; tone?: BackgroundTone };

export const ListRow = ({ icon, label, detail, tone, children }: RowProps & { children?: ReactNode }) => (
  <View className="flex-row items-center gap-3 py-2.5">
    {!useIsCompact() && <IconTile name={icon} tone={tone} />}
    <View className="flex-1">
      <Text variant="heading" tone={tone === 'danger' ? 'danger' : 'ink'}>
        {label}
      </Text>
      {!!detail && <Text variant="detail">{detail}</Text>}
    </View>
    {children}
  </View>
);

export const LinkRow = ({
  onPress,
  isBusy,
  ...row
}: RowProps & { onPress: () => void; isBusy?: boolean }) => (
  <Pressable onPress={onPress} aria-busy={isBusy} disabled={isBusy}>
    <ListRow {...row}>
      {isBusy ? <Spinner tone="quiet" /> : <Icon name="chevron-right" tone="quiet" />}
    </ListRow>
  </Pressable>
);

/** The whole row is the switch, which makes it an easy target. */
export const SwitchRow = ({
  isOn,
  onChange,
  ...row
}: RowProps & { isOn: boolean; onChange: (isOn: boolean) => void }) => (
  <Pressable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
    <ListRow {...row}>
      <View
        className={clsx(
          'w-12 items-start rounded-full border-2 p-0.5',
          isOn ? 'border-clay bg-clay' : 'border-quiet bg-sunken',
        )}
      >
        <Transition
          property="transform"
          ms={MOTION_MS.step}
          style={{ transform: [{ translateX: isOn ? 20 : 0 }] }}
        >
          <View className={clsx('h-5 w-5 rounded-full', isOn ? 'bg-on-clay' : 'bg-quiet')} />
        </Transition>
      </View>
    </ListRow>
  </Pressable>
);
