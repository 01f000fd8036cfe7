import { shareBackend, startLocalBackend, supabaseOnPath } from '@dev/backend/local-backend';
import { BUILDS, exportForTests, exportRelease, serveBuild } from '@dev/builds';

export default async function globalSetup() {
  if (process.env.CI && !supabaseOnPath()) throw new Error('CI needs the `supabase` command on PATH.');
  if (!supabaseOnPath())
    console.warn('Skipping the tests that need a backend: the `supabase` command is not on PATH.');
  await exportRelease('all');

  const backend = supabaseOnPath() ? await startLocalBackend() : undefined;
  if (backend) shareBackend(backend);
  await exportForTests(backend).catch(async (error) => {
    await backend?.stop();
    throw error;
  });

  const [release, test] = await Promise.all([serveBuild(BUILDS.release), serveBuild(BUILDS.test)]);
  process.env.RELEASE_URL = release.url;
  process.env.TEST_URL = test.url;
  return () => Promise.all([release.stop(), test.stop(), backend?.stop()]);
}
