import { clsx } from 'clsx';

import { Icon, type IconName } from '../display/icon';
import { Words } from '../display/text';
import { Grid } from '../layout/grid';
import { Touch } from './pressable';

const CHOSEN = {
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
  tone?: keyof typeof CHOSEN;
};

export type ChoicesProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  /** Nothing is chosen until the user chooses. */
  value: Value | undefined;
  onChange: (value: Value) => void;
};

type ChoiceProps<Value> = { option: Option<Value>; isChosen: boolean; onChoose: (value: Value) => void };

function Choice<Value>({ option, isChosen, onChoose }: ChoiceProps<Value>) {
  const { value, label, spoken, icon, tone: chosenTone = 'page' } = option;
  const tone = isChosen ? chosenTone : 'ink';
  return (
    <Touch
      grow
      role="radio"
      aria-checked={isChosen}
      aria-label={spoken ?? label}
      onPress={() => onChoose(value)}
      className={clsx(
        'flex-row items-center justify-center gap-1 rounded-control border-2 py-1.5',
        isChosen ? CHOSEN[chosenTone] : 'border-sunken bg-sunken',
      )}
    >
      {icon && <Icon name={icon} tone={tone} size={15} />}
      <Words kind="control" tone={tone} className="shrink text-center">
        {label}
      </Words>
    </Touch>
  );
}

export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  cellWidth,
}: ChoicesProps<Value> & { cellWidth: number }) {
  return (
    <Grid role="radiogroup" aria-label={label} cellWidth={cellWidth}>
      {options.map((option) => (
        <Choice key={option.label} option={option} isChosen={option.value === value} onChoose={onChange} />
      ))}
    </Grid>
  );
}
