import { allWeeks, entriesOf } from '@/domain/model/records';
import { seededRandom } from '@dev/seeded-random';

import { TODAY } from './support/app';
import { atStep, firstWeek, salesWeeks } from './support/samples';
import { expect, test } from './support/test';

const DAY_MS = 86_400_000;
const STEPS = 150;
const TYPED = ['45', '1:30', '4,5', '', 'New idea', '<i>"x"</i> 🙂', '9'.repeat(30), 'long '.repeat(120)];
// What moves the story on is tapped more often than the rest.
const ONWARD =
  /^(Next|Save|Done|Start review|Continue review|Take all hints|Move .* freed|Plan next week|Confirm|Review it anyway|Discard|Subscribe)/;
const DESTRUCTIVE = /^(Delete|Undo \d|Restore a backup|Developer tools)/;

/** Runs in the page: the controls of whatever is in front. */
function controlsInFront() {
  const front = [...document.querySelectorAll('[aria-modal=true]:not([inert])')].at(-1) ?? document;
  window.controls = [
    ...front.querySelectorAll(
      'button, input:not([type]), textarea, [role=radio], [role=checkbox], [role=tab], [role=switch]',
    ),
  ].filter(
    (control) =>
      control.checkVisibility() && !control.disabled && !control.closest('[inert], [aria-hidden=true]'),
  );
  return window.controls.map((control, index) => ({
    index,
    name: control.ariaLabel ?? control.innerText.replace(/^\W+/, ''),
    isField: 'selectionStart' in control,
    isUnanswered:
      control.role === 'radio' && !control.closest('[role=radiogroup]').querySelector('[aria-checked=true]'),
  }));
}

for (const seed of [1, 2, 3, 4]) {
  test(`random walk ${seed} finds no crash, dead end or lost record`, async ({ app, page }) => {
    test.slow();
    const random = seededRandom(seed);
    const seen = new Set();
    let now = Date.parse(`${TODAY}T15:00Z`);
    await app.launch(salesWeeks());

    async function workAControl() {
      let controls;
      await expect
        .poll(
          async () =>
            (controls = (await page.evaluate(controlsInFront)).filter(({ name }) => !DESTRUCTIVE.test(name))),
        )
        .not.toEqual([]);
      const onward = controls.filter(({ name, isUnanswered }) => isUnanswered || ONWARD.test(name));
      const { index, isField } = random.pick(onward.length > 0 && random.chance(0.6) ? onward : controls);
      // In the page, so that the second half of a double tap cannot land on a Delete button that has moved there.
      await page.evaluate(
        ([place, taps]) => {
          window.controls[place].focus();
          for (let tap = 0; tap < taps; tap += 1) window.controls[place].click();
        },
        [index, random.chance(0.15) ? 2 : 1],
      );
      if (isField) await page.keyboard.insertText(random.pick(TYPED));
    }

    async function goBack() {
      await page.goBack();
      await page.waitForTimeout(300);
      if (!page.url().startsWith(app.url) || page.url().endsWith('.json')) await app.visit('/');
    }

    async function jumpInDate() {
      now += random.pick([-2, 1, 3, 8, 30]) * DAY_MS;
      await app.setClock(now);
      await app.resume();
    }

    for (let step = 0; step < STEPS; step += 1) {
      await (random.chance(0.1) ? random.pick([goBack, jumpInDate, () => page.reload()]) : workAControl)();
      await page.waitForTimeout(60);
      const ids = allWeeks((await app.saved()).records)
        .flatMap(entriesOf)
        .map(({ item }) => item.id);
      ids.forEach((id) => seen.add(id));
      expect(ids.length, `records after step ${step}`).toBe(seen.size);
    }
  });
}

const ROUTES = [
  ...[
    '/',
    '/welcome',
    '/setup',
    '/review',
    '/plan',
    '/log?id=gone',
    '/note',
    '/fill-in?within=review',
    '/log?day=soon',
    '/outcome?within=review',
    '/area?starting=nextWeek',
  ],
  ...[
    '/playbook',
    '/playbook/area/gone',
    '/playbook/week/gone',
    '/trends',
    '/settings',
    '/goal',
    '/privacy',
    '/paywall?benefit=x',
    '/nowhere',
  ],
];
const planning = ({ records }) => ({ ...records, open: { ...records.open, state: 'planning' } });

for (const [state, records, landing] of [
  ['a clean install', null, () => /^Find what works/],
  ['an unconfirmed first week', planning(firstWeek()), () => 'Your first week'],
  [
    'an active week',
    salesWeeks().records,
    (path) => (/welcome|setup|^\/review|nowhere/.test(path) ? 'This Week' : /^(?!That screen)/),
  ],
  [
    'a review',
    atStep('check').records,
    (path) => (path === '/review' ? 'Did your guess hold?' : /^(?!That screen)/),
  ],
]) {
  test(`from ${state}, every address lands somewhere sensible`, async ({ release: app }) => {
    await app.launch({ records });
    for (const path of ROUTES.filter((route) => records || route !== '/setup')) {
      await test.step(path, async () => {
        await app.visit(path);
        await expect(app.page.getByRole('heading', { level: 1 })).toHaveText(landing(path));
      });
    }
  });
}
