import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { FormField } from '@/components/fields/form-field';
import { KEYPADS } from '@/components/fields/text-field';
import { dayText, spanText } from '@/domain/format/days';
import { amountText, editableNumber } from '@/domain/format/numbers';
import { outcomeForm } from '@/domain/input/forms';
import { earlierDay } from '@/domain/model/calendar';
import { nextWeekSpan } from '@/domain/week/dates';
import { saveOutcome } from '@/domain/week/entries';
import { newestOutcome } from '@/domain/week/outcome';

import { amountHint } from '../common/input-hints';
import { EntrySheet, useEntryParams } from './entry-sheet';

export function OutcomeSheet() {
  const { records, entry, date, params } = useEntryParams('outcomeEntries');
  const { measureName, measureUnit } = entry?.formerMeasure ?? records.goal;
  const last = entry ? undefined : newestOutcome(records);
  const form = useForm({
    resolver: zodResolver(outcomeForm(measureUnit)),
    defaultValues: { value: editableNumber(entry?.value), date },
  });

  const day = earlierDay(useWatch({ control: form.control, name: 'date' }), params.today);
  const week = day > records.open.endDate ? nextWeekSpan(records, day) : records.open;

  return (
    <EntrySheet
      title={entry ? 'Edit outcome' : 'Record outcome'}
      lead={
        records.goal.resetsWeekly
          ? `Enter the total so far this week, ${spanText(week)}.`
          : 'Enter where the number stands, not how much it changed.'
      }
      params={params}
      form={form}
      command={saveOutcome}
      action="record_outcome"
    >
      {(save) => (
        <FormField
          control={form.control}
          name="value"
          label={measureName}
          hint={last && `Last recorded: ${amountText(last.value, measureUnit)} on ${dayText(last.date)}`}
          hintFor={amountHint(measureUnit)}
          autoFocus
          selectTextOnFocus
          onSubmitEditing={save}
          {...KEYPADS.number}
        />
      )}
    </EntrySheet>
  );
}
