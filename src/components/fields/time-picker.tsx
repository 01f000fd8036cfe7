import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { momentOf, timeOf } from '@/domain/week/reminder';

import { LinkRow } from '../controls/list-row';

// The picker wants a date. On this one no clocks change, so every time of day exists.
const ANY_DAY = '2025-01-15';

type Props = { label: string; value: string; onChange: (time: string) => void };

/** A row for a time as `HH:mm`. It opens a wheel below itself on iOS, and the clock dialog on Android. */
export function TimePicker({ label, value, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  return (
    <>
      <LinkRow icon="clock" label={label} detail={value} onPress={() => setOpen(!isOpen)} />
      {isOpen && (
        <DateTimePicker
          mode="time"
          display={isWheel ? 'spinner' : 'default'}
          style={{ alignSelf: 'center', maxWidth: '100%' }}
          value={momentOf(ANY_DAY, value)}
          onValueChange={(_, moment) => {
            setOpen(isWheel);
            onChange(timeOf(moment));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
