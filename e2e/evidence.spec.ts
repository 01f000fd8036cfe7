import { lessonWeeks, patternWeeks, revenueWeeks, slowWeeks } from '@dev/evidence-weeks';
import { Story } from '@dev/story';

import { atStep, crowdedWeeks, salesWeeks } from './support/samples';
import { expect, test } from './support/test';

const openStep = (app, step, story) =>
  app.launch({ records: atStep(step, story.decide()).records, path: '/review' });
const openTrends = (app, { records }) =>
  app.launch({ records, store: { subscribed: true }, path: '/trends' });

test('the change is given once, and each label says how steady it is and why', async ({ release: app }) => {
  await openStep(app, 'evidence', patternWeeks());
  await expect(app.text(/rose by 3, to 28|\+3/)).toHaveCount(1);
  await expect(app.picture(/^8 weeks as dots/)).toHaveCount(3);
  await expect(app.card('Cold outreach')).toContainText(
    /Moved together.*81% of plan.*rose more in weeks with more time here.*Steady.*over 8 weeks/,
  );
  await expect(app.card('Referral asks')).toContainText(/Moved opposite.*Could be chance/);
  await expect(app.card('Referral asks')).not.toContainText('more time here');
  await expect(app.card('Social posts')).not.toContainText(/Steady|chance/);

  await app.tap(/^Could be chance/);
  await expect(app.card('Referral asks')).toContainText(
    /one odd week, 30 Nov – 6 Dec 2026.*30 Nov – 6 Dec 2026\s*30m\s*\+5.*r is −0\.61/,
  );
});

test('before four closed weeks there is no picture and no steadiness', async ({ release: app }) => {
  await openStep(app, 'evidence', salesWeeks(3));
  await expect(app.text('You have 3.')).toBeVisible();
  await expect(app.picture(/as dots/)).toHaveCount(0);
  await expect(app.text(/Steady|chance/)).toHaveCount(0);
});

test('a delay set in the area sheet turns slow work from opposite to a steady together', async ({
  release: app,
}) => {
  await openStep(app, 'evidence', slowWeeks(0));
  await expect(app.card('Content')).toHaveText(/^Content\s*Moved opposite/);

  await app.visit('/playbook');
  await app.tap(/^Content/, 'Edit this area');
  await app.tap(/^Results/);
  await app.radio('2 weeks later').click();
  await app.tap('Save');
  await expect(app.text('You expect its results 2 weeks later.')).toBeVisible();

  await app.visit('/review');
  await expect(app.card('Content')).toHaveText(
    /^Content\s*Moved together.*change 2 weeks later.*Steady.*Moved opposite in the same week/,
  );
});

test('a week under a replaced measure is reviewed in its own terms', async ({ release: app }) => {
  const story = Story.setUp('2026-12-21')
    .atWeekEnd()
    .outcome(4)
    .review()
    .atWeekEnd()
    .outcome(7)
    .on('2027-01-07');
  await openStep(app, 'evidence', story.changeGoal({ measureName: 'Revenue', measureUnit: '$' }, true));
  await expect(app.text('Meetings booked so far rose by 3, to 7.')).toBeVisible();
});

test('the multi-week review sets time beside ratings, with exact figures a tap away', async ({ app }) => {
  await openTrends(app, lessonWeeks());
  await expect(app.card('Cold outreach')).toContainText(
    /57% of your time.*2 mean impact.*Took more time than Referral asks, which you rated higher/,
  );
  await expect(app.card('Referral asks')).toContainText(
    'Your guess held in all 4 checks. 2 of 3 actions done.',
  );
  await expect(app.card('Referral asks')).not.toContainText('Took more time');

  await app.tap('One week fewer', 'Time by week');
  await expect(app.card('Referral asks')).toContainText('all 3 checks. 1 of 2 actions done.');
  await expect(app.text('Cold outreach 4h Referral asks 2h Social posts 1h')).toHaveCount(3);
});

test.describe('at 320 wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a large sum stays on one line, and a far target is named with its unit', async ({ release: app }) => {
    await openStep(app, 'outcome', revenueWeeks([12_341_000, 12_345_678.5], 20_000_000));
    await expect(app.text('Target $20,000,000 is above this chart')).toBeVisible();
    const lineCount = await app
      .text('$12,345,678.50')
      .first()
      .evaluate((figure) => figure.clientHeight / parseFloat(getComputedStyle(figure).lineHeight));
    expect(lineCount).toBe(1);
  });

  test('no two chart labels meet in the real font', async ({ app, page }) => {
    await openTrends(app, crowdedWeeks());
    await app.tap(...Array(4).fill('One week more'));
    await expect(app.picture(/^Time by area and week\. 12–18 Oct/)).toBeVisible();
    const meeting = await page.locator('svg text').evaluateAll((labels) => {
      const boxes = labels.map((label) => label.getBoundingClientRect());
      // A text's box is taller than its letters, which are under 10 high.
      const meet = (a, b) => a.left < b.right && b.left < a.right && Math.abs(a.top - b.top) < 10;
      return labels
        .filter((_, place) => boxes.slice(0, place).some((box) => meet(box, boxes[place])))
        .map((label) => label.textContent);
    });
    expect(meeting).toEqual([]);
  });
});
