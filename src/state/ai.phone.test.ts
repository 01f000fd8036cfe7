import { confirmNextWeek } from '@/domain/confirm/close-week';
import { reopenReview } from '@/domain/confirm/reopen';
import { freshSettings } from '@/domain/model/records';
import { startReview } from '@/domain/review/start';
import { callFunction } from '@/supabase/backend';
import { Story } from '@dev/story';

import { cancelDraft, requestDraft, setAiConsent } from './ai';
import { deleteAllData, restoreBackup } from './backups';
import { run } from './commands';
import { swapDocument } from './saving';
import { useApp } from './store';

jest.mock('@/supabase/backend');

const { records } = Story.setUp('2020-01-07').log(0, 60).on('2020-01-14').log(0, 60).decide();
const REPLY = {
  summary: 'A steady week.',
  areas: ['a3', 'a1', 'a2'].map((areaId) => ({
    areaId,
    impact: 4,
    hypothesisCheck: 'held',
    decision: 'grow',
    action: areaId,
    aiSuggested: true,
  })),
};

const document = () => ({ records: useApp.getState().records, settings: useApp.getState().settings });

beforeEach(async () => {
  await swapDocument({ records, settings: freshSettings('install') }, 'replace');
  setAiConsent(true);
  callFunction.mockReset().mockResolvedValue({ data: REPLY });
});

test('a reply is matched to its areas by id, and a double tap asks once', async () => {
  await Promise.all([requestDraft(), requestDraft()]);
  expect(callFunction).toHaveBeenCalledTimes(1);
  expect(document().records.open.review.progress.draft.areas).toMatchObject(
    records.areas.map(({ id }, place) => ({ areaId: id, action: `a${place + 1}` })),
  );
  expect(document().settings.freeAiDraftUsed).toBe(true);
});

test('nothing is sent once consent is withdrawn', async () => {
  setAiConsent(false);
  await requestDraft();
  expect(callFunction).not.toHaveBeenCalled();
});

test('nothing is sent once the free draft is spent', async () => {
  await requestDraft();
  await requestDraft();
  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('cancelling a retry ends the request, and leaves the failure that keeps the free draft', async () => {
  callFunction.mockResolvedValue({ data: null });
  await requestDraft();
  const retry = requestDraft();
  cancelDraft();
  await retry;
  expect(callFunction.mock.lastCall[2].aborted).toBe(true);
  expect(document().records.open.review.aiDraftStatus).toBe('failed');
});

test('the end of a cancelled request does not fail the next one', async () => {
  const cancelled = requestDraft();
  cancelDraft();
  await Promise.all([requestDraft(), cancelled]);
  expect(document().records.open.review.aiDraftStatus).toBe('done');
});

test.each([
  ['cancel', cancelDraft],
  ['a move to another week', () => run(startReview, '2020-01-14')],
  ['confirm and Reopen', () => run(confirmNextWeek).ok && run(reopenReview)],
  ['confirm', () => run(confirmNextWeek)],
  [
    'a restore of the same review',
    () => restoreBackup({ ...document(), exportedAt: '2027-01-07T12:00:00Z' }),
  ],
  ['delete all', deleteAllData],
])('a reply that comes after %s is dropped', async (_, interrupt) => {
  let deliver;
  callFunction.mockReturnValue(new Promise((resolve) => (deliver = resolve)));
  const waiting = requestDraft();
  await interrupt();
  const before = document();

  deliver({ data: REPLY });
  await waiting;
  expect([document(), before.settings.freeAiDraftUsed]).toEqual([before, false]);
});

test('Delete all ends a request that is still out', async () => {
  callFunction.mockImplementation(
    (_, __, signal) =>
      new Promise((resolve) => signal.addEventListener('abort', () => resolve({ data: null }))),
  );
  const waiting = requestDraft();
  await deleteAllData();
  expect(callFunction.mock.lastCall[2].aborted).toBe(true);
  await waiting;
});
