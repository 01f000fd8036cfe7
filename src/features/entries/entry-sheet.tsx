import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useFormState, type Path, type UseFormReturn } from 'react-hook-form';

import { announce } from '@/components/accessibility/assistive';
import { Button } from '@/components/controls/button';
import { tapHaptic } from '@/components/controls/haptics';
import { Notice } from '@/components/feedback/notice';
import { DayField } from '@/components/fields/day-field';
import { useSaveAndLeave } from '@/components/screens/leaving';
import { Sheet } from '@/components/screens/sheet';
import { afterReopening, reopenableWeeks } from '@/domain/confirm/reopen';
import { spanText } from '@/domain/format/days';
import { earlierDay, isDay, laterDay, type Day, type Span } from '@/domain/model/calendar';
import type { Command, EntryList } from '@/domain/model/records';
import { recordableDays, reviewableDays, type DayRange } from '@/domain/week/dates';
import { findEntry, isLocked } from '@/domain/week/entries';
import type { ActionType } from '@/state/analytics';
import { run } from '@/state/commands';
import { readClock, refreshClock, useToday } from '@/state/store';

import { useRecords } from '../common/use-records';

type EntryParams = {
  id?: string;
  today: Day;
  range: DayRange;
  /** The closed week that saving on this day would have to reopen. */
  closedWeekFor: (day: Day) => Span | undefined;
};

/** What a sheet was opened for. Its date is read once, so that it saves the day it shows; the range follows the clock. */
export function useEntryParams<List extends EntryList>(list: List) {
  const { id, within, areaId, day } = useLocalSearchParams<{
    id?: string;
    within?: 'review';
    areaId?: string;
    day?: Day;
  }>();
  const records = useRecords();
  const today = useToday();
  const entry = id ? findEntry(records, list, id) : undefined;
  const daysOn = within === 'review' ? reviewableDays : recordableDays;
  const [date] = useState(() => entry?.date ?? (isDay(day) ? day : daysOn(records, readClock().today).max));
  useEffect(() => void refreshClock(), []);

  const closedWeeks = within === 'review' ? [] : reopenableWeeks(records, today);
  const { min, max } = daysOn(records, today);
  const params: EntryParams = {
    id: entry?.id,
    today,
    range: {
      min: [min, date, closedWeeks[0]?.startDate ?? min].reduce(earlierDay),
      max: laterDay(max, date),
    },
    closedWeekFor: (picked) =>
      picked !== entry?.date && picked <= today && isLocked(records, list, picked, today)
        ? closedWeeks.findLast((week) => week.startDate <= picked)
        : undefined,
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
  /** Asks about a likely slip. It gives the values to save, or nothing to go on editing. */
  query?: (values: Read) => Promise<Read | undefined>;
  children: (save: () => void) => ReactNode;
  afterDate?: ReactNode;
};

/** What the log, change note and outcome sheets share: the date, saving, and the question before discarding. */
export function EntrySheet<Typed extends { date: Day }, Read>(props: Props<Typed, Read>) {
  const { title, lead, params, form, command, action, query, children, afterDate } = props;
  const dateName = 'date' as Path<Typed>;
  const { field, fieldState } = useController({ control: form.control, name: dateName });
  const saveAndLeave = useSaveAndLeave(useFormState({ control: form.control }).isDirty);
  const closedWeek = params.closedWeekFor(field.value);

  const save = form.handleSubmit(async (read) => {
    const values = query ? await query(read) : read;
    if (!values) return;
    saveAndLeave(() => {
      const saved = run(closedWeek ? afterReopening(command) : command, { ...values, id: params.id }, action);
      if (saved.ok) {
        tapHaptic();
        announce('Saved');
      } else {
        // The form has checked all but the date, whose rules depend on the week.
        form.setError(dateName, { message: saved.reason });
      }
      return saved.ok;
    });
  });

  const footer = <Button label={closedWeek ? 'Reopen and save' : 'Save'} onPress={save} />;
  return (
    <Sheet title={title} lead={lead} takesFocus={false} footer={footer}>
      {children(() => void save())}
      <DayField
        today={params.today}
        range={params.range}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {closedWeek && (
        <Notice
          isAlert
          icon="lock"
          message={`${spanText(closedWeek, params.today)} is closed. Reopening it keeps your answers and plan.`}
        />
      )}
      {afterDate}
    </Sheet>
  );
}
