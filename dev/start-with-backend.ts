import { expo } from '../scripts/expo';
import { startLocalBackend } from './backend/local-backend';
import { backendSettings, DEV_TOOLS } from './builds';

async function main() {
  const backend = await startLocalBackend();
  // Ctrl+C ends Expo. This process stays long enough to stop the backend.
  process.on('SIGINT', () => undefined);
  await expo(['start', ...process.argv.slice(2)], { ...DEV_TOOLS, ...backendSettings(backend) }).finally(
    backend.stop,
  );
}

void main();
