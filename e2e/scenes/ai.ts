import { type App, TODAY } from '../support/app';
import { AI_FUNCTION, CONSENTED, OVER_LIMIT } from '../support/ai';
import { drafted, firstWeek, salesWeeks, subscribed } from '../support/samples';
import { on, review } from './launch';

const askForDraft = (app: App) => app.tap('AI draft');
const CONSENTED_PLUS = { settings: { ...subscribed(), ...CONSENTED }, store: { subscribed: true } };

/** Only the test build has a backend's address to call. */
const answeredBy = (handler) => async (app: App) => {
  app.url = process.env.TEST_URL;
  await app.page.route(AI_FUNCTION, handler);
  await review('impact', salesWeeks, askForDraft, CONSENTED_PLUS)(app);
};

export const AI_SCENES = {
  'draft-consent': review('impact', () => firstWeek().log(0, 90).outcome(3), askForDraft),
  'draft-consent-again': review('impact', salesWeeks, askForDraft, {
    ...CONSENTED_PLUS,
    settings: { ...subscribed(), aiConsentAt: `${TODAY}T09:00:00Z` },
  }),
  'draft-without-outcome': review('impact', firstWeek, askForDraft),
  'draft-waiting': answeredBy(() => undefined),
  'draft-failed': review('impact', drafted, askForDraft, CONSENTED_PLUS),
  'draft-over-limit': answeredBy((route) => route.fulfill(OVER_LIMIT)),
  'draft-stale': review('evidence', () => drafted().outcome(12), undefined, CONSENTED_PLUS),
  'summary-failed': on(salesWeeks, '/trends', (app) => app.tap('Get an AI summary'), CONSENTED_PLUS),
};
