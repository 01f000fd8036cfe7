import { useState } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { FormField } from '@/components/fields/form-field';
import { Card } from '@/components/layout/card';
import { showMessage } from '@/components/overlays/messages';
import type { AreaInput, AreaList } from '@/domain/input/forms';
import { AREA_LIMIT_MESSAGE, MAX_ACTIVE_AREAS } from '@/domain/model/limits';

import { undoableDeletions } from '../common/undo-deletions';
import { DelayField } from './delay-field';

export const AREA_PLACEHOLDERS = {
  name: 'A kind of work',
  hypothesis: 'Why this should move your number',
};

type Props = { control: Control<AreaList>; typedAreas: () => AreaInput[] };

export function AreaListFields({ control, typedAreas }: Props) {
  const { fields, insert, remove } = useFieldArray({ control, name: 'areas' });

  const [offerUndo] = useState(undoableDeletions<{ index: number; area: AreaInput }>);

  function add(index: number, area: AreaInput) {
    if (typedAreas().length < MAX_ACTIVE_AREAS) insert(index, area);
    else showMessage(AREA_LIMIT_MESSAGE);
  }

  function removeWithUndo(index: number) {
    const area = typedAreas()[index];
    remove(index);
    if (area?.name || area?.hypothesis)
      offerUndo(
        { index, area },
        (count) => (count === 1 ? 'Focus area removed.' : `${count} focus areas removed.`),
        (removed) => removed.forEach((each) => add(each.index, each.area)),
      );
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={`Focus area ${index + 1}`}>
          <View className="-my-2.5 -mr-2.5 min-h-11 flex-row items-center justify-between">
            <Text variant="eyebrow">{`Focus area ${index + 1}`}</Text>
            {fields.length > 1 && (
              <IconButton
                variant="link"
                tone="quiet"
                icon="trash-2"
                label={`Remove focus area ${index + 1}`}
                onPress={() => removeWithUndo(index)}
              />
            )}
          </View>
          <FormField
            control={control}
            name={`areas.${index}.name`}
            label="Name"
            placeholder={AREA_PLACEHOLDERS.name}
          />
          <FormField
            control={control}
            name={`areas.${index}.hypothesis`}
            label="My guess"
            placeholder={AREA_PLACEHOLDERS.hypothesis}
            multiline
          />
          <Controller
            control={control}
            name={`areas.${index}.delayWeeks`}
            render={({ field }) => <DelayField value={field.value} onChange={field.onChange} />}
          />
        </Card>
      ))}
      <Button
        variant="outline"
        size="small"
        icon="plus"
        label="Add a focus area"
        onPress={() => add(fields.length, { name: '', hypothesis: '' })}
      />
    </>
  );
}
