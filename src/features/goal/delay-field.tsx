import { useState } from 'react';

import { InlineLink } from '@/components/controls/button';
import { RadioGroup } from '@/components/controls/radio-group';
import { FieldLabel } from '@/components/fields/text-field';
import type { FocusArea } from '@/domain/model/entities';
import { DELAYS } from '@/domain/model/options';
import { delayText } from '@/domain/wording/evidence';

const OPTIONS = DELAYS.map((value) => ({
  value,
  label: value === 0 ? 'None' : String(value),
  spoken: value === 0 ? 'The same week' : delayText(value),
}));

type Props = { value: FocusArea['delayWeeks']; onChange: (weeks: FocusArea['delayWeeks']) => void };

/** When a guess should show results. It is one link until it is wanted. */
export function DelayField({ value = 0, onChange }: Props) {
  const [isOpen, setOpen] = useState(value > 0);
  if (!isOpen) {
    return <InlineLink icon="clock" label="Results take a while?" onPress={() => setOpen(true)} />;
  }
  return (
    <FieldLabel label="Weeks before results should show">
      <RadioGroup
        label="Weeks before results should show"
        options={OPTIONS}
        cellWidth={50}
        value={value}
        onChange={onChange}
      />
    </FieldLabel>
  );
}
