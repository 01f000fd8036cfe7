import { afterAll, beforeAll, beforeEach, describe } from '@jest/globals';

import {
  emptyTables,
  startLocalBackend,
  supabaseOnPath,
  type BackendAddress,
  type FunctionSettings,
  type LocalBackend,
} from './local-backend';
import { standInControl } from './stand-in-model';

const START_TIMEOUT_MS = 300_000;

/**
 * A jest suite with a backend of its own, whose tables and model are reset before each test.
 * `backend` is filled in when the suite starts, so read it only inside tests and hooks.
 */
export function describeBackend(
  title: string,
  settings: FunctionSettings,
  suite: (backend: BackendAddress) => void,
): void {
  (supabaseOnPath() ? describe : describe.skip)(title, () => {
    const backend = { url: '', anonKey: '', serviceKey: '', modelUrl: '' };
    let running: LocalBackend | undefined;

    beforeAll(async () => {
      running = await startLocalBackend(settings);
      Object.assign(backend, running);
    }, START_TIMEOUT_MS);
    beforeEach(() => Promise.all([emptyTables(backend), standInControl(backend).reset()]));
    afterAll(() => running?.stop());

    suite(backend);
  });
}
