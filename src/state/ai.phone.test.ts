import { confirmNextWeek } from '@/domain/confirm/close-week';
import { freshSettings } from '@/domain/model/records';
import { callFunction } from '@/supabase/backend';
import { Story } from '@dev/story';

import { cancelDraft, requestDraft, setAiConsent } from './ai';
import { deleteAllData, restoreBackup } from './backups';
import { run } from './commands';
import { swapDocument } from './saving';
import { useApp } from './store';

jest.mock('@/supabase/backend');

const { records } = Story.setUp('2027-01-07').decide();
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
  callFunction.mockReset().mockResolvedValue(REPLY);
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

test.each([
  ['cancel', cancelDraft],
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
  expect(callFunction.mock.lastCall[2].aborted).toBe(true);

  deliver(REPLY);
  await waiting;
  expect([document(), before.settings.freeAiDraftUsed]).toEqual([before, false]);
});
