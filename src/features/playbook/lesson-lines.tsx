import { View } from 'react-native';

import type { IconName } from '@/components/display/icon';
import { IconText } from '@/components/display/icon-text';
import type { Lesson } from '@/domain/wording/playbook';

const ICONS: Record<Lesson['topic'], IconName> = {
  stop: 'corner-down-right',
  guess: 'help-circle',
  tests: 'search',
  actions: 'check-square',
};

export const LessonLines = ({ lessons }: { lessons: Lesson[] }) => (
  <View className="gap-1.5">
    {lessons.map(({ topic, text }) => (
      <IconText key={topic} icon={ICONS[topic]} tone="ink">
        {text}
      </IconText>
    ))}
  </View>
);
