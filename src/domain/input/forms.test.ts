import { ROLE_TEMPLATES, startingSetup } from '../goal/templates';
import { BUDGET_FIELD, readDuration } from './duration-reader';
import { areaForm, areaListForm, changeNoteForm, goalForm } from './forms';

const sales = startingSetup(ROLE_TEMPLATES[0]);
const errorsOf = ({ error }) =>
  Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]));

test.each(ROLE_TEMPLATES)('the $role template is a valid setup as it comes', (template) => {
  const { goal, areas } = startingSetup(template);
  expect(goalForm.parse(goal)).toMatchObject({
    weeklyBudgetMin: 600,
    baseline: undefined,
    resetsWeekly: false,
  });
  expect(areaListForm.parse({ areas }).areas).toHaveLength(3);
});

test('a blank figure stays blank, and 0 is a real target', () => {
  expect(goalForm.parse({ ...sales.goal, baseline: ' ', target: '0 meetings' })).toMatchObject({
    baseline: undefined,
    target: 0,
  });
});

test('every wrong field gets its error at once', () => {
  const typed = {
    ...sales.goal,
    title: '  ',
    measureUnit: 'x'.repeat(30),
    target: 'lots',
    weeklyBudgetMin: '200',
  };
  expect(errorsOf(goalForm.safeParse(typed))).toEqual({
    title: 'Write your goal.',
    measureUnit: 'Use at most 24 characters. This has 30.',
    target: expect.stringContaining('not a number'),
    weeklyBudgetMin: 'Enter at most 100 hours.',
  });
});

test('a name is repeated whatever its case, spacing or accent encoding', () => {
  const areas = ['Café visits', ' CAFE\u0301\u00a0 visits'].map((name) => ({ name, hypothesis: '' }));
  expect(errorsOf(areaListForm.safeParse({ areas }))).toEqual({
    'areas.1.name': 'You already have an area with this name.',
  });
});

test.each([
  ['an area’s name', 40, (name) => areaForm.safeParse({ name, hypothesis: '' })],
  ['a guess', 280, (hypothesis) => areaForm.safeParse({ name: 'Calls', hypothesis })],
  ['a change note', 500, (text) => changeNoteForm.safeParse({ areaId: '', date: '2027-01-04', text })],
])('%s holds exactly %i characters', (_, most, parse) => {
  expect([most, most + 1].map((length) => parse('x'.repeat(length)).success)).toEqual([true, false]);
});

test('a budget is at least an hour', () => {
  expect(['45m', '1h'].map((text) => readDuration(text, BUDGET_FIELD).ok)).toEqual([false, true]);
});
