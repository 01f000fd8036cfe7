import { useState, type RefObject } from 'react';
import { View } from 'react-native';

import { announce } from '@/components/accessibility/assistive';
import { Button, IconButton } from '@/components/controls/button';
import { FieldNote, Input, KEYPADS } from '@/components/fields/text-field';
import { useReportFocus } from '@/components/layout/keyboard-scroll-view';
import { spokenTime, timeText } from '@/domain/format/durations';
import { readPlanTime } from '@/domain/input/duration-reader';
import { PLANNED_MINUTES } from '@/domain/model/limits';
import { stepOnGrid } from '@/domain/plan/allocation';

import { useRefusedTyping } from './refused-typing';

type Typing = { text: string; startedFromMin: number; gaveMin: number; isDone?: boolean };

type Options = {
  /** What the time is for, as the controls' labels name it. */
  subject: string;
  minutes: number;
  budgetMin: number;
  maxMin?: number;
  /** The view that holds the field and its note, which is brought into view when its text is refused. */
  container: RefObject<View | null>;
  onChange: (minutes: number) => void;
};

/** The state of one time field in a plan. Its box, note and steppers are separate parts, for the caller to lay out. */
export function useMinutesField({
  subject,
  minutes,
  budgetMin,
  maxMin = PLANNED_MINUTES.max,
  container,
  onChange,
}: Options) {
  const [lastTyping, setTyping] = useState<Typing>();
  const reveal = useReportFocus();
  // The text stands only until something else changes the minutes.
  const typing = lastTyping?.gaveMin === minutes ? lastTyping : undefined;
  if (lastTyping && !typing) setTyping(undefined);

  const { read, choices } = typing ? readPlanTime(typing.text, budgetMin, maxMin) : {};
  const reason = read?.ok === false ? read.reason : undefined;
  const isUnsettled = !!reason || !!choices?.length;

  function finish() {
    setTyping(typing && isUnsettled ? { ...typing, isDone: true } : undefined);
  }

  useRefusedTyping(!!reason, () => {
    finish();
    reveal(container.current);
  });

  function set(chosenMin: number) {
    setTyping(undefined);
    if (chosenMin !== minutes) onChange(chosenMin);
  }

  // Each keystroke counts at once, since on a phone a tap on Confirm does not blur the field.
  function type(text: string) {
    const startedFromMin = typing?.startedFromMin ?? minutes;
    const typed = readPlanTime(text, budgetMin, maxMin).read;
    const gaveMin = typed.ok ? typed.value : startedFromMin;
    if (typed.ok || gaveMin !== minutes) onChange(gaveMin);
    setTyping({ text, startedFromMin, gaveMin });
  }

  return {
    subject,
    minutes,
    maxMin,
    text: typing?.text ?? timeText(minutes),
    hint: read?.ok ? spokenTime(read.value) : reason,
    // Half-typed text is no mistake yet.
    error: typing?.isDone ? reason : undefined,
    choices,
    type,
    finish,
    set,
  };
}

export type MinutesField = ReturnType<typeof useMinutesField>;
type Props = { field: MinutesField };

export const MinutesInput = ({ field }: Props) => (
  <Input
    isNumeric
    selectTextOnFocus
    label={`Time for ${field.subject}`}
    value={field.text}
    isInvalid={!!field.error}
    onChangeText={field.type}
    onBlur={field.finish}
    {...KEYPADS.time}
  />
);

/** How the text was read or why it was refused, with a tap for each way to settle it. Otherwise `hint`. */
export function MinutesNote({ field, hint }: Props & { hint?: string }) {
  const offers = field.choices?.map((minutes) => ({ minutes, label: spokenTime(minutes) })) ?? [];
  if (field.error && offers.length === 0) {
    offers.push({ minutes: field.minutes, label: `Keep ${timeText(field.minutes)}` });
  }
  return (
    <>
      <FieldNote error={field.error} hint={field.hint ?? hint} />
      {offers.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {offers.map(({ minutes, label }) => (
            <Button
              key={label}
              variant="tonal"
              size="small"
              label={label}
              onPress={() => field.set(minutes)}
            />
          ))}
        </View>
      )}
    </>
  );
}

export function MinutesStepper({ field, direction, grow }: Props & { direction: 1 | -1; grow?: boolean }) {
  const steppedMin = Math.min(stepOnGrid(field.minutes, direction), field.maxMin);
  function step() {
    field.set(steppedMin);
    announce(spokenTime(steppedMin));
  }
  return (
    <IconButton
      grow={grow}
      icon={direction > 0 ? 'plus' : 'minus'}
      label={`${direction > 0 ? 'More' : 'Less'} time for ${field.subject}`}
      disabled={steppedMin === field.minutes}
      onPress={step}
    />
  );
}
