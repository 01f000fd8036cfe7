import { TODAY } from '../support/app';
import { firstWeek, salesWeeks, subscribed } from '../support/samples';
import { on } from './launch';

export const SETTINGS_SCENES = {
  paywall: (app) =>
    on(salesWeeks, '/paywall?benefit=compare')(Object.assign(app, { url: process.env.TEST_URL })),
  'paywall-unavailable': on(firstWeek, '/paywall?benefit=trends'),
  settings: on(salesWeeks, '/settings'),
  'settings-plus': on(salesWeeks, '/settings', (app) => app.text(/^Weekvane \d/).scrollIntoViewIfNeeded(), {
    settings: { ...subscribed(), analyticsEnabled: true, aiConsentAt: `${TODAY}T09:00:00Z` },
  }),
  privacy: on(salesWeeks, '/privacy'),
};
