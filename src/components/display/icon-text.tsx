import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Words, type Tone } from './text';

/** A quiet line with an icon. */
export const Aside = ({
  icon,
  tone = 'quiet',
  children,
}: {
  icon: IconName;
  tone?: Tone;
  children: ReactNode;
}) => (
  <View className="shrink flex-row gap-2">
    <View className="pt-0.5">
      <Icon name={icon} tone={tone} size={15} />
    </View>
    <Words kind="detail" tone={tone} className="shrink">
      {children}
    </Words>
  </View>
);
