import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';

/** A line of secondary text after an icon. */
export const IconText = ({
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
    <Text variant="detail" tone={tone} className="shrink">
      {children}
    </Text>
  </View>
);
