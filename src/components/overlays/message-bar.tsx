import { View } from 'react-native';

import { useAnnounced } from '../accessibility/use-announced';
import { Appear } from '../display/motion';
import { SHADOWS } from '../theme/shape';
import { Touch } from '../controls/pressable';
import { Words } from '../display/text';
import { clearMessage, useMessage } from './messages';

/** Floats `above` points over wherever it is placed, and takes no room. */
export function MessageBar({ above }: { above: number }) {
  const { message } = useMessage();
  const alert = useAnnounced(message?.text);
  if (!message) return null;

  const act = () => {
    clearMessage();
    message.action?.onPress();
  };
  return (
    <View className="absolute w-full max-w-column self-center px-4" style={{ bottom: above + 8 }}>
      <Appear>
        <View className="flex-row items-center rounded-button bg-ink pl-4" style={SHADOWS.floating}>
          <Words kind="control" tone="page" className="flex-1 py-3" {...alert}>
            {message.text}
          </Words>
          <Touch onPress={act} className="items-center justify-center px-4">
            <Words kind="amount" tone="page" className="underline">
              {message.action?.label ?? 'OK'}
            </Words>
          </Touch>
        </View>
      </Appear>
    </View>
  );
}
