import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, TONE_BACKGROUNDS, type BackgroundTone, type IconName } from './icon';
import { Text } from './text';

export const Badge = ({
  label,
  tone = 'ink',
  icon,
}: {
  label: string;
  tone?: BackgroundTone;
  icon?: IconName;
}) => (
  <View
    className={clsx(
      'max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-1',
      TONE_BACKGROUNDS[tone],
    )}
  >
    {icon && <Icon name={icon} tone={tone} size={14} />}
    <Text variant="caption" tone={tone} className="shrink">
      {label}
    </Text>
  </View>
);
