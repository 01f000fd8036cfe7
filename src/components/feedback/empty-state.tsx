import { View } from 'react-native';

import { Button } from '../controls/button';
import { IconTile, type IconName } from '../display/icon';
import { Words } from '../display/text';

type Props = { icon: IconName; message: string; action: string; onPress: () => void };

export const NothingYet = ({ icon, message, action, onPress }: Props) => (
  <View className="items-center gap-3 px-4 py-5">
    <IconTile name={icon} isDisc />
    <Words tone="quiet" className="text-center">
      {message}
    </Words>
    <View className="max-w-full">
      <Button look="wash" size="small" label={action} onPress={onPress} />
    </View>
  </View>
);
