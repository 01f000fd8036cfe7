import { DRAFT_UNAVAILABLE } from '@/domain/review/draft';
import { saveLog } from '@/domain/week/entries';
import { DISCLAIMER } from '@/domain/wording/evidence';
import { sharedBackend } from '@dev/backend/local-backend';
import { standInControl } from '@dev/backend/stand-in-model';

import { TODAY } from './support/app';
import { needsBackend, watchTraffic } from './support/backend';
import { atStep, firstWeek, salesWeeks } from './support/samples';
import { expect, test } from './support/test';

// The stand-in model has one behaviour at a time.
test.describe.configure({ mode: 'default' });

const FUNCTION = '**/functions/v1/ai-draft';
const CONSENTED = { aiConsentAt: `${TODAY}T09:00:00Z` };
const model = () => standInControl(sharedBackend());

const story = firstWeek().changeGoal({ title: 'MARKER title' });
story.do(saveLog, { areaId: story.areaId(0), minutes: 90, date: TODAY, note: 'MARKER note' });
const { records } = atStep(
  'impact',
  story.answer(0, { impact: 1, decision: 'grow', action: 'My own words' }),
);

const openReview = (app, settings = CONSENTED) => app.launch({ records, settings, path: '/review' });

async function expectNothingLost(app, aiDraftStatus = 'failed') {
  await expect(app.alert(DRAFT_UNAVAILABLE)).toBeVisible({ visible: aiDraftStatus === 'failed' });
  const saved = await app.saved();
  expect(saved.records.open.review).toEqual({ ...records.open.review, aiDraftStatus });
  expect(saved.settings.freeAiDraftUsed).toBe(false);
}

test('with no backend settings, the draft fails and nothing is lost', async ({ release: app }) => {
  await openReview(app);
  await app.tap('AI draft');
  await expectNothingLost(app);
});

test.describe('with the local backend', () => {
  needsBackend();
  test.beforeEach(() => model().reset());

  test('a draft comes from the model after consent, is edited and is confirmed', async ({ app }) => {
    const traffic = watchTraffic(app);
    await openReview(app, {});
    await app.tap('AI draft');
    await app.reply('Not now');
    await app.tap('AI draft', 'See exactly what is sent');
    await expect(app.text('to the stand-in model')).toBeVisible();
    const shown = JSON.parse(await app.text('"measure"').innerText());
    expect(traffic).toEqual([]);

    await app.reply('Send and draft');
    await expect(app.text('Suggested')).toHaveCount(2);
    expect(traffic.map((request) => request.postDataJSON().records)).toEqual([shown]);
    expect(traffic[0].postData()).not.toMatch('MARKER');
    const atModel = JSON.stringify(await model().requests());
    expect([
      atModel.includes('Cold outreach'),
      atModel.includes(traffic[0].postDataJSON().installId),
    ]).toEqual([true, false]);

    await app.tap('Undo draft');
    await expect(app.page.getByRole('radio', { checked: true })).toHaveText(['1']);
    await app.tap('Bring it back', 'Next', 'Next');
    await expect(app.card('AI summary')).toBeVisible();
    await expect(app.text(DISCLAIMER)).toBeVisible();
    await app.tap('Next');
    await app.button('Use').last().click();
    await expect(app.field('Action for Cold outreach')).not.toHaveValue('My own words');
    await app.field('Action for Referral asks').fill('Ask on Friday');
    await app.toPlan();
    await app.tap('Confirm next week', 'Start review');
    await app.reply('Review it anyway');
    await app.tap('AI draft');
    await expect(app.button('Subscribe')).toBeVisible();

    expect((await app.saved()).records.closed[0].review).toMatchObject({
      aiDraftUsed: true,
      perAreaJson: [
        { impact: 1, decision: 'grow' },
        { action: 'Ask on Friday', aiSuggested: false },
        { aiSuggested: true },
      ],
    });
  });

  for (const behaviour of [
    'http_429',
    'http_500',
    'html_in_200',
    'error_in_200',
    'cut_off_json',
    'refusal',
    'impact_9',
    'missing_area',
    'repeated_area',
    'unknown_area',
  ]) {
    test(`the model answers with ${behaviour}`, async ({ app }) => {
      await model().behave(behaviour);
      await openReview(app);
      await app.tap('AI draft');
      await expectNothingLost(app);
      expect(await model().requests()).toHaveLength(1);
    });
  }

  const draftOf = (ids, impact = 3) => ({
    summary: 'Fine.',
    areas: ids.map((areaId) => ({
      areaId,
      impact,
      hypothesisCheck: 'held',
      decision: 'keep',
      action: '',
      aiSuggested: true,
    })),
  });
  for (const [name, response] of Object.entries({
    'a 429': { status: 429, json: draftOf(['a1', 'a2', 'a3']) },
    'a 500': { status: 500 },
    'HTML in a 200': { contentType: 'text/html', body: '<h1>Sign in to this network</h1>' },
    'an error in a 200': { json: { error: 'busy' } },
    'cut-off JSON': { contentType: 'application/json', body: '{"areas":[{' },
    'impact 9': { json: draftOf(['a1', 'a2', 'a3'], 9) },
    'a missing area': { json: draftOf(['a1', 'a2']) },
    'an unknown area': { json: draftOf(['a1', 'a2', 'a9']) },
  })) {
    test(`the app itself refuses ${name}`, async ({ app }) => {
      await app.page.route(FUNCTION, (route) => route.fulfill(response));
      await openReview(app);
      await app.tap('AI draft');
      await expectNothingLost(app);
    });
  }

  test('offline it fails, and a retry works once the phone is back', async ({ app, context }) => {
    await openReview(app);
    await context.setOffline(true);
    await app.tap('AI draft');
    await expectNothingLost(app);
    await context.setOffline(false);
    await app.tap('Retry');
    await expect(app.button('Undo draft')).toBeVisible();
    expect((await app.saved()).settings.freeAiDraftUsed).toBe(true);
  });

  for (const [name, interrupt] of Object.entries({
    'the app gives up at 30 seconds': (app) => app.page.clock.fastForward(30_000),
    'the app is killed': (app) => app.visit('/review'),
  })) {
    test(`while waiting, ${name}`, async ({ app }) => {
      await app.page.route(FUNCTION, () => undefined);
      await openReview(app);
      await Promise.all([app.page.waitForRequest(FUNCTION), app.tap('AI draft')]);
      await interrupt(app);
      await expectNothingLost(app);
    });
  }

  test('a reply after cancel is dropped, and an answer given while waiting is kept', async ({ app }) => {
    const held = [];
    await app.page.route(FUNCTION, (route) => held.push(route));
    await openReview(app);
    await app.tap('AI draft');
    await expect.poll(() => held.length).toBe(1);
    await app.tap('Cancel');
    await held[0].continue();
    await app.settle();
    await expectNothingLost(app, 'none');

    await app.tap('AI draft');
    await app.choose(1, 5);
    await expect.poll(() => held.length).toBe(2);
    await held[1].continue();
    await expect(app.text('Suggested')).toHaveCount(1);
    await expect(app.radio(/^5/, app.card('Referral asks'))).toBeChecked();
  });

  test('the multi-week summary asks the same consent, fails the same way, and belongs to its range', async ({
    app,
  }) => {
    await model().behave('refusal');
    await app.launch({
      records: salesWeeks().records,
      settings: CONSENTED,
      store: { subscribed: true },
      path: '/settings',
    });
    await app.tap(/^Withdraw AI consent/);
    await app.visit('/trends');
    await app.tap('Get an AI summary');
    await app.reply('Send and summarise');
    await expect(app.alert(DRAFT_UNAVAILABLE)).toBeVisible();

    await model().behave('answer');
    await app.tap('Retry');
    await expect(app.card('AI summary')).toBeVisible();
    await app.tap('Earlier weeks');
    await expect(app.card('AI summary')).toBeHidden();
  });
});
