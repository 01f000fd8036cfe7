import { View } from 'react-native';

import { useAnnounced } from '../accessibility/use-announced';
import { Pressable } from '../controls/pressable';
import { FadeIn } from '../display/motion';
import { Text } from '../display/text';
import { SHADOWS } from '../theme/shape';
import { clearMessage, useMessage } from './messages';

/** Floats `above` points over wherever it is placed, and takes no room. */
export function MessageBar({ above }: { above: number }) {
  const { message } = useMessage();
  const role = useAnnounced(message?.text);
  if (!message) return null;

  const act = () => {
    clearMessage();
    message.action?.onPress();
  };
  return (
    <View className="absolute w-full max-w-column self-center px-4" style={{ bottom: above + 8 }}>
      <FadeIn>
        <View className="flex-row items-center rounded-button bg-ink pl-4" style={SHADOWS.floating}>
          <Text variant="control" tone="page" className="flex-1 py-3" role={role}>
            {message.text}
          </Text>
          <Pressable onPress={act} className="items-center justify-center px-4">
            <Text variant="amount" tone="page" className="underline">
              {message.action?.label ?? 'OK'}
            </Text>
          </Pressable>
        </View>
      </FadeIn>
    </View>
  );
}
