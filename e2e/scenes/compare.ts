import { answered, crowdedWeeks, firstWeek, oneArea } from '../support/samples';
import { PLUS, review } from './launch';

/** On either build. */
export const SUBSCRIBED = { ...PLUS, store: { subscribed: true } };

const compare = (app) => app.tab(/^Compare plans/).click();

const choosePlanB = async (app) => {
  await compare(app);
  await app.tap('More time for Social posts in plan B', 'Use plan B');
};

const typeAndLeave = (field, text) => field.fill(text).then(() => field.blur());

export const COMPARE_SCENES = {
  compare: review('plan', answered, compare, SUBSCRIBED),
  'compare-fitted': review(
    'plan',
    () => firstWeek().decide(),
    async (app) => {
      await app.field('Time for Cold outreach').fill('1');
      await compare(app);
      await app.tap('More time for Cold outreach in plan B');
      await typeAndLeave(app.field('Time for Cold outreach in plan A'), '12');
    },
    SUBSCRIBED,
  ),
  'compare-in-use': review('plan', answered, (app) => choosePlanB(app).then(() => compare(app)), SUBSCRIBED),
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
    SUBSCRIBED,
  ),
  'compare-crowded': review('plan', () => crowdedWeeks().decide(), compare, SUBSCRIBED),
  'compare-empty': review('plan', () => oneArea().decide(), compare, SUBSCRIBED),
  'plan-hours-or-minutes': review(
    'plan',
    () => firstWeek().changeGoal({ weeklyBudgetMin: 2400 }).decide(),
    (app) => typeAndLeave(app.field('Time for Cold outreach'), '20'),
  ),
};
