import { existsSync } from 'node:fs';

import { modelSettings, type ModelSettings } from '../../supabase/functions/ai-draft/settings';
import { writeDraft } from '../../supabase/functions/ai-draft/write-draft';
import { standInSettings, startStandInModel } from '../backend/stand-in-model';
import { requestFor } from './build-history';
import { checkDraft, type Findings } from './checks';
import { HISTORIES } from './histories';
import { draftLines, findingLines, totalLines } from './report';

const SETTINGS_FILE = 'supabase/functions/.env';

const print = (heading: string, lines: string[]) => console.log([`\n## ${heading}`, ...lines].join('\n'));

async function tryHistories(model: ModelSettings) {
  const all: Findings[] = [];
  for (const [title, history] of Object.entries(HISTORIES)) {
    const start = performance.now();
    const written = await writeDraft(model, requestFor(history));
    const seconds = ((performance.now() - start) / 1000).toFixed(1);
    const findings = checkDraft(history, written);
    print(`${title} (${seconds} s)`, [
      ...(written.ok ? draftLines(history, written.reply) : []),
      ...findingLines(findings),
    ]);
    if (Object.values(findings).flat().length > 0) process.exitCode = 1;
    all.push(findings);
  }
  print(`Totals for ${model.name}`, totalLines(all));
}

async function main() {
  if (existsSync(SETTINGS_FILE)) process.loadEnvFile(SETTINGS_FILE);
  const standIn = process.env.AI_BASE_URL ? undefined : await startStandInModel();
  if (standIn) console.log(`No model is set in ${SETTINGS_FILE}, so these drafts are the stand-in's.`);
  try {
    const model = modelSettings(standIn ? standInSettings(standIn.modelUrl) : process.env);
    if (!model) throw new Error('Set AI_API_KEY and AI_MODEL as well as AI_BASE_URL.');
    await tryHistories(model);
  } finally {
    await standIn?.stop();
  }
}

void main();
