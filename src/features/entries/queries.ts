import { ask, confirm } from '@/components/overlays/questions';
import { namedDayText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { amountText } from '@/domain/format/numbers';
import { plainText } from '@/domain/input/plain-text';
import { exactChange } from '@/domain/model/arithmetic';
import type { Day } from '@/domain/model/calendar';
import type { Records } from '@/domain/model/records';
import { weekFor } from '@/domain/week/open-weeks';
import { measureOf } from '@/domain/week/outcome';
import { isUnlikelyOutcome, valuesBefore } from '@/domain/week/slips';

/** A day over 24 hours is allowed, since some people enter a whole week on Friday. */
export const confirmOverfullDay = (date: Day, totalMin: number): Promise<boolean> =>
  confirm(
    {
      title: 'That is over 24 hours',
      message: `This brings ${namedDayText(date)} to ${timeText(totalMin)}. That is fine if it covers several days.`,
    },
    { label: 'Log it anyway' },
  );

type Outcome = { id?: string; date: Day; value: number };

/** The value that the user means, after asking about "+3" or a likely slip. Nothing means that they will retype it. */
export async function queryOutcome(
  records: Records,
  outcome: Outcome,
  typed: string,
): Promise<number | undefined> {
  const { goal } = records;
  const { value } = outcome;
  const recent = valuesBefore(records, outcome);
  const last = recent.at(-1);
  if (last === undefined) return value;
  const amount = (figure: number) =>
    amountText(figure, measureOf(goal, weekFor(records, outcome.date)).measureUnit);

  if (!goal.resetsWeekly && plainText(typed).includes('+')) {
    const total = exactChange(-value, last);
    const reply = await ask(
      {
        title: 'Add it to the last value?',
        message: `The last value was ${amount(last)}.`,
        dismiss: 'Keep editing',
      },
      [
        { label: `Add it, making ${amount(total)}`, value: total },
        { label: `Record ${amount(value)}`, variant: 'outline' as const, value },
      ],
    );
    return reply?.value;
  }
  const question = {
    title: `Is ${amount(value)} right?`,
    message: `That is a long way from the last value, ${amount(last)}.`,
    dismiss: 'Change it',
  };
  return !isUnlikelyOutcome(goal, recent, value) || (await confirm(question, { label: 'Yes, save it' }))
    ? value
    : undefined;
}
