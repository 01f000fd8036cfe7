import type { SetupInput } from '@/domain/forms';
import { canRedoSetup, firstRecords } from '@/domain/setup';

import { commit } from './saving';
import { tick, useApp } from './store';

export function submitSetup(input: SetupInput, roleTemplateId: string | undefined): void {
  if (canRedoSetup(useApp.getState().records))
    commit({ records: firstRecords({ ...input, roleTemplateId }, tick()) });
}
