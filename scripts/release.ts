// Writes the iOS and Android projects for a store build, unless a setting that it needs is missing.
import { existsSync } from 'node:fs';

import { expo } from './expo';
import { releaseProblems } from './release-settings';

if (existsSync('.env.local')) process.loadEnvFile('.env.local');

const problems = releaseProblems(process.env);
if (problems.length > 0) {
  console.error([...problems, 'Correct .env.local. See "Settings" in docs/releasing.md.'].join('\n'));
  process.exit(1);
}

void expo(['prebuild', '--clean', ...process.argv.slice(2)]);
