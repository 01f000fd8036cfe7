import { answered, crowdedWeeks, oneArea } from '../support/samples';
import { PLUS, review } from './launch';

const compare = (app) => app.tab(/^Compare plans/).click();

const choosePlanB = async (app) => {
  await compare(app);
  await app.tap('More time for Social posts in plan B', 'Use plan B');
};

export const COMPARE_SCENES = {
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
};
