import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { Controller, useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { AreaName } from '@/components/display/area-name';
import { FormField } from '@/components/fields/form-field';
import { RowCard } from '@/components/layout/card';
import { SectionTitle } from '@/components/layout/page-title';
import { confirmDiscard, useSaveAndLeave } from '@/components/screens/leaving';
import { Sheet } from '@/components/screens/sheet';
import { addArea, editArea, reactivateArea, rewordGuess, stoppedAreas } from '@/domain/goal/areas';
import { areaForm, isSameName } from '@/domain/input/forms';
import type { FocusArea } from '@/domain/model/entities';
import { findArea, type Command } from '@/domain/model/records';
import { run } from '@/state/commands';

import { useRecords } from '../common/use-records';
import { AREA_PLACEHOLDERS } from './area-list-fields';
import { DelayField } from './delay-field';
import { offerTime } from './offer-time';

/** Adds or edits an area. From next week's plan it also lists the stopped ones to bring back. */
export function AreaSheet() {
  const params = useLocalSearchParams<{ id?: string; starting?: string; within?: 'review' }>();
  const records = useRecords();
  const area = findArea(records, params.id);
  const starting = params.starting === 'nextWeek' && records.open.state === 'in_review' ? 'nextWeek' : 'now';

  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(areaForm),
    defaultValues: {
      name: area?.name ?? '',
      hypothesis: area?.hypothesis ?? '',
      delayWeeks: area?.delayWeeks,
    },
  });
  const typedName = useWatch({ control, name: 'name' });
  const { isDirty } = useFormState({ control });
  const saveAndLeave = useSaveAndLeave(isDirty);

  function finish<Input>(command: Command<Input>, input: Input, name: string) {
    saveAndLeave(() => {
      const result = run(command, input, 'edit_area');
      if (!result.ok) setError('name', { message: result.reason });
      else if (!area && starting === 'now') offerTime(name);
      return result.ok;
    });
  }
  const save = handleSubmit((input) =>
    area
      ? finish(params.within === 'review' ? rewordGuess : editArea, { ...input, areaId: area.id }, input.name)
      : finish(addArea, { ...input, starting }, input.name),
  );
  const bringBack = ({ id, name }: FocusArea, newGuess?: string) =>
    finish(reactivateArea, { areaId: id, starting, newGuess }, name);
  async function bringBackInstead(old: FocusArea) {
    if (!isDirty || (await confirmDiscard())) bringBack(old);
  }

  const stopped = area ? [] : stoppedAreas(records);
  const sameName = stopped.find(({ name }) => isSameName(name, typedName));
  return (
    <Sheet
      title={area ? 'Edit focus area' : 'Add a focus area'}
      lead={
        starting === 'nextWeek'
          ? 'It joins next week as a Test.'
          : params.within && 'A new guess applies from next week. This review checks the old one.'
      }
      footer={<Button label={area ? 'Save' : 'Add area'} onPress={save} />}
    >
      <FormField control={control} name="name" label="Name" placeholder={AREA_PLACEHOLDERS.name} />
      {sameName && (
        <Button
          variant="tonal"
          size="small"
          icon="rotate-ccw"
          label={`Reactivate ${sameName.name}`}
          onPress={handleSubmit(({ hypothesis }) => bringBack(sameName, hypothesis))}
        />
      )}
      <FormField
        control={control}
        name="hypothesis"
        label="My guess"
        placeholder={AREA_PLACEHOLDERS.hypothesis}
        multiline
      />
      <Controller
        control={control}
        name="delayWeeks"
        render={({ field }) => <DelayField value={field.value} onChange={field.onChange} />}
      />
      {starting === 'nextWeek' && stopped.length > 0 && (
        <>
          <SectionTitle>Or bring one back</SectionTitle>
          <RowCard>
            {stopped.map((old) => (
              <View key={old.id} className="py-1">
                <AreaName area={old}>
                  <Button
                    variant="link"
                    size="compact"
                    label="Bring back"
                    aria-label={`Bring back ${old.name}`}
                    onPress={() => bringBackInstead(old)}
                  />
                </AreaName>
              </View>
            ))}
          </RowCard>
        </>
      )}
    </Sheet>
  );
}
