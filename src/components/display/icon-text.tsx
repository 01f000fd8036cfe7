import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '../theme/text-scale';
import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';

const DETAIL_LINE_HEIGHT = 19;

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
    <Icon name={icon} tone={tone} size={15} style={{ lineHeight: DETAIL_LINE_HEIGHT * useTextScale() }} />
    <Text variant="detail" tone={tone} className="shrink">
      {children}
    </Text>
  </View>
);
