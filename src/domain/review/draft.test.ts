import { Story } from '@dev/story';

import { reopenReview } from '../confirm/reopen';
import { freshSettings } from '../model/records';
import { saveChangeNote } from '../week/entries';
import { answerFor } from './answers';
import {
  currentDraftSummary,
  draftBasis,
  receiveDraft,
  setDraftApplied,
  setDraftStatus,
  takeSuggestion,
} from './draft';
import { AI_CONSENT_VERSION, draftGate } from './draft-gate';
import { goToStep } from './progress';
import { startReview } from './start';

const NOON = '2027-01-10T12:00:00Z';

const inReview = () => Story.setUp('2027-01-04').on('2027-01-10').log(0, 60).do(startReview, undefined);

const draftFor = ({ records }, decision = 'keep') => ({
  summary: 'A steady week.',
  areas: records.areas.map(({ id }) => ({
    areaId: id,
    impact: 3,
    hypothesisCheck: 'partly',
    decision,
    action: `To ${decision}`,
    reason: `Why ${decision}`,
    aiSuggested: true,
  })),
});

const drafted = (story = inReview()) => story.do(receiveDraft, draftFor(story));

const gateOf = ({ records }, settings = {}) =>
  draftGate(records, { ...freshSettings('install'), ...settings }, NOON);

describe('the gate', () => {
  const PLUS = { entitlementActive: true, entitlementCheckedAt: NOON };
  const USED = { freeAiDraftUsed: true };

  it.each([
    ['a first review', inReview, {}, 'free'],
    ['a first review, once the draft is used', inReview, USED, 'locked'],
    ['a second review', () => inReview().review(), {}, 'locked'],
    [
      'a second review, after a failure in the first',
      () => inReview().do(setDraftStatus, 'failed').review(),
      {},
      'free',
    ],
    [
      'a drafted review that is reopened',
      () => drafted().confirm().do(reopenReview, undefined),
      USED,
      'locked',
    ],
    ['a subscriber', () => inReview().review(), { ...USED, ...PLUS }, 'subscribed'],
    [
      'a subscriber unconfirmed for 8 days',
      inReview,
      { ...USED, ...PLUS, entitlementCheckedAt: '2027-01-02T12:00:00Z' },
      'locked',
    ],
  ])('for %s', (_, story, settings, access) => {
    expect(gateOf(story(), settings).access).toBe(access);
  });

  it('asks for a missing outcome before the free draft only, and not again on a retry', () => {
    const gates = [
      gateOf(inReview()),
      gateOf(inReview().outcome(0)),
      gateOf(inReview(), PLUS),
      gateOf(inReview().do(setDraftStatus, 'failed')),
    ];
    expect(gates.map((gate) => gate.asksForOutcome)).toEqual([true, false, false, false]);
  });

  it('asks again for a consent given to an earlier list', () => {
    const consents = [{}, { aiConsentAt: NOON }, { aiConsentAt: NOON, aiConsentVersion: AI_CONSENT_VERSION }];
    expect(consents.map((consent) => gateOf(inReview(), consent).needsConsent)).toEqual([true, true, false]);
  });
});

describe('the summary', () => {
  it.each([
    ['an outcome is recorded', (story) => story.outcome(0)],
    ['time is added', (story) => story.log(1, 15)],
    ['the draft is undone', (story) => story.decide().do(setDraftApplied, false)],
  ])('is not kept once %s', (_, change) => {
    expect(change(drafted()).confirm().records.closed[0].review.aiSummary).toBeUndefined();
  });

  it('is kept through answers, notes and the next week’s logs', () => {
    const story = drafted().decide('stop').do(saveChangeNote, { date: '2027-01-10', text: 'Quiet' });
    expect(story.on('2027-01-11').log(1, 30).confirm().records.closed[0].review.aiSummary).toBe(
      'A steady week.',
    );
  });

  it('is stale on arrival if the figures changed while the request was out', () => {
    const story = inReview();
    const basis = draftBasis(story.records);
    expect(
      currentDraftSummary(story.outcome(4).do(receiveDraft, { ...draftFor(story), basis }).records),
    ).toBeUndefined();
  });
});

describe('a drafted action and reason go with their decision', () => {
  it('after a second draft was set aside', () => {
    const story = drafted().do(goToStep, 'plan');
    story.do(receiveDraft, draftFor(story, 'grow')).answer(0, { decision: 'stop' });

    expect(story.confirm().records.closed[0].review.perAreaJson.slice(0, 2)).toMatchObject([
      { decision: 'stop', action: '', reason: undefined },
      { decision: 'keep', action: 'To keep', reason: 'Why keep' },
    ]);
  });

  it('when a reopened review takes another draft’s decision', () => {
    const story = drafted().confirm().do(reopenReview, undefined).do(goToStep, 'decide');
    const areaId = story.areaId(0);
    story.do(receiveDraft, draftFor(story, 'grow')).do(takeSuggestion, { areaId, field: 'decision' });

    expect(answerFor(story.records, areaId)).toMatchObject({
      decision: 'grow',
      action: 'To grow',
      reason: 'Why grow',
    });
  });
});

it('keeps no suggestion for an area that has left the review', () => {
  const story = inReview();
  const { areas, summary } = draftFor(story);
  story.do(receiveDraft, { summary, areas: [...areas, { ...areas[0], areaId: 'removed' }] });
  expect(story.records.open.review.progress.draft.areas).toEqual(areas);
});
