import { MONTHLY } from '@dev/billing/mock-native-store';

import { offerFrom } from './store-answers';

test.each([
  ['P7D', 7, 'day'],
  ['P4W', 4, 'week'],
  ['P12M', 12, 'month'],
  ['P1Y', 1, 'year'],
])('the period %s is %i × %s', (period, count, unit) => {
  expect(offerFrom({ ...MONTHLY, period })).toEqual({ price: MONTHLY.price, period: { count, unit } });
});

test.each(['', 'P0M', 'P1Y6M', 'PT5M'])('the period %p makes no offer', (period) => {
  expect(offerFrom({ ...MONTHLY, period })).toBe('failed');
});
