import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

import { fireEvent, screen } from 'expo-router/testing-library';

import { Button } from '@/components/controls/button';
import { PALETTES } from '@/components/theme/palettes';
import { FONTS } from '@/components/theme/shape';
import { REVIEW_STEPS } from '@/domain/model/options';
import { goToStep } from '@/domain/review/progress';
import { sampleHistory } from '@dev/sample-history';
import { Story } from '@dev/story';
import { button, launch, settle, tap } from '@dev/testing/phone-app';

const today = '2027-01-07';
const records = sampleHistory({ today, closedWeeks: 6 });
const settings = { entitlementActive: true, entitlementCheckedAt: `${today}T00:00:00Z` };

const open = (path) => () => launch({ records, settings, path });
const openStep = (step) =>
  launch({ ...new Story(records, today).decide().do(goToStep, step), settings, path: '/review' });

/** By file in app/: how to get there, and the title that it then shows. */
const ROUTES = {
  '(tabs)/index': [open('/'), 'This Week'],
  '(tabs)/playbook/index': [open('/playbook'), 'Playbook'],
  '(tabs)/playbook/area/[id]': [open(`/playbook/area/${records.areas[0].id}`), records.areas[0].name],
  '(tabs)/playbook/week/[id]': [open(`/playbook/week/${records.closed.at(-1).id}`), /28 Dec/],
  '(tabs)/settings': [open('/settings'), 'Settings'],
  '+not-found': [open('/nowhere'), 'This Week'],
  area: [open('/area'), /area/i],
  'fill-in': [open('/fill-in'), 'Fill in the week'],
  goal: [open('/goal'), /goal/i],
  log: [open('/log'), /log/i],
  note: [open('/note'), /change/i],
  outcome: [open('/outcome'), /outcome/i],
  paywall: [() => launch({ records, path: '/paywall' }), 'See more in every week'],
  plan: [open('/plan'), /plan/i],
  privacy: [open('/privacy'), 'What leaves this phone'],
  // With nothing damaged it leads home. storage.phone.test.tsx opens it.
  recovery: [open('/recovery'), 'This Week'],
  review: [() => openStep('outcome'), /number/i],
  setup: [() => launch().then(() => tap(/^Sales/)), /goal/i],
  trends: [open('/trends'), 'Time by area'],
  welcome: [() => launch(), 'Find what works'],
};

test('every route is listed here', () => {
  const files = readdirSync('app', { recursive: true }).filter((file) => /(?<!_layout)\.tsx$/.test(file));
  expect(Object.keys(ROUTES).sort()).toEqual(
    files.map((file) => file.replaceAll(sep, '/').replace('.tsx', '')).sort(),
  );
});

test.each(Object.keys(ROUTES))('%s opens', async (route) => {
  const [goThere, title] = ROUTES[route];
  await goThere();
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toContainEqual(
    expect.stringMatching(title),
  );
});

test('each step of the review opens, and so do Compare and the recap', async () => {
  await openStep('outcome');
  for (let step = 1; step < REVIEW_STEPS.length; step += 1) {
    expect(screen.getByText(new RegExp(`Step ${step} of 6`))).toBeOnTheScreen();
    await tap(/^(Next|Plan next week|Move .* freed)$/);
  }
  expect(button('Confirm next week')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Compare plans'));
  await settle();
  await tap('Use plan A', 'Confirm next week');
  expect(button('Reopen')).toBeOnTheScreen();
});

test('the consent sheet opens', async () => {
  await openStep('impact');
  await tap('AI draft');
  expect(screen.getByRole('heading', { name: 'Draft this review?' })).toBeOnTheScreen();
});

test('screens run with their compiled styles and React Compiler’s cache', async () => {
  await open('/settings')();
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: PALETTES.light.ink.toLowerCase(),
    fontFamily: FONTS.display,
    fontSize: 28,
  });
  expect(String(Button)).toContain('$[0]');
});
