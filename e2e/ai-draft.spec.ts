import { DRAFT_UNAVAILABLE } from '@/domain/review/draft';
import { saveLog } from '@/domain/week/entries';
import { DISCLAIMER } from '@/domain/wording/evidence';
import { sharedBackend } from '@dev/backend/local-backend';
import { standInControl } from '@dev/backend/stand-in-model';

import { AI_FUNCTION, CONSENTED, OVER_LIMIT } from './support/ai';
import { TODAY } from './support/app';
import { needsBackend, watchTraffic } from './support/backend';
import { atStep, drafted, firstWeek, salesWeeks } from './support/samples';
import { expect, test } from './support/test';

// The stand-in model has one behaviour at a time.
test.describe.configure({ mode: 'default' });

const SUBSCRIBER = { settings: CONSENTED, store: { subscribed: true } };
const DRAFTED = 'Steps 3 to 6 are drafted';
const STALE = 'figures have changed since this draft';
const CONFIRM = /^Confirm/;

const model = () => standInControl(sharedBackend());

const story = firstWeek().changeGoal({ title: 'MARKER title' }).outcome(3);
story.do(saveLog, { areaId: story.areaId(0), minutes: 90, date: TODAY, note: 'MARKER note' });
const { records } = atStep(
  'impact',
  story.answer(0, { impact: 1, decision: 'grow', action: 'My own words' }),
);

const openReview = (app, settings = CONSENTED) => app.launch({ records, settings, path: '/review' });

async function saveOutcomeSheet(app, value) {
  const field = app.page.getByRole('dialog').getByRole('textbox').first();
  await field.fill(value);
  await app.reply(/^Save/);
}

async function confirmedReview(app) {
  await expect(app.button(CONFIRM)).toBeHidden();
  return (await app.saved()).records.closed.at(-1).review;
}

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
    await expect(app.text('The draft says Test. You logged 1h 30m of 4h')).toBeVisible();
    await app.tap('Use');
    await expect(app.field('Action for Cold outreach')).toHaveValue('My own words');
    await app.tap('Use');
    await expect(app.field('Action for Cold outreach')).not.toHaveValue('My own words');
    await app.field('Action for Referral asks').fill('Ask on Friday');
    await app.toPlan();
    await app.tap(CONFIRM, 'Done', 'Start review');
    await app.reply('Review it anyway');
    await app.tap('AI draft');
    await expect(app.button('Subscribe')).toBeVisible();

    expect((await app.saved()).records.closed[0].review).toMatchObject({
      aiDraftUsed: true,
      perAreaJson: [
        { impact: 1, decision: 'test', testWeeks: 2 },
        { action: 'Ask on Friday', aiSuggested: false },
        { aiSuggested: true },
      ],
    });
  });

  test('a suggestion gives its reason, and its action is not saved under another decision', async ({
    app,
  }) => {
    await app.launch({ records: atStep('impact', salesWeeks()).records, ...SUBSCRIBER, path: '/review' });
    await app.tap('AI draft');
    await expect(app.text(DRAFTED)).toBeVisible();
    await app.tap('Next', 'Next', 'Next');
    await expect(app.text('rated it 2 or less in 5 reviews running')).toBeVisible();
    const action = app.card('Social posts').getByRole('textbox');
    await expect(action).toHaveValue(/^Hold Social posts/);

    await app.radio(/^Stop/, app.card('Social posts')).click();
    await expect(action).toHaveValue('');
    await app.toPlan();
    await app.tap(CONFIRM);

    const [stopped, , overruled] = (await confirmedReview(app)).perAreaJson;
    expect(stopped).toMatchObject({ decision: 'stop', reason: expect.stringContaining('5 reviews running') });
    expect([overruled.decision, overruled.action, overruled.reason]).toEqual(['stop', '', undefined]);
  });

  test('the outcome is asked for before the free draft is spent', async ({ app }) => {
    await app.launch({
      records: atStep('impact', firstWeek()).records,
      settings: CONSENTED,
      path: '/review',
    });
    await app.tap('AI draft');
    await app.reply('Record it first');
    expect(await model().requests()).toEqual([]);
    await saveOutcomeSheet(app, '3');

    await app.tap('AI draft');
    await expect(app.text(DRAFTED)).toBeVisible();
    await app.tap('Next', 'Next');
    await expect(app.card('AI summary')).toContainText('stands at 3');
  });

  test('a draft made before the outcome says so, and its summary is not kept', async ({ app }) => {
    await app.launch({ records: atStep('outcome', firstWeek()).records, path: '/review' });
    await app.tap('AI draft');
    await app.reply('Send and draft');
    await expect(app.text(DRAFTED)).toBeVisible();
    await app.tap(/^Record/);
    await saveOutcomeSheet(app, '3');

    await expect(app.text(STALE)).toBeVisible();
    await expect(app.button('Draft again')).toBeHidden();
    await app.tap('Next', 'Next', 'Next', 'Next');
    await expect(app.text(DISCLAIMER)).toBeVisible();
    await expect(app.card('AI summary')).toBeHidden();
    await app.tap('Next');
    await app.toPlan();
    await app.tap(CONFIRM);
    const { aiDraftUsed, aiSummary } = await confirmedReview(app);
    expect([aiDraftUsed, aiSummary]).toEqual([true, undefined]);
  });

  test('a subscriber drafts again from the new figures', async ({ app }) => {
    await app.launch({
      records: atStep('evidence', drafted().outcome(14)).records,
      ...SUBSCRIBER,
      path: '/review',
    });
    await app.tap('Draft again');
    await expect(app.card('AI summary')).toContainText('from 9 to 14');
    await expect(app.text(STALE)).toBeHidden();
  });

  test('a failure is in view at the foot of a long step, and is the only line about the draft', async ({
    app,
  }) => {
    await model().behave('http_500');
    await app.launch({ records: atStep('decide', drafted()).records, ...SUBSCRIBER, path: '/review' });
    await app.page.getByRole('textbox').last().scrollIntoViewIfNeeded();
    await expect(app.text(DRAFTED)).not.toBeInViewport();

    await app.tap('AI draft');
    await expect(app.alert(DRAFT_UNAVAILABLE)).toBeInViewport({ ratio: 1 });
    await expect(app.text(DRAFTED)).toBeHidden();

    await app.tap('OK');
    await expect(app.alert(DRAFT_UNAVAILABLE)).toBeHidden();
    await expect(app.button('Undo draft')).toBeVisible();
  });

  test('the daily limit is named with its end, and Retry comes only after it', async ({ app }) => {
    await app.page.route(AI_FUNCTION, (route) => route.fulfill(OVER_LIMIT), { times: 1 });
    await openReview(app);
    await app.tap('AI draft');
    await expectNothingLost(app);
    await expect(app.alert(/limit of 10 a day. It resets at 12:00\sAM/)).toBeVisible();
    await expect(app.button('Retry')).toBeHidden();

    await app.setClock('2027-01-08T00:05Z');
    await app.resume();
    await app.tap('Retry');
    await expect(app.text(DRAFTED)).toBeVisible();
  });

  test('a consent given to 1.0’s list is asked for again, with actions named and the policy linked', async ({
    app,
  }) => {
    await openReview(app, { aiConsentAt: CONSENTED.aiConsentAt });
    await app.tap('AI draft');
    await expect(app.text('This list has grown')).toBeVisible();
    await expect(app.text('your actions’ text')).toBeVisible();

    await app.reply('Privacy policy');
    await expect(app.heading('What leaves this phone')).toBeVisible();
    await expect(app.text('your actions’ text')).toBeVisible();
    expect(await model().requests()).toEqual([]);
  });

  for (const behaviour of ['code_fence', 'long_lines']) {
    test(`a draft survives the model’s ${behaviour}`, async ({ app }) => {
      await model().behave(behaviour);
      await openReview(app);
      await app.tap('AI draft');
      await expect(app.text(DRAFTED)).toBeVisible();
      expect((await app.saved()).records.open.review.progress.draft.areas).toHaveLength(3);
    });
  }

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
      await app.page.route(AI_FUNCTION, (route) => route.fulfill(response));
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
      await app.page.route(AI_FUNCTION, () => undefined);
      await openReview(app);
      await Promise.all([app.page.waitForRequest(AI_FUNCTION), app.tap('AI draft')]);
      await interrupt(app);
      await expectNothingLost(app);
    });
  }

  test('a reply after cancel is dropped, and an answer given while waiting is kept', async ({ app }) => {
    const held = [];
    await app.page.route(AI_FUNCTION, (route) => held.push(route));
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

  test('the multi-week summary asks the same consent, fails as a summary, and is kept for its range', async ({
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
    await expect(app.alert('Summary unavailable')).toBeVisible();

    await model().behave('answer');
    await app.tap('Retry');
    await expect(app.card('AI summary')).toBeVisible();
    await app.tap('Earlier weeks');
    await expect(app.card('AI summary')).toBeHidden();
    await app.tap('Later weeks');
    await expect(app.card('AI summary')).toBeVisible();
    expect(await model().requests()).toHaveLength(2);
  });
});
