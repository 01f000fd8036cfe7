import { View } from 'react-native';

import { RadioGroup } from '@/components/controls/radio-group';
import { Text } from '@/components/display/text';
import { confirm } from '@/components/overlays/questions';
import type { Records } from '@/domain/model/records';
import { comparedPlans, startPlanB, startsForB, type Alternative } from '@/domain/plan/comparison';
import { ALTERNATIVE_NAMES, alternativeText } from '@/domain/wording/comparison';
import { useApp } from '@/state/store';

import { dispatch } from '../common/dispatch';

const START_AGAIN = {
  title: 'Start plan B again?',
  message: 'The hours you set in plan B will be cleared.',
  dismiss: 'Keep my hours',
};

async function startFrom(kind: Alternative['kind']) {
  const { records } = useApp.getState();
  const alternative = records && startsForB(records).find((start) => start.kind === kind);
  if (!alternative) return;
  const { startOfB, byHand } = comparedPlans(records);
  const isUntouched = startOfB && !byHand?.B;
  if (isUntouched || (await confirm(START_AGAIN, { label: 'Start again' })))
    dispatch(startPlanB, alternative);
}

/** The choice of what plan B starts from. It stays as B is edited, so that no stepper moves from under the finger. */
export function StartOfB({ records }: { records: Records }) {
  const { startOfB } = comparedPlans(records);
  const alternatives = startsForB(records);
  const selected = alternatives.find(({ kind }) => kind === startOfB);
  if (alternatives.length < 2) return null;
  return (
    <View className="gap-2">
      <Text variant="eyebrow">Start B from</Text>
      <RadioGroup
        label="Start plan B from"
        options={alternatives.map(({ kind }) => ({ value: kind, label: ALTERNATIVE_NAMES[kind] }))}
        value={selected?.kind}
        onChange={startFrom}
        cellWidth={84}
      />
      {selected && <Text variant="detail">{alternativeText(selected)}</Text>}
    </View>
  );
}
