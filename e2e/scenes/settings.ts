import { TODAY } from '../support/app';
import { firstWeek, salesWeeks, subscribed } from '../support/samples';
import { on } from './launch';

const PENDING = { purchasePendingAt: `${TODAY}T08:00:00Z` };

/** On the build that has the fake store. */
const withStore = (path, launch) => (app) =>
  on(salesWeeks, path, undefined, launch)(Object.assign(app, { url: process.env.TEST_URL }));

export const SETTINGS_SCENES = {
  paywall: withStore('/paywall?benefit=compare'),
  'paywall-held': withStore('/paywall', { store: { held: true } }),
  'paywall-pending': withStore('/paywall', { settings: PENDING }),
  'paywall-unavailable': on(firstWeek, '/paywall?benefit=trends'),
  settings: on(salesWeeks, '/settings'),
  'settings-held': withStore('/settings', { store: { held: true } }),
  'settings-pending': withStore('/settings', { settings: PENDING }),
  'settings-plus': on(salesWeeks, '/settings', (app) => app.text(/^Weekvane \d/).scrollIntoViewIfNeeded(), {
    settings: { ...subscribed(), analyticsEnabled: true, aiConsentAt: `${TODAY}T09:00:00Z` },
  }),
  privacy: on(salesWeeks, '/privacy'),
};
