import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { namedDayText } from '@/domain/format/days';
import { comingReviewDays } from '@/domain/week/review-day';
import { CAN_REMIND, useReminderProblem, useReminderTime } from '@/state/reminders';
import { useToday } from '@/state/store';

import { useRecords } from '../common/use-records';
import { turnOnReminder } from './turn-on';

export function NextReviewCard() {
  const [day] = comingReviewDays(useRecords(), useToday(), 1);
  const time = useReminderTime();
  const { problem } = useReminderProblem();
  if (!day) return null;

  const willRemind = time !== undefined && !problem;
  return (
    <Card className="flex-row flex-wrap items-center">
      <View className="grow basis-[160px] flex-row items-center gap-2.5">
        <Icon name={CAN_REMIND ? 'bell' : 'calendar'} tone="clay" />
        <Text variant="detail" tone="ink" className="flex-1">
          {`Next review: ${namedDayText(day)}${willRemind ? ` at ${time}` : ''}`}
        </Text>
      </View>
      {CAN_REMIND && !willRemind && (
        <Button variant="chip" size="small" label="Remind me" onPress={turnOnReminder} />
      )}
    </Card>
  );
}
