import { View } from 'react-native';

import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';

export const AiSummary = ({ text }: { text: string }) => (
  <View role="group" aria-label="AI summary" className="gap-2 rounded-card bg-clay-wash p-4">
    <View className="flex-row items-center gap-1.5">
      <Icon name="zap" tone="clay" size={15} />
      <Text variant="eyebrow" tone="clay">
        AI summary
      </Text>
    </View>
    <Text selectable>{text}</Text>
    <Text variant="detail">Written by an AI model from your records. It can be wrong.</Text>
  </View>
);
