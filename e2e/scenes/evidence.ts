import { patternWeeks, revenueWeeks, slowWeeks } from '@dev/evidence-weeks';
import { sampleHistory } from '@dev/sample-history';
import { Story } from '@dev/story';

import { TODAY } from '../support/app';
import { crowdedReview, drafted, firstWeek } from '../support/samples';
import { on, PLUS, review } from './launch';

export const scrollTo = (element) => element.evaluate((node) => node.scrollIntoView());

export const trends = (story, then?) => on(story, '/trends', then, { ...PLUS, store: { subscribed: true } });

const evidence = (story, then?) => review('evidence', () => story().decide(), then);
const revenue = (values, target) => review('outcome', () => revenueWeeks(values, target));

export const EVIDENCE_SCENES = {
  'review-evidence': evidence(patternWeeks),
  'review-evidence-why': evidence(patternWeeks, async (app) => {
    await app.tap(/^Could be chance/);
    await scrollTo(app.card('Referral asks'));
  }),
  'review-evidence-slow': evidence(slowWeeks, (app) => scrollTo(app.card('Content'))),
  'review-evidence-years': evidence(
    () => new Story(sampleHistory({ today: TODAY, closedWeeks: 104, logsPerWeek: 7 }), TODAY),
  ),
  'review-evidence-crowded': review('evidence', crowdedReview, (app) => scrollTo(app.card(/^Quarterly/))),
  'review-evidence-first': review('evidence', () => drafted(firstWeek())),
  'chart-far-target': revenue([900, 1050, 980, 1240, 1370, 1500], 10_000),
  'chart-near-target': revenue([1400, 1450, 900, 1420, 1510, 1480], 1500),
  'chart-millions': revenue([12_341_000, 12_342_250.25, 12_345_678.5], 20_000_000),
  'chart-time': trends(
    () => revenueWeeks([900, 950, 1010, 980, 1100, 1180, 1150, 1260, 1300, 1340, 1420, 1500, 1520], 10_000),
    async (app) => {
      await app.tap(...Array(4).fill('One week more'), 'Time by week');
      await scrollTo(app.heading('Time by area'));
    },
  ),
};
