import { fireEvent, screen } from 'expo-router/testing-library';

import { goToStep } from '@/domain/review/progress';
import { sampleHistory } from '@dev/sample-history';
import { Story } from '@dev/story';
import { launch, settle, tap } from '@dev/testing/phone-app';

const today = '2027-01-07';
const settings = { entitlementActive: true, entitlementCheckedAt: `${today}T00:00:00Z` };

const fieldsOf = (plan) =>
  screen.getAllByLabelText(new RegExp(`^Time for .* in plan ${plan}$`)).map(({ props }) => props);

test('a step in plan B changes its fields, and redraws none of plan A’s', async () => {
  const { records } = new Story(sampleHistory({ today, closedWeeks: 6 }), today)
    .decide()
    .do(goToStep, 'plan');
  await launch({ records, settings, path: '/review' });
  fireEvent.press(screen.getByLabelText('Compare plans'));
  await settle();

  const [A, B] = [fieldsOf('A'), fieldsOf('B')];
  await tap(/^More time .* in plan B$/);
  expect(fieldsOf('B').at(-1).value).not.toBe(B.at(-1).value);
  expect(fieldsOf('A').map((props, place) => props === A[place])).toEqual(A.map(() => true));
});
