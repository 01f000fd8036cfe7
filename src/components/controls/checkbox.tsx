import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { Pressable } from './pressable';

type Props = {
  label: string;
  detail?: string;
  isChecked: boolean;
  numberOfLines?: number;
  onChange: (isChecked: boolean) => void;
};

export const Checkbox = ({ label, detail, isChecked, numberOfLines, onChange }: Props) => (
  <Pressable
    role="checkbox"
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    className={clsx('flex-row items-center gap-2', !detail && 'py-2.5')}
  >
    <Icon name={isChecked ? 'check-circle' : 'circle'} tone={isChecked ? 'success' : 'quiet'} />
    <View className="flex-1">
      <Text
        variant={detail ? 'body' : 'detail'}
        tone={isChecked ? 'quiet' : 'ink'}
        numberOfLines={numberOfLines}
      >
        {label}
      </Text>
      {!!detail && <Text variant="detail">{detail}</Text>}
    </View>
  </Pressable>
);
