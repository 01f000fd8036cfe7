import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, WASHES, type IconName, type WashTone } from './icon';
import { Words } from './text';

export const Badge = ({ label, tone = 'ink', icon }: { label: string; tone?: WashTone; icon?: IconName }) => (
  <View className={clsx('max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-1', WASHES[tone])}>
    {icon && <Icon name={icon} tone={tone} size={14} />}
    <Words kind="caption" tone={tone} className="shrink">
      {label}
    </Words>
  </View>
);
