import { View } from 'react-native';

import { Icon } from '@/components/display/icon';
import { Words } from '@/components/display/text';

export const AiSummary = ({ text }: { text: string }) => (
  <View role="group" aria-label="AI summary" className="gap-2 rounded-card bg-clay-wash p-4">
    <View className="flex-row items-center gap-1.5">
      <Icon name="zap" tone="clay" size={15} />
      <Words kind="eyebrow" tone="clay">
        AI summary
      </Words>
    </View>
    <Words selectable>{text}</Words>
    <Words kind="detail">Written by an AI model from your records. It can be wrong.</Words>
  </View>
);
