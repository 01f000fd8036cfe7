import { clsx } from 'clsx';

import { Icon, type IconName } from '../display/icon';
import { Text } from '../display/text';
import { Grid } from '../layout/grid';
import { Pressable } from './pressable';

const SELECTED = {
  page: 'border-ink bg-ink',
  stop: 'border-stop bg-stop-wash',
  keep: 'border-keep bg-keep-wash',
  test: 'border-test bg-test-wash',
  grow: 'border-grow bg-grow-wash',
};

export type Option<Value> = {
  value: Value;
  label: string;
  spoken?: string;
  icon?: IconName;
  tone?: keyof typeof SELECTED;
};

export type RadioGroupProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  /** Nothing is chosen until the user chooses. */
  value: Value | undefined;
  onChange: (value: Value) => void;
};

type RadioProps<Value> = {
  grow: boolean;
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
};

function Radio<Value>({ grow, option, isSelected, onSelect }: RadioProps<Value>) {
  const { value, label, spoken, icon, tone: chosenTone = 'page' } = option;
  const tone = isSelected ? chosenTone : 'ink';
  return (
    <Pressable
      grow={grow}
      role="radio"
      aria-checked={isSelected}
      aria-label={spoken ?? label}
      onPress={() => onSelect(value)}
      className={clsx(
        'flex-row items-center justify-center gap-1 rounded-control border-2 py-1.5',
        isSelected ? SELECTED[chosenTone] : 'border-sunken bg-sunken',
      )}
    >
      {icon && <Icon name={icon} tone={tone} size={15} />}
      <Text variant="control" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  cellWidth,
}: RadioGroupProps<Value> & { cellWidth: number }) {
  return (
    <Grid role="radiogroup" aria-label={label} cellWidth={cellWidth}>
      {options.map((option) => (
        <Radio
          key={option.label}
          grow
          option={option}
          isSelected={option.value === value}
          onSelect={onChange}
        />
      ))}
    </Grid>
  );
}
