import { freshSettings } from './records';
import { accessAt, withEntitlement } from './subscription';

test('a subscription is honoured for seven days without an answer, and no longer', () => {
  const cached = withEntitlement(freshSettings('id'), 'active', '2027-01-01T12:00:00Z');
  const offline = withEntitlement(cached, 'unknown', '2027-01-05T12:00:00Z');
  expect(
    ['2027-01-08T12:00:00Z', '2027-01-08T12:00:01Z'].map((instant) => accessAt(offline, instant)),
  ).toEqual(['subscribed', 'stale']);
});
