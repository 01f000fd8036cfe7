const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports point one way. Each layer lists the others that it may use.
const mayImport = {
  app: ['src/features'],
  'src/features': ['src/state', 'src/components', 'src/domain'],
  'src/state': ['src/storage', 'src/supabase', 'src/billing', 'src/reminders', 'src/domain'],
  'src/reminders': ['src/domain'],
  'src/components': ['src/domain'],
  'src/storage': ['src/domain'],
  'src/supabase': ['src/domain', 'supabase'],
  'src/billing': ['src/domain', 'modules'],
  'src/domain': [],
  supabase: [],
  modules: [],
};
const folders = [...Object.keys(mayImport), 'dev'];
const zones = Object.entries(mayImport).map(([target, allowed]) => ({
  target,
  from: folders.filter((folder) => folder !== target && !allowed.includes(folder)),
  except: target === 'src/domain' ? ['functions/_shared/exact-change.ts'] : [],
  message: 'See "Layers" in docs/architecture.md.',
}));

// Within a layer, a folder may import only those listed before it, which leaves no room for a cycle.
const folderOrder = {
  'src/domain': 'model format input week history review plan goal wording confirm backup',
  'src/components': 'theme accessibility display layout controls feedback fields charts overlays screens',
  'src/features':
    'common backup paywall reminder ai goal plan compare entries week evidence next-week review playbook trends settings setup shell',
};
for (const [layer, names] of Object.entries(folderOrder)) {
  const order = names.split(' ');
  for (const folder of readdirSync(`${__dirname}/${layer}`)) {
    if (!order.includes(folder)) throw new Error(`Give ${layer}/${folder} its place in eslint.config.js.`);
    zones.push({
      target: `${layer}/${folder}`,
      from: layer,
      except: order.slice(0, order.indexOf(folder) + 1),
      message: 'See "Folders" in docs/architecture.md.',
    });
  }
}

const tests = ['**/*.test.*', 'dev/testing/**'];

module.exports = defineConfig([
  { ignores: ['dist', '.builds', '.expo', 'ios', 'android', 'test-results', 'supabase/.temp'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  { files: ['*.js', 'scripts/**', 'plugins/**'], languageOptions: { globals: globals.node } },
  { files: tests, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['{app,src,supabase,modules}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.|zod|date-fns|pluralize)', message: 'The rules are plain TypeScript.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Time is passed in.' },
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Time is passed in.',
        },
      ],
    },
  },
]);
