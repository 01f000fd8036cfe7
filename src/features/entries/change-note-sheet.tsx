import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { AreaField } from '@/components/fields/area-field';
import { FormField } from '@/components/fields/form-field';
import { changeNoteForm } from '@/domain/input/forms';
import { choosableAreas } from '@/domain/model/records';
import { saveChangeNote } from '@/domain/week/entries';

import { EntrySheet, useEntryParams } from './entry-sheet';
import { lazyResolver } from './lazy-resolver';

const NO_AREA = { id: '', name: 'No area' };

export function ChangeNoteSheet() {
  const { records, entry, date, params } = useEntryParams('changeNotes');
  const areas = [NO_AREA, ...choosableAreas(records, entry?.areaId)];
  const form = useForm({
    resolver: lazyResolver(() => zodResolver(changeNoteForm)),
    defaultValues: { areaId: entry?.areaId ?? NO_AREA.id, text: entry?.text ?? '', date },
  });

  return (
    <EntrySheet
      title={entry ? 'Edit change note' : 'Note a change'}
      lead="Something new you tried or noticed. It comes up in your review."
      params={params}
      form={form}
      command={saveChangeNote}
      action="note_change"
    >
      {() => (
        <>
          <FormField control={form.control} name="text" label="What changed" multiline autoFocus />
          <Controller
            control={form.control}
            name="areaId"
            render={({ field }) => <AreaField areas={areas} value={field.value} onChange={field.onChange} />}
          />
        </>
      )}
    </EntrySheet>
  );
}
