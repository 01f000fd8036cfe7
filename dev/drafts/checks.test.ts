import { draftRequestSchema } from '@contract/draft';

import { briefingOf } from '../../supabase/functions/ai-draft/briefing';
import { modelSettings } from '../../supabase/functions/ai-draft/settings';
import { writeDraft } from '../../supabase/functions/ai-draft/write-draft';
import { standInControl, standInSettings, startStandInModel } from '../backend/stand-in-model';
import { requestFor } from './build-history';
import { checkDraft } from './checks';
import { unknownFigures } from './figures';
import { HISTORIES } from './histories';

const FAILING = HISTORIES['Much time on an area that keeps failing'];

let standIn;
beforeAll(async () => (standIn = await startStandInModel()));
afterAll(() => standIn.stop());

async function faultsOf(history, behaviour) {
  await standInControl(standIn).behave(behaviour);
  const written = await writeDraft(modelSettings(standInSettings(standIn.modelUrl)), requestFor(history));
  return Object.fromEntries(
    Object.entries(checkDraft(history, written)).filter(([, faults]) => faults.length),
  );
}

it.each(Object.entries(HISTORIES))('%s: meets the contract, and the stand-in passes', async (_, history) => {
  expect(draftRequestSchema.safeParse(requestFor(history)).error).toBeUndefined();
  expect(await faultsOf(history, 'answer')).toEqual({});
});

it.each([
  ['missing_area', { valid: ['model_invalid_draft'] }],
  ['invented_figure', { 'figures from the brief': ['731%'] }],
  ['claimed_cause', { 'no claim of cause': ['led to'] }],
  ['keeps_all', { 'Stop where plain': ['Cold outreach should stop'] }],
  ['stops_all', { 'Stop where plain': ['Referral asks should stay'] }],
])('finds the fault in %s', async (behaviour, faults) => {
  expect(await faultsOf(FAILING, behaviour)).toEqual(faults);
});

it('judges nothing else of a draft that came too late', () => {
  expect(checkDraft(FAILING, { ok: false, failure: 'model_timed_out' })).toEqual({
    'in time': ['model_timed_out'],
  });
});

it.each([
  ['Revenue rose $380.50 to $12,480.50 in the week of 22 March.', []],
  ['Ads took 8 hours 45 minutes, or 61% of your time, on 2027-03-22.', []],
  ['Ads took 8h 15m, and revenue is 61 short of 13,000.', ['8h 15m', '61', '13000']],
])('reads the figures in %j', (text, unknown) => {
  const briefing = briefingOf(requestFor(HISTORIES['Twelve weeks of five areas']).records);
  expect(unknownFigures(text, briefing)).toEqual(unknown);
});
