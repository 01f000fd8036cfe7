import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type BuildSettings = Record<string, string>;

/** Runs Expo's command line without its hosted services. */
export async function expo(args: string[], settings: BuildSettings = {}): Promise<void> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const [code] = await once(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], { env, stdio: 'inherit' }),
    'exit',
  );
  if (code) throw new Error(`expo ${args[0]} failed.`);
}
