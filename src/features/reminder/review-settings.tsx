import { View } from 'react-native';

import { ListRow, SwitchRow } from '@/components/controls/list-row';
import { RadioGroup } from '@/components/controls/radio-group';
import { Notice } from '@/components/feedback/notice';
import { TimePicker } from '@/components/fields/time-picker';
import { RowCard } from '@/components/layout/card';
import { WEEKDAY_NAMES } from '@/domain/format/days';
import { setReviewDay } from '@/domain/goal/goal';
import { DAYS_IN_WEEK } from '@/domain/model/calendar';
import { REVIEW_DAY_OFFSETS } from '@/domain/model/options';
import { CAN_REMIND, setReminderTime, useReminderProblem, useReminderTime } from '@/state/reminders';

import { dispatch } from '../common/dispatch';
import { useFromRecords } from '../common/use-records';
import { turnOnReminder } from './turn-on';

const PROBLEMS = {
  blocked: { message: 'Notifications are off for Weekvane, so it cannot remind you.', action: 'Allow' },
  failed: { message: 'The reminder could not be set.', action: 'Try again' },
};

function ReviewDayRow() {
  const { weekStartDay, reviewDayOffset = 0 } = useFromRecords((records) => records.goal);
  const dayName = (offset: number) => WEEKDAY_NAMES.at((weekStartDay - 1 + offset) % DAYS_IN_WEEK) ?? '';
  return (
    <View className="pb-3">
      <ListRow icon="calendar" label="Review day" detail={`Your week ends on ${dayName(0)}`} />
      <RadioGroup
        label="Review day"
        options={REVIEW_DAY_OFFSETS.map((value) => ({
          value,
          label: dayName(value).slice(0, 3),
          spoken: dayName(value),
        }))}
        cellWidth={52}
        value={reviewDayOffset}
        onChange={(offset) => dispatch(setReviewDay, offset)}
      />
    </View>
  );
}

export function ReviewSettings() {
  const time = useReminderTime();
  const { problem } = useReminderProblem();
  return (
    <>
      <RowCard>
        <ReviewDayRow />
        {CAN_REMIND && (
          <SwitchRow
            icon="bell"
            label="Remind me"
            detail="Once, on your review day"
            isOn={!!time}
            onChange={(isOn) => (isOn ? turnOnReminder() : setReminderTime(undefined))}
          />
        )}
        {!!time && <TimePicker label="Reminder time" value={time} onChange={setReminderTime} />}
      </RowCard>
      {!!time && problem && (
        <Notice
          tone="warning"
          icon="bell-off"
          message={PROBLEMS[problem].message}
          actions={[{ label: PROBLEMS[problem].action, onPress: turnOnReminder }]}
        />
      )}
    </>
  );
}
