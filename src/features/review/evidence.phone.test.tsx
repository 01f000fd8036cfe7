import { screen } from 'expo-router/testing-library';

import { goToStep } from '@/domain/review/progress';
import { patternWeeks } from '@dev/evidence-weeks';
import { launch, tap } from '@dev/testing/phone-app';

test('the evidence step draws each area’s weeks, and opens the figures behind a label', async () => {
  await launch({ records: patternWeeks().decide().do(goToStep, 'evidence').records, path: '/review' });
  expect(await screen.findAllByLabelText(/^8 weeks as dots/)).toHaveLength(3);
  await tap(/Steady/);
  expect(screen.getByText(/^Leave out any one week and the pattern still holds/)).toBeOnTheScreen();
  expect(screen.getByText('Pearson r is +0.99.')).toBeOnTheScreen();
});
