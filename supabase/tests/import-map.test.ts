import { readdirSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';
import { imports } from '../functions/deno.json';

// A deploy reads deno.json as a plain import map, in which a package's name does not cover its subpaths.
it("maps each package path that the functions import, at the app's own version", () => {
  const specifiers = readdirSync('supabase/functions', { recursive: true })
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .flatMap(
      (file) => readFileSync(`supabase/functions/${file}`, 'utf8').match(/(?<=from ')[^.'][^']*/g) ?? [],
    );
  const pinned = (specifier) =>
    specifier.replace(/^(@[^/]+\/)?[^/]+/, (name) => `npm:${name}@${dependencies[name]}`);

  expect(imports).toEqual(Object.fromEntries(specifiers.map((specifier) => [specifier, pinned(specifier)])));
});
