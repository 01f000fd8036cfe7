import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

type Props<Typed extends FieldValues, Read> = TextFieldProps & {
  control: Control<Typed, unknown, Read>;
  name: FieldPathByValue<Typed, string>;
  /** A hint made from the text typed so far. */
  hintFor?: (text: string) => string | undefined;
};

export function FormField<Typed extends FieldValues, Read>({
  control,
  name,
  hintFor,
  hint,
  onChangeText,
  ...text
}: Props<Typed, Read>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(typed) => {
        onChange(typed);
        onChangeText?.(typed);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      hint={hintFor?.(value) ?? hint}
      {...text}
    />
  );
}
