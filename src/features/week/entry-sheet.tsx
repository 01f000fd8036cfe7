import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useFormState, type Path, type UseFormReturn } from 'react-hook-form';

import { announce } from '@/components/accessibility/assistive';
import { Button } from '@/components/controls/button';
import { tapHaptic } from '@/components/controls/haptics';
import { DayField } from '@/components/fields/day-field';
import { useSaveAndLeave } from '@/components/screens/leaving';
import { Sheet } from '@/components/screens/sheet';
import { earlierDay, laterDay, type Day } from '@/domain/model/calendar';
import type { Command, EntryList, WeekRecord } from '@/domain/model/records';
import { recordableDays, reviewableDays, type DayRange } from '@/domain/week/dates';
import type { ActionType } from '@/state/analytics';
import { run } from '@/state/commands';
import { readClock } from '@/state/store';

import { useRecords } from '../common/use-records';

type EntryParams = { id?: string; today: Day; range: DayRange };

/** What a sheet was opened for. The day is read once, so that it saves the date it shows even past midnight. */
export function useEntryParams<List extends EntryList>(list: List) {
  const { id, within, areaId } = useLocalSearchParams<{ id?: string; within?: 'review'; areaId?: string }>();
  const records = useRecords();
  const [{ today }] = useState(readClock);
  const entries: WeekRecord[List][number][] = records.open[list];
  const entry = entries.find((item) => item.id === id);
  const { min, max } = (within === 'review' ? reviewableDays : recordableDays)(records.open, today);
  const date = entry?.date ?? max;
  const params: EntryParams = {
    id: entry?.id,
    today,
    range: { min: earlierDay(min, date), max: laterDay(max, date) },
  };
  return { records, entry, areaId, date, params };
}

type Props<Typed extends { date: Day }, Read> = {
  title: string;
  lead?: string;
  params: EntryParams;
  form: UseFormReturn<Typed, unknown, Read>;
  command: Command<Read & { id?: string }>;
  action: ActionType;
  children: (save: () => void) => ReactNode;
  afterDate?: ReactNode;
};

/** What the log, change note and outcome sheets share: the date, saving, and the question before discarding. */
export function EntrySheet<Typed extends { date: Day }, Read>(props: Props<Typed, Read>) {
  const { title, lead, params, form, command, action, children, afterDate } = props;
  const dateName = 'date' as Path<Typed>;
  const { field, fieldState } = useController({ control: form.control, name: dateName });
  const saveAndLeave = useSaveAndLeave(useFormState({ control: form.control }).isDirty);

  const save = form.handleSubmit((values) =>
    saveAndLeave(() => {
      const saved = run(command, { ...values, id: params.id }, action);
      if (saved.ok) {
        tapHaptic();
        announce('Saved');
      } else {
        // The form has checked all but the date, whose rules depend on the week.
        form.setError(dateName, { message: saved.reason });
      }
      return saved.ok;
    }),
  );

  return (
    <Sheet title={title} lead={lead} takesFocus={false} footer={<Button label="Save" onPress={save} />}>
      {children(() => void save())}
      <DayField
        today={params.today}
        range={params.range}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {afterDate}
    </Sheet>
  );
}
