import { screen } from 'expo-router/testing-library';

import { lessonWeeks } from '@dev/evidence-weeks';
import { launch, saved, tap } from '@dev/testing/phone-app';

test('Reopen on the latest past week opens its review, and closing that returns to the Playbook', async () => {
  const { records } = lessonWeeks();
  const { id } = records.closed.at(-1);
  await launch({ records, path: `/playbook/week/${id}` });
  await tap('Reopen', 'Reopen');
  expect(screen).toHavePathname('/review');
  expect((await saved()).records.open).toMatchObject({ id, state: 'in_review' });

  await tap('Close the review');
  expect(screen.getByText('What 3 reviews taught you')).toBeOnTheScreen();
});
