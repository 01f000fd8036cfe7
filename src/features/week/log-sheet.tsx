import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { AreaField } from '@/components/fields/area-field';
import { FormField } from '@/components/fields/form-field';
import { KEYPADS } from '@/components/fields/text-field';
import { timeText } from '@/domain/format/durations';
import { logForm } from '@/domain/input/forms';
import { choosableAreas, findArea } from '@/domain/model/records';
import { saveLog } from '@/domain/week/entries';

import { durationHint } from '../common/input-hints';
import { EntrySheet, useEntryParams } from './entry-sheet';

export function LogSheet() {
  const { records, entry, areaId, date, params } = useEntryParams('timeLogs');
  const areas = choosableAreas(records, entry?.areaId);
  const area = areas.length === 1 ? areas[0] : findArea({ areas }, entry?.areaId ?? areaId);
  const form = useForm({
    resolver: zodResolver(logForm),
    defaultValues: {
      areaId: area?.id ?? '',
      minutes: entry ? timeText(entry.minutes) : '',
      date,
      note: entry?.note ?? '',
    },
  });

  return (
    <EntrySheet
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
            autoFocus
            selectTextOnFocus
            onSubmitEditing={save}
            {...KEYPADS.time}
          />
        </>
      )}
    </EntrySheet>
  );
}
