import { useIsFocused } from 'expo-router';
import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';

import { outOfReach } from '../assistive';
import { MessageBar } from './message-bar';
import { QuestionHost } from './questions';

/** What screens and sheets share: room for the keyboard and, while in front, the messages and questions. */
export function Frame({ messagesAbove, children, ...view }: ViewProps & { messagesAbove: number }) {
  const isInFront = useIsFocused();
  return (
    <View {...view} {...outOfReach(!isInFront)}>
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
