import { Story } from '@dev/story';

import { TODAY, type App } from './app';
import {
  answered,
  atStep,
  crowdedWeeks,
  drafted,
  firstWeek,
  LAST_DAY,
  salesWeeks,
  subscribed,
} from './samples';

const on =
  (story, path, then?: (app: App) => unknown, options = {}) =>
  async (app: App) => {
    await app.launch({ records: story?.().records, path, ...options });
    await then?.(app);
  };
const PLUS = { settings: subscribed() };
const review = (step, story?, then?, options?) => on(() => atStep(step, story?.()), '/review', then, options);
const oneArea = () => Story.setUp('2027-01-04', { areas: [{ name: 'Writing', hypothesis: '' }] });
const afterReview = () => answered().confirm();
const crowdedReview = () => answered(crowdedWeeks());
const compare = (app) => app.tab(/^Compare plans/).click();
const choosePlanB = async (app) => {
  await compare(app);
  await app.tap('More time for Social posts in plan B', 'Use plan B');
};
const openWeek = async (app) => {
  await app.tab('By week').click();
  await app.tap(/^28 Dec/);
};

/** Every screen in each of its states. The gallery pictures them and the access tests check them. */
export const SCENES = {
  welcome: on(null, '/'),
  'setup-goal': on(null, '/', (app) => app.tap(/^Sales/)),
  'setup-goal-errors': on(null, '/', async (app) => {
    await app.tap('Write your own');
    await app.field('Target').fill('lots');
    await app.tap('Choose focus areas');
  }),
  'setup-areas': on(null, '/', (app) => app.tap(/^Sales/, 'Choose focus areas')),
  'setup-plan': on(null, '/', (app) => app.tap(/^Sales/, 'Choose focus areas', 'Plan the week')),

  week: on(salesWeeks, '/', undefined, { now: `${LAST_DAY}T15:00Z` }),
  'week-empty': on(oneArea, '/'),
  'week-undo': on(firstWeek, '/', (app) => app.tap('+30 minutes on Cold outreach')),
  'week-log': on(salesWeeks, '/', (app) =>
    app.page.mouse.move(150, 400).then(() => app.page.mouse.wheel(0, 900)),
  ),
  'week-early': on(afterReview, '/'),
  'week-late': on(() => salesWeeks().on('2027-01-12').log(0, 60), '/', undefined, {
    now: '2027-01-12T15:00Z',
  }),
  'week-crowded': on(crowdedWeeks, '/'),
  'week-not-begun': on(afterReview, '/', (app) => app.tap('Start review')),
  'week-plan': on(salesWeeks, '/plan'),
  'log-sheet': on(salesWeeks, '/', async (app) => {
    await app.tap('Custom time on Referral asks');
    await app.field('Time spent').fill('1:30');
  }),
  'log-sheet-errors': on(crowdedWeeks, '/log', (app) => app.tap('Save')),
  'note-sheet': on(salesWeeks, '/note'),
  'outcome-sheet': on(salesWeeks, '/outcome'),
  'outcome-sheet-weekly': on(() => salesWeeks().changeGoal({ resetsWeekly: true }), '/outcome'),

  'review-outcome': review('outcome'),
  'review-outcome-first': review('outcome', firstWeek),
  'review-outcome-late': review('outcome', () => salesWeeks().on('2027-01-11').outcome(12), undefined, {
    now: '2027-01-11T15:00Z',
  }),
  'review-outcome-crowded': review('outcome', crowdedWeeks),
  'review-time': review('time'),
  'review-time-empty': review('time', firstWeek),
  'review-impact': review('impact', () => salesWeeks().answer(0, { impact: 2 }).answer(1, { impact: 5 })),
  'review-impact-missing': review('impact', crowdedWeeks, (app) => app.tap('Next')),
  'review-check': review('check'),
  'review-evidence': review('evidence', answered, (app) =>
    app.button(/rose more/, app.card('Referral asks')).click(),
  ),
  'review-evidence-first': review('evidence', () => drafted(firstWeek())),
  'review-decide': review('decide'),
  'review-decide-drafted': review('decide', () => drafted(salesWeeks().answer(0, { decision: 'test' }))),
  'review-decide-crowded': review('decide', crowdedReview),
  'draft-consent': review(
    'impact',
    () => firstWeek().log(0, 90).outcome(3),
    (app) => app.tap('AI draft'),
  ),
  'draft-failed': review('impact', firstWeek, async (app) => {
    await app.tap('AI draft');
    await app.reply('Send and draft');
  }),
  plan: review('plan'),
  'plan-crowded': review('plan', crowdedReview),
  'plan-over-budget': review('plan', answered, (app) =>
    app.tap('More time for Social posts', 'Confirm next week'),
  ),
  compare: review(
    'plan',
    answered,
    async (app) => {
      await compare(app);
      await app.tap(...Array(4).fill('More time for Social posts in plan B'));
    },
    PLUS,
  ),
  'compare-in-use': review('plan', answered, (app) => choosePlanB(app).then(() => compare(app)), PLUS),
  'compare-over-edits': review(
    'plan',
    answered,
    async (app) => {
      await choosePlanB(app);
      await app.field('Time for Social posts').fill('6h');
      await compare(app);
      await app.tap('Use plan A');
      await app.heading('Replace your own edits?').waitFor();
    },
    PLUS,
  ),
  'compare-crowded': review('plan', () => crowdedWeeks().decide(), compare, PLUS),
  'compare-empty': review('plan', () => oneArea().decide(), compare, PLUS),

  playbook: on(afterReview, '/playbook'),
  'playbook-empty': on(oneArea, '/playbook'),
  'playbook-crowded': on(crowdedWeeks, '/playbook', (app) => app.tap('Add a focus area')),
  'playbook-weeks': on(salesWeeks, '/playbook', (app) => app.tab('By week').click()),
  'playbook-weeks-empty': on(oneArea, '/playbook', (app) => app.tab('By week').click()),
  area: on(salesWeeks, '/playbook', (app) => app.tap(/^Referral asks/)),
  'area-empty': on(oneArea, '/playbook', (app) => app.tap(/^Writing/)),
  'area-crowded': on(crowdedWeeks, '/playbook', (app) => app.tap(/^Quarterly/)),
  'area-sheet': on(afterReview, '/area', (app) => app.field('Name').fill('cold outreach')),
  'past-week': on(salesWeeks, '/playbook', openWeek),
  'past-week-crowded': on(crowdedWeeks, '/playbook', openWeek),
  trends: on(salesWeeks, '/trends', undefined, PLUS),
  'trends-crowded': on(
    crowdedWeeks,
    '/trends',
    async (app) => {
      await app.radio('12 weeks').click();
      await app.heading(/^Annual/).evaluate((heading) => heading.scrollIntoView());
    },
    PLUS,
  ),
  'trends-empty': on(firstWeek, '/trends', undefined, PLUS),
  'trends-locked': on(salesWeeks, '/trends'),

  paywall: (app) =>
    on(salesWeeks, '/paywall?benefit=compare')(Object.assign(app, { url: process.env.TEST_URL })),
  'paywall-unavailable': on(firstWeek, '/paywall?benefit=trends'),
  settings: on(salesWeeks, '/settings'),
  'settings-plus': on(salesWeeks, '/settings', (app) => app.text(/^Weekvane \d/).scrollIntoViewIfNeeded(), {
    settings: { ...subscribed(), analyticsEnabled: true, aiConsentAt: `${TODAY}T09:00:00Z` },
  }),
  'settings-delete': on(salesWeeks, '/settings', (app) => app.tap(/^Delete all data/)),
  goal: on(salesWeeks, '/goal'),
  privacy: on(salesWeeks, '/privacy'),
  recovery: on(null, '/', undefined, { storage: { 'weekvane/pointer': '{' } }),
  'save-failed': on(firstWeek, '/', async (app) => {
    await app.fillStorage();
    await app.tap('+15 minutes on Cold outreach');
  }),
};
