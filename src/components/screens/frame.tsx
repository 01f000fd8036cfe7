import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';

import { inertProps } from '../accessibility/assistive';
import { MessageBar } from '../overlays/message-bar';
import { QuestionHost } from '../overlays/questions';

/** Props that make a view inert while another screen covers it. That restyles it whole, so it waits a frame. */
export function useInertWhenCovered(): ViewProps {
  const isCovered = !useIsFocused();
  return inertProps(useDeferredValue(isCovered) && isCovered);
}

/** What screens and sheets share: room for the keyboard and, while in front, the messages and questions. */
export function Frame({ messagesAbove, children, ...view }: ViewProps & { messagesAbove: number }) {
  const isFocused = useIsFocused();
  const whenCovered = useInertWhenCovered();
  return (
    <View {...view} {...whenCovered}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end">
          {children}
          {isFocused && <MessageBar above={messagesAbove} />}
        </View>
      </KeyboardAvoidingView>
      {isFocused && <QuestionHost />}
    </View>
  );
}
