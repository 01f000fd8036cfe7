import { clsx } from 'clsx';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnounced } from '../accessibility/use-announced';
import { useGuardedTouch } from '../controls/double-tap';
import { Text } from '../display/text';
import { useReportFocus } from '../layout/keyboard-scroll-view';
import { usePalette } from '../theme/use-palette';

/** iOS's decimal pad has no minus and no colon, and Android's number pad has no letters for "1h 30m". */
export const KEYPADS = {
  number: {
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    autoCorrect: false,
    autoCapitalize: 'none',
  },
  time: {
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation' }),
    autoCorrect: false,
    autoCapitalize: 'none',
  },
} satisfies Record<string, TextInputProps>;

/** Under a field: its error, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }) {
  const role = useAnnounced(error);
  const note = error ?? hint;
  if (!note) return null;
  return (
    <Text key={error ? 'error' : 'hint'} variant="detail" tone={error ? 'danger' : 'quiet'} role={role}>
      {note}
    </Text>
  );
}

export const FieldLabel = ({ label, children }: { label: string; children: ReactNode }) => (
  <View className="w-full gap-1.5">
    <Text variant="detail">{label}</Text>
    {children}
  </View>
);

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  isInvalid?: boolean;
  isNumeric?: boolean;
};

function textClasses({ isNumeric, multiline }: Pick<InputProps, 'isNumeric' | 'multiline'>): string {
  if (isNumeric) return 'px-1 py-2 text-center font-heavy text-field-figure';
  return clsx('px-3 py-2.5 font-regular', multiline ? 'text-body' : 'text-field');
}

/** A text box with no visible label. With `multiline` it grows with its text. */
export function Input({ label, isInvalid, isNumeric, onFocus, onBlur, ...input }: InputProps) {
  const box = useRef<View>(null);
  const [isFocused, setFocused] = useState(false);
  const reportFocus = useReportFocus();
  const { quiet, clay } = usePalette();
  const { key, wrapperProps } = useGuardedTouch();
  const restingBorder = isFocused ? 'border-clay' : 'border-line';
  return (
    <View ref={box} collapsable={false} {...(!isFocused && wrapperProps)}>
      {input.multiline && (
        // Unseen text of the same shape gives the box its height on every platform.
        <Text aria-hidden className="min-h-11 border px-3 py-2.5 opacity-0 web:invisible">
          {`${input.value || input.placeholder || ''}\u200b`}
        </Text>
      )}
      <TextInput
        key={key}
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={quiet}
        cursorColor={clay}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={clsx(
          'min-h-11 w-full rounded-control border bg-page text-ink',
          textClasses({ isNumeric, multiline: input.multiline }),
          input.multiline && 'absolute h-full overflow-hidden',
          isInvalid ? 'border-danger' : restingBorder,
        )}
        onFocus={(event) => {
          setFocused(true);
          reportFocus(box.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          reportFocus(null);
          onBlur?.(event);
        }}
        {...input}
      />
    </View>
  );
}

export type TextFieldProps = InputProps & { error?: string; hint?: string };

export const TextField = ({ error, hint, ...input }: TextFieldProps) => (
  <FieldLabel label={input.label}>
    <Input isInvalid={error !== undefined} {...input} />
    <FieldNote error={error} hint={hint} />
  </FieldLabel>
);
