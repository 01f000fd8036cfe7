import type { Command, Records } from '@/domain/model/records';
import { refuse, type Result } from '@/domain/model/result';

import { track, type ActionType } from './analytics';
import { commit } from './saving';
import { refreshClock, useApp } from './store';

/** What a command would make of the records at this moment. Nothing changes. */
export function dryRun<Input>(command: Command<Input>, input: Input): Result<Records> {
  const { records } = useApp.getState();
  return records ? command(records, input, refreshClock()) : refuse('Set up your goal first.');
}

/** Runs a command on the records as they are at this tap, then shows and saves the result. */
export function run<Input>(command: Command<Input>, input: Input, action?: ActionType): Result<Records> {
  const result = dryRun(command, input);
  if (result.ok) {
    commit({ records: result.value });
    if (action) track(action);
  }
  return result;
}
