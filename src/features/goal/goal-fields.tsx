import { Controller, useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/button';
import { RadioGroup } from '@/components/controls/radio-group';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { FormField } from '@/components/fields/form-field';
import { FieldLabel, FieldNote, Input, KEYPADS } from '@/components/fields/text-field';
import { Card, Divider } from '@/components/layout/card';
import { Grid } from '@/components/layout/grid';
import { WEEKDAY_NAMES } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import type { FigureName } from '@/domain/goal/goal';
import { BUDGET_FIELD, readDuration } from '@/domain/input/duration-reader';
import type { GoalInput, TypedGoal } from '@/domain/input/forms';
import { clamp } from '@/domain/model/arithmetic';

import { amountHint, durationHint } from '../common/input-hints';
import { TargetDateField } from './target-date-field';

type Props = { form: UseFormReturn<TypedGoal, unknown, GoalInput> };

const DIRECTIONS = [
  { value: false, label: 'Higher is better' },
  { value: true, label: 'Lower is better' },
];
const KINDS = [
  { value: false, label: 'Keeps running' },
  { value: true, label: 'Resets weekly' },
];
const START_DAYS = ([1, 2, 3, 4, 5, 6, 0] as const).map((value) => ({
  value,
  label: WEEKDAY_NAMES[value].slice(0, 3),
  spoken: WEEKDAY_NAMES[value],
}));

type MeasureProps = Props & { onFigureTyped: (name: FigureName) => void };

function MeasureCard({ form: { control, setValue }, onFigureTyped }: MeasureProps) {
  const unit = useWatch({ control, name: 'measureUnit' });
  const figure = (name: FigureName) => ({
    control,
    name,
    placeholder: 'Optional',
    hintFor: amountHint(unit),
    onChangeText: () => onFigureTyped(name),
    ...KEYPADS.number,
  });
  return (
    <Card>
      <FormField control={control} name="title" label="Goal" placeholder="What you want to achieve" />
      <FormField
        control={control}
        name="measureName"
        label="The number you want to move"
        placeholder="Such as total customers"
      />
      <Grid cellWidth={100}>
        <FormField
          control={control}
          name="measureUnit"
          label="Unit"
          placeholder="Optional"
          autoCapitalize="none"
        />
        <FormField {...figure('baseline')} label="Baseline" />
        <FormField {...figure('target')} label="Target" />
      </Grid>
      <TargetDateField control={control} />
      <Controller
        control={control}
        name="lowerIsBetter"
        render={({ field }) => (
          <SegmentedControl
            label="Direction"
            options={DIRECTIONS}
            value={field.value}
            onChange={(value) => setValue('lowerIsBetter', value, { shouldTouch: true, shouldDirty: true })}
          />
        )}
      />
      <Controller
        control={control}
        name="resetsWeekly"
        render={({ field }) => (
          <View className="gap-1.5">
            <SegmentedControl
              label="Kind of number"
              options={KINDS}
              value={field.value}
              onChange={field.onChange}
            />
            <FieldNote
              hint={
                field.value
                  ? 'You count from zero again each week.'
                  : 'A total so far, or a level such as revenue.'
              }
            />
          </View>
        )}
      />
    </Card>
  );
}

function BudgetField({ form: { control } }: Props) {
  const {
    field: { ref, value: text, onChange },
    fieldState,
  } = useController({ control, name: 'weeklyBudgetMin' });
  const error = fieldState.error?.message;

  function stepBy(minutes: number) {
    const budget = readDuration(text, BUDGET_FIELD);
    onChange(timeText(clamp((budget.ok ? budget.value : 0) + minutes, BUDGET_FIELD)));
  }
  return (
    <FieldLabel label="Time each week">
      <View className="flex-row items-center gap-2">
        <IconButton icon="minus" label="One hour less" onPress={() => stepBy(-60)} />
        <View className="flex-1">
          <Input
            ref={ref}
            isNumeric
            selectTextOnFocus
            label="Time each week"
            value={text}
            isInvalid={!!error}
            onChangeText={onChange}
            {...KEYPADS.time}
          />
        </View>
        <IconButton icon="plus" label="One hour more" onPress={() => stepBy(60)} />
      </View>
      <FieldNote
        error={error}
        hint={`${durationHint(text, BUDGET_FIELD) ?? '1 to 100 hours'} a week for this goal`}
      />
    </FieldLabel>
  );
}

export const GoalFields = ({ form, onFigureTyped }: MeasureProps) => (
  <>
    <MeasureCard form={form} onFigureTyped={onFigureTyped} />
    <Card>
      <BudgetField form={form} />
      <Divider />
      <Controller
        control={form.control}
        name="weekStartDay"
        render={({ field }) => (
          <FieldLabel label="Week starts on">
            <RadioGroup
              label="Week starts on"
              options={START_DAYS}
              cellWidth={54}
              value={field.value}
              onChange={field.onChange}
            />
          </FieldLabel>
        )}
      />
    </Card>
  </>
);
