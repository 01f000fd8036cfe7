import { expo } from '../scripts/expo';
import { startLocalBackend } from './backend/local-backend';
import { backendSettings, DEV_TOOLS } from './builds';

async function main() {
  const backend = await startLocalBackend();
  // On a phone, the loopback address is the phone itself.
  const address = new URL(backend.url);
  if (process.env.BACKEND_HOST) address.hostname = process.env.BACKEND_HOST;
  else console.log('For AI drafts on a phone, set BACKEND_HOST to this computer’s network address.');
  // Ctrl+C ends Expo. This process stays long enough to stop the backend.
  process.on('SIGINT', () => undefined);
  await expo(['start', ...process.argv.slice(2)], {
    ...DEV_TOOLS,
    ...backendSettings({ ...backend, url: address.origin }),
  }).finally(backend.stop);
}

void main();
