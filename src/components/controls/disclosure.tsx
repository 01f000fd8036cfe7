import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../display/icon';
import { Pressable } from './pressable';

/** A summary that a tap opens up. */
export function Disclosure({ summary, children }: { summary: ReactNode; children: ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <View className="gap-2">
      <Pressable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="flex-row items-center gap-2"
      >
        <View className="flex-1">{summary}</View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="quiet" />
      </Pressable>
      {isOpen && children}
    </View>
  );
}
