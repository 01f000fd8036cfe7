import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/button';
import { Pressable } from '@/components/controls/pressable';
import { SwipeRow } from '@/components/controls/swipe-row';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { TimelineItem } from '@/components/layout/timeline-item';
import { confirm } from '@/components/overlays/questions';
import { usePalette } from '@/components/theme/use-palette';
import { dayHeading } from '@/domain/format/days';
import { spokenTime, timeText } from '@/domain/format/durations';
import { amountText, countText } from '@/domain/format/numbers';
import type { Day } from '@/domain/model/calendar';
import type { FocusArea } from '@/domain/model/entities';
import { findArea, type Entry } from '@/domain/model/records';
import { deleteEntry, restoreEntries } from '@/domain/week/entries';
import type { EntryListDay, EntryListItem } from '@/domain/week/entry-list';

import { dispatch } from '../common/dispatch';
import { undoableDeletions } from '../common/undo-deletions';

type Context = { areas: FocusArea[]; unit: string; isClosed?: boolean };
type Shown = { area?: FocusArea; title: string; amount?: string; text?: string; spoken: string };

const KINDS = {
  timeLogs: { name: 'Log', sheet: '/log' },
  changeNotes: { name: 'Change note', sheet: '/note' },
  outcomeEntries: { name: 'Outcome', sheet: '/outcome' },
} as const;

function shownAs({ list, item }: Entry, { areas, unit }: Context): Shown {
  if (list === 'outcomeEntries') {
    const amount = amountText(item.value, item.formerMeasure?.measureUnit ?? unit);
    const text = item.formerMeasure && `Earlier measure: ${item.formerMeasure.measureName}`;
    return { title: 'Outcome', amount, text, spoken: `outcome, ${amount}` };
  }
  const area = findArea({ areas }, item.areaId);
  if (list === 'changeNotes') {
    return {
      area,
      title: area ? `Change · ${area.name}` : 'Change',
      text: item.text,
      spoken: `change note, ${item.text}`,
    };
  }
  const spoken = `log, ${spokenTime(item.minutes)} on ${area?.name}${item.note ? `, ${item.note}` : ''}`;
  return { area, title: area?.name ?? '', amount: timeText(item.minutes), text: item.note, spoken };
}

const offerUndo = undoableDeletions<Entry>();

function deleteWithUndo(entry: Entry) {
  if (!dispatch(deleteEntry, entry, 'delete_entry')) return;
  offerUndo(
    entry,
    (count) => `${count === 1 ? KINDS[entry.list].name : countText(count, 'record')} deleted.`,
    (entries) => dispatch(restoreEntries, entries),
  );
}

async function deleteAfterAsking(entry: Entry) {
  const question = {
    title: 'Delete this log?',
    message:
      'Its week is closed, so it cannot be added again. The week’s totals will change; its review stays as written.',
  };
  if (await confirm(question, { label: 'Delete log', variant: 'danger' }))
    dispatch(deleteEntry, entry, 'delete_entry');
}

const EntryText = ({ title, amount, text }: Shown) => (
  <View className="min-h-12 flex-1 justify-center gap-0.5 py-2 pl-3">
    <View className="flex-row flex-wrap justify-between gap-x-2">
      <Text variant="control" className="shrink">
        {title}
      </Text>
      {!!amount && <Text variant="amount">{amount}</Text>}
    </View>
    {!!text && <Text variant="detail">{text}</Text>}
  </View>
);

const SURFACE = 'flex-row items-start rounded-button border border-line bg-card';

// The list and item are separate props, so that a row is drawn again only when its own record changes.
const EntryRow = memo(function EntryRow({ areas, unit, isClosed, ...entry }: Entry & Context) {
  const shown = shownAs(entry, { areas, unit });
  const { quiet } = usePalette();
  const edit = () => router.navigate({ pathname: KINDS[entry.list].sheet, params: { id: entry.item.id } });
  const remove = () => (isClosed ? deleteAfterAsking(entry) : deleteWithUndo(entry));
  const deleteButton = (
    <View className="pt-0.5">
      <IconButton
        variant="link"
        tone="quiet"
        icon="trash-2"
        label={`Delete ${shown.spoken}`}
        onPress={remove}
      />
    </View>
  );

  return (
    <TimelineItem colour={shown.area?.colour ?? quiet}>
      {isClosed ? (
        <View className={SURFACE}>
          <EntryText {...shown} />
          {entry.list === 'timeLogs' ? deleteButton : <View className="w-11" />}
        </View>
      ) : (
        <SwipeRow id={entry.item.id} onEdit={edit} onDelete={remove}>
          <View className={SURFACE}>
            <Pressable grow aria-label={`Edit ${shown.spoken}`} onPress={edit} className="flex-row gap-4">
              <EntryText {...shown} />
              <View className="pt-4">
                <Icon name="edit-2" tone="quiet" size={16} />
              </View>
            </Pressable>
            {deleteButton}
          </View>
        </SwipeRow>
      )}
    </TimelineItem>
  );
});

const DayHeading = ({ date, loggedMin, today }: EntryListDay & { today: Day }) => (
  <View className="flex-row items-end justify-between gap-2 px-1 pb-1 pt-3">
    <Text role="heading" aria-level={3} variant="caption" tone="quiet" className="shrink">
      {dayHeading(date, today)}
    </Text>
    {loggedMin > 0 && (
      <Text variant="caption" tone="quiet">
        {timeText(loggedMin)}
      </Text>
    )}
  </View>
);

export const EntryListRow = ({ line, today, ...context }: Context & { line: EntryListItem; today: Day }) =>
  'day' in line ? <DayHeading {...line.day} today={today} /> : <EntryRow {...line.entry} {...context} />;
