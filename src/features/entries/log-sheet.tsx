import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { RadioGroup } from '@/components/controls/radio-group';
import { AreaField } from '@/components/fields/area-field';
import { FormField } from '@/components/fields/form-field';
import { KEYPADS } from '@/components/fields/text-field';
import { spokenTime, timeText } from '@/domain/format/durations';
import { usualLogLengths } from '@/domain/history/usual-time';
import { logForm } from '@/domain/input/forms';
import type { Day } from '@/domain/model/calendar';
import { choosableAreas, findArea } from '@/domain/model/records';
import { saveLog } from '@/domain/week/entries';
import { overfullDay } from '@/domain/week/slips';

import { durationHint } from '../common/input-hints';
import { EntrySheet, useEntryParams } from './entry-sheet';
import { lazyResolver } from './lazy-resolver';
import { confirmOverfullDay } from './queries';

export function LogSheet() {
  const { records, entry, areaId, date, params } = useEntryParams('timeLogs');
  const areas = choosableAreas(records, entry?.areaId);
  const area = areas.length === 1 ? areas[0] : findArea({ areas }, entry?.areaId ?? areaId);
  const lengths = usualLogLengths(records).map((minutes) => ({
    value: timeText(minutes),
    label: timeText(minutes),
    spoken: spokenTime(minutes),
  }));
  const form = useForm({
    resolver: lazyResolver(() => zodResolver(logForm)),
    defaultValues: {
      areaId: area?.id ?? '',
      minutes: entry ? timeText(entry.minutes) : '',
      date,
      note: entry?.note ?? '',
    },
  });

  async function query<Log extends { date: Day; minutes: number }>(log: Log) {
    const totalMin = overfullDay(records, { ...log, id: entry?.id });
    return !totalMin || (await confirmOverfullDay(log.date, totalMin)) ? log : undefined;
  }

  return (
    <EntrySheet
      query={query}
      title={entry ? 'Edit log' : 'Log time'}
      params={params}
      form={form}
      command={saveLog}
      action="log_time"
      afterDate={
        <FormField control={form.control} name="note" label="Note" placeholder="Optional" multiline />
      }
    >
      {(save) => (
        <>
          <Controller
            control={form.control}
            name="areaId"
            render={({ field, fieldState }) => (
              <AreaField
                areas={areas}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <FormField
            control={form.control}
            name="minutes"
            label="Time spent"
            placeholder="Minutes"
            hint="Such as 45, 1:30 or 1h 15m"
            hintFor={durationHint}
            // From the plus, the chips may be all that is needed, and a keyboard would cover them.
            autoFocus={!!(entry ?? areaId)}
            selectTextOnFocus
            onSubmitEditing={save}
            {...KEYPADS.time}
          />
          <Controller
            control={form.control}
            name="minutes"
            render={({ field }) => (
              <RadioGroup
                label="Usual lengths"
                options={lengths}
                cellWidth={62}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
    </EntrySheet>
  );
}
