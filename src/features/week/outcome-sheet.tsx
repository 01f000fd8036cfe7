import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { FormField } from '@/components/fields/form-field';
import { KEYPADS } from '@/components/fields/text-field';
import { earlierDay } from '@/domain/calendar';
import { nextWeekSpan } from '@/domain/close-week';
import { saveOutcome } from '@/domain/entries';
import { outcomeForm } from '@/domain/forms';
import { newestOutcome } from '@/domain/outcome';
import { amountText, dayText, editableNumber, spanText } from '@/domain/wording';

import { echoAmount } from '../common/echo';
import { EntrySheet, useOpening } from './entry-sheet';

export function OutcomeSheet() {
  const { records, entry, date, opening } = useOpening('outcomeEntries');
  const { measureName, measureUnit } = entry?.formerMeasure ?? records.goal;
  const last = entry ? undefined : newestOutcome(records);
  const form = useForm({
    resolver: zodResolver(outcomeForm(measureUnit)),
    defaultValues: { value: editableNumber(entry?.value), date },
  });

  const day = earlierDay(useWatch({ control: form.control, name: 'date' }), opening.today);
  const week = day > records.open.endDate ? nextWeekSpan(records, day) : records.open;

  return (
    <EntrySheet
      title={entry ? 'Edit outcome' : 'Record outcome'}
      lead={
        records.goal.resetsWeekly
          ? `Enter the total so far this week, ${spanText(week)}.`
          : 'Enter where the number stands, not how much it changed.'
      }
      opening={opening}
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
          echo={echoAmount(measureUnit)}
          autoFocus
          selectTextOnFocus
          onSubmitEditing={save}
          {...KEYPADS.number}
        />
      )}
    </EntrySheet>
  );
}
