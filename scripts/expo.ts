import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type BuildSettings = Record<string, string>;

/** Runs Expo's command line without its hosted services, unless EXPO_OFFLINE=0 asks for them. */
export async function expo(args: string[], settings: BuildSettings = {}): Promise<void> {
  const env = { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1', ...settings };
  const [code] = await once(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], { env, stdio: 'inherit' }),
    'exit',
  );
  if (code) throw new Error(`expo ${args[0]} failed.`);
}
