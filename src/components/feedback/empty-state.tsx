import { View } from 'react-native';

import { Button } from '../controls/button';
import { IconTile, type IconName } from '../display/icon';
import { Text } from '../display/text';

type Props = { icon: IconName; message: string; action: string; onPress: () => void };

export const EmptyState = ({ icon, message, action, onPress }: Props) => (
  <View className="items-center gap-3 px-4 py-5">
    <IconTile name={icon} isRound />
    <Text tone="quiet" className="text-center">
      {message}
    </Text>
    <View className="max-w-full">
      <Button variant="tonal" size="small" label={action} onPress={onPress} />
    </View>
  </View>
);
