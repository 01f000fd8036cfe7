import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/controls/button';
import { RadioGroup } from '@/components/controls/radio-group';
import { Text } from '@/components/display/text';
import { Dialog } from '@/components/overlays/dialog';
import { useIsCompact } from '@/components/theme/widths';
import { timeText } from '@/domain/format/durations';
import { countText } from '@/domain/format/numbers';
import { BUDGET_MINUTES } from '@/domain/model/limits';
import { asBudget, setNextBudget } from '@/domain/plan/short-week';

import { dispatch } from '../common/dispatch';

const WORKING_DAYS = 5;
const STEP_MIN = 30;

type Props = { budgetMin: number; usualMin: number };

function ShortWeekDialog({ budgetMin, usualMin, onHidden }: Props & { onHidden: () => void }) {
  const forDays = (days: number) => asBudget((usualMin * days) / WORKING_DAYS);
  const [minutes, setMinutes] = useState(budgetMin === usualMin ? forDays(3) : budgetMin);
  const [isOpen, setOpen] = useState(true);
  const shortcuts = [1, 2, 3, 4]
    .filter((days) => forDays(days) < forDays(days + 1))
    .map((days) => ({ value: forDays(days), label: countText(days, 'day') }));
  function plan(chosenMin: number) {
    if (chosenMin !== budgetMin) dispatch(setNextBudget, chosenMin);
    setOpen(false);
  }

  return (
    <Dialog
      isOpen={isOpen}
      title="How much time will you have?"
      lead={`This is for one week only. Your usual ${timeText(usualMin)} plan comes back after it.`}
      onDismiss={() => setOpen(false)}
      onHidden={onHidden}
      footer={
        <>
          <Button label={`Plan ${timeText(minutes)}`} onPress={() => plan(minutes)} />
          <Button variant="outline" label="Plan a usual week" onPress={() => plan(usualMin)} />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="minus"
          label="Half an hour less"
          disabled={minutes === BUDGET_MINUTES.min}
          onPress={() => setMinutes(asBudget(minutes - STEP_MIN))}
        />
        <Text variant="figure" aria-live="polite" className="flex-1 text-center">
          {timeText(minutes)}
        </Text>
        <IconButton
          icon="plus"
          label="Half an hour more"
          onPress={() => setMinutes(asBudget(minutes + STEP_MIN))}
        />
      </View>
      {shortcuts.length > 0 && (
        <RadioGroup
          label="Working days"
          options={shortcuts}
          cellWidth={62}
          value={minutes}
          onChange={setMinutes}
        />
      )}
    </Dialog>
  );
}

export function ShortWeekButton(budgets: Props) {
  const [isAsking, setAsking] = useState(false);
  const question = useIsCompact() ? 'Less time?' : 'Less time next week?';
  return (
    <>
      <Button
        variant="link"
        size="compact"
        label={
          budgets.budgetMin === budgets.usualMin ? question : `Usually ${timeText(budgets.usualMin)} · Change`
        }
        onPress={() => setAsking(true)}
      />
      {isAsking && <ShortWeekDialog {...budgets} onHidden={() => setAsking(false)} />}
    </>
  );
}
