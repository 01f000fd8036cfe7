import { clsx } from 'clsx';
import { View } from 'react-native';

import { dayHeading, weekdayText } from '@/domain/format/days';
import { DAYS_IN_WEEK, type Day } from '@/domain/model/calendar';

import { Pressable } from '../controls/pressable';
import { Text } from '../display/text';
import { useTextScale } from '../theme/text-scale';
import { useTextWidth } from '../theme/widths';

const LEAST_CELL_WIDTH = 48;
// A card's padding, which the strip has no need of.
const EXTRA_WIDTH = 36;

export type StripDay = { day: Day; detail: string; spokenDetail?: string; isDisabled?: boolean };

type Choice = { today: Day; value: Day; onChange: (day: Day) => void };

function DayChip({ day, detail, spokenDetail, isDisabled, today, value, onChange }: StripDay & Choice) {
  const isChosen = day === value;
  return (
    <Pressable
      grow
      role="radio"
      aria-checked={isChosen}
      aria-label={[dayHeading(day, today), spokenDetail].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onChange(day)}
      className={clsx(
        'items-center justify-center rounded-control py-2',
        isChosen ? 'bg-ink' : 'bg-sunken',
        isDisabled && 'opacity-40',
      )}
    >
      <Text variant="caption" tone={isChosen ? 'page' : 'ink'}>
        {day === today ? 'Today' : weekdayText(day)}
      </Text>
      <Text variant="small" tone={isChosen ? 'page' : 'quiet'} className="text-center">
        {detail}
      </Text>
    </Pressable>
  );
}

/** A row of days to pick from. It wraps into even rows where they would be too narrow to tap. */
export function DayStrip({ days, ...choice }: Choice & { days: StripDay[] }) {
  const fitting = Math.floor((useTextWidth() + EXTRA_WIDTH / useTextScale()) / LEAST_CELL_WIDTH);
  const count = Math.max(days.length, Math.min(fitting, DAYS_IN_WEEK));
  const columns = Math.ceil(count / Math.ceil(count / fitting));
  const fillsOneRow = columns === days.length;
  return (
    <View
      role="radiogroup"
      aria-label="Day"
      className={clsx('flex-row', fillsOneRow ? 'gap-1' : '-m-0.5 flex-wrap')}
    >
      {days.map((day) =>
        fillsOneRow ? (
          <DayChip key={day.day} {...day} {...choice} />
        ) : (
          <View key={day.day} className="flex-row p-0.5" style={{ width: `${99.99 / columns}%` }}>
            <DayChip {...day} {...choice} />
          </View>
        ),
      )}
    </View>
  );
}
