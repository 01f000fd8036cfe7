// Metro ships all of zod, every translation included, and Expo's tree shaking drops none of it.
// So esbuild first bundles just the public exports that the app names.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { buildSync, transformSync } = require('esbuild');

const ROOT = path.join(__dirname, '..');
const SOURCE_FOLDERS = ['app', 'src', 'modules', 'dev/billing', 'supabase/functions/_shared/contract'];
const ZOD_IMPORT = "import * as z from 'zod/mini';";

const sourceFiles = () =>
  SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => path.join(ROOT, folder, name)),
  );

function namesUsedIn(file) {
  // With the types stripped, since `z.core` in a type would bring everything back.
  const { code } = transformSync(readFileSync(file, 'utf8'), { loader: path.extname(file).slice(1) });
  return code.match(/(?<=\bz\.)[\w$]+/g) ?? [];
}

/** Builds the slim copy, and returns what Metro should answer when a file imports zod. */
function slimZod() {
  const importers = sourceFiles().filter((file) => readFileSync(file, 'utf8').includes(ZOD_IMPORT));
  const names = [...new Set(importers.flatMap(namesUsedIn))].sort();
  const filePath = path.join(ROOT, 'node_modules/.cache/slim-zod.js');
  buildSync({
    stdin: { contents: `export { ${names} } from 'zod/mini';`, resolveDir: ROOT },
    bundle: true,
    format: 'esm',
    outfile: filePath,
  });

  return (importer) => {
    if (importers.includes(importer)) return { type: 'sourceFile', filePath };
    throw new Error(`${importer} must use "${ZOD_IMPORT}", in a folder that scripts/slim-zod.js lists.`);
  };
}

module.exports = { slimZod };
