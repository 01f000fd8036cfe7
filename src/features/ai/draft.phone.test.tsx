import { screen } from 'expo-router/testing-library';

import { startReview } from '@/domain/review/start';
import { callFunction } from '@/supabase/backend';
import { Story } from '@dev/story';
import { launch, saved, tap } from '@dev/testing/phone-app';

jest.mock('@/supabase/backend');

const { records } = Story.setUp('2027-01-07').do(startReview, undefined);

beforeEach(async () => {
  callFunction.mockReset().mockResolvedValue({ data: null });
  await launch({ records, path: '/review' });
});

test('the outcome sheet opens once the consent sheet has gone, and nothing is sent or agreed to', async () => {
  await tap('AI draft', 'Record it first');

  expect(screen).toHavePathname('/outcome');
  expect(callFunction).not.toHaveBeenCalled();
  expect((await saved()).settings.aiConsentAt).toBeUndefined();
});

test('a limit on the whole service is not put down to the user', async () => {
  const response = {
    status: 429,
    headers: new Map([['Retry-After', '3600']]),
    json: async () => ({ error: 'over_limit' }),
  };
  callFunction.mockResolvedValue({ data: null, response });
  await tap('AI draft', 'Send and draft');

  expect(screen.getByText(/The service is at its daily limit. It resets at (1|13):00/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
