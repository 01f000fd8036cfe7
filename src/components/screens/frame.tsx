import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';

import { outOfReach } from '../accessibility/assistive';
import { MessageBar } from '../overlays/message-bar';
import { QuestionHost } from '../overlays/questions';

/** Props that take a view out of reach while another screen covers it. That restyles it whole, so it waits a frame. */
export function useOutOfReach(): ViewProps {
  const isCovered = !useIsFocused();
  return outOfReach(useDeferredValue(isCovered) && isCovered);
}

/** What screens and sheets share: room for the keyboard and, while in front, the messages and questions. */
export function Frame({ messagesAbove, children, ...view }: ViewProps & { messagesAbove: number }) {
  const isInFront = useIsFocused();
  const whenCovered = useOutOfReach();
  return (
    <View {...view} {...whenCovered}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end">
          {children}
          {isInFront && <MessageBar above={messagesAbove} />}
        </View>
      </KeyboardAvoidingView>
      {isInFront && <QuestionHost />}
    </View>
  );
}
