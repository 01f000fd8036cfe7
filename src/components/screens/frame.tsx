import { useIsFocused } from 'expo-router';
import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';

import { useInertWhenCovered } from '../accessibility/assistive';
import { MessageBar } from '../overlays/message-bar';
import { QuestionHost } from '../overlays/questions';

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
