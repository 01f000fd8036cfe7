import { spawn } from 'node:child_process';
import { EventEmitter } from 'node:events';

import { expo } from './expo';

jest.mock('node:child_process', () => ({ spawn: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  [{}, '1'],
  [{ EXPO_OFFLINE: '0' }, '0'],
])('with %p in the shell, Expo gets EXPO_OFFLINE=%s', async (shell, offline) => {
  jest.replaceProperty(process, 'env', shell);
  const child = new EventEmitter();
  spawn.mockReturnValue(child);
  const running = expo(['start']);
  child.emit('exit', 0);
  await running;
  expect(spawn.mock.lastCall[2].env.EXPO_OFFLINE).toBe(offline);
});
