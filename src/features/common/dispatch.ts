import { showMessage } from '@/components/overlays/messages';
import { confirm } from '@/components/overlays/questions';
import type { Command } from '@/domain/model/records';
import type { Result } from '@/domain/model/result';
import { losesPlanWork } from '@/domain/review/progress';
import type { ActionType } from '@/state/analytics';
import { dryRun, run } from '@/state/commands';
import { useApp } from '@/state/store';

/** Shows the reason for a refusal. */
export function reportResult(result: Result<unknown>): boolean {
  if (!result.ok) showMessage(result.reason);
  return result.ok;
}

export const dispatch = <Input>(command: Command<Input>, input: Input, action?: ActionType): boolean =>
  reportResult(run(command, input, action));

/** For a command that may change a decision. It asks first if that would undo work on next week's plan. */
export async function dispatchDecision<Input>(command: Command<Input>, input: Input): Promise<void> {
  const before = useApp.getState().records;

  const losesWork = before && losesPlanWork(before, dryRun(command, input));
  const question = {
    title: 'Work out the plan again?',
    message: 'A different decision gives a new preview. Your edits to next week’s plan will be cleared.',
    dismiss: 'Keep my edits',
  };
  if (!losesWork || (await confirm(question, { label: 'Change and clear edits' }))) dispatch(command, input);
}
