import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { FormField } from '@/components/fields/form-field';
import { KEYPADS } from '@/components/fields/text-field';
import { dayText, spanText } from '@/domain/format/days';
import { amountText, editableNumber } from '@/domain/format/numbers';
import { outcomeForm } from '@/domain/input/forms';
import { isDay, type Day } from '@/domain/model/calendar';
import { saveOutcome } from '@/domain/week/entries';
import { weekFor } from '@/domain/week/open-weeks';
import { measureOf, newestOutcome } from '@/domain/week/outcome';

import { amountHint } from '../common/input-hints';
import { EntrySheet, useEntryParams } from './entry-sheet';
import { lazyResolver } from './lazy-resolver';
import { queryOutcome } from './queries';

export function OutcomeSheet() {
  const { records, entry, date, params } = useEntryParams('outcomeEntries');
  const { goal } = records;
  const measureOn = (day: Day) => entry?.formerMeasure ?? measureOf(goal, weekFor(records, day));
  const form = useForm({
    resolver: lazyResolver(() => zodResolver(outcomeForm(measureOn(date).measureUnit))),
    defaultValues: { value: editableNumber(entry?.value), date },
  });
  const picked = useWatch({ control: form.control, name: 'date' });
  const day = isDay(picked) ? picked : date;
  const week = params.closedWeekFor(day) ?? weekFor(records, day);
  const { measureName, measureUnit } = measureOn(day);
  const last = entry || measureName !== goal.measureName ? undefined : newestOutcome(records, params.today);

  async function query(outcome: { date: Day; value: number }) {
    if (entry?.formerMeasure || outcome.value === entry?.value) return outcome;
    const value = await queryOutcome(records, { ...outcome, id: entry?.id }, form.getValues('value'));
    return value === undefined ? undefined : { ...outcome, value };
  }

  return (
    <EntrySheet
      title={entry ? 'Edit outcome' : 'Record outcome'}
      lead={
        goal.resetsWeekly
          ? `Enter the total so far for ${spanText(week)}.`
          : 'Enter where the number stands, not how much it changed.'
      }
      params={params}
      form={form}
      command={saveOutcome}
      action="record_outcome"
      query={query}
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
