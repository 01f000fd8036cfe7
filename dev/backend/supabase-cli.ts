import { execFile, spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

const run = promisify(execFile);

export const supabaseOnPath = (): boolean => !spawnSync('supabase', ['--help']).error;

export async function supabase(args: string[], env: Record<string, string> = {}): Promise<string> {
  const { stdout } = await run('supabase', args, { env: { ...process.env, ...env } });
  return stdout;
}

export const supabaseStatus = async (): Promise<
  Record<'API_URL' | 'DB_URL' | 'ANON_KEY' | 'SERVICE_ROLE_KEY', string>
> => JSON.parse(await supabase(['status', '-o', 'json']));

/** All that the functions have logged: in the file that `supabase status` names or, under Docker, their container. */
export async function readFunctionLog(): Promise<string> {
  const file = (await supabase(['status'])).match(/^Log\b.*?: (.+)$/m)?.[1];
  if (file) return readFile(file, 'utf8');
  const { stdout, stderr } = await run('docker', ['logs', 'supabase_edge_runtime_weekvane']);
  return stdout + stderr;
}
