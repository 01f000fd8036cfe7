/** Plain data, so that a process other than the one that started the backend can use it. */
export type BackendAddress = { url: string; anonKey: string; serviceKey: string; modelUrl: string };

/** Hands the address to processes started from now on, such as Playwright's workers. */
export function shareBackend({ url, anonKey, serviceKey, modelUrl }: BackendAddress): void {
  process.env.LOCAL_BACKEND = JSON.stringify({ url, anonKey, serviceKey, modelUrl });
}

export const sharedBackend = (): BackendAddress | null => JSON.parse(process.env.LOCAL_BACKEND ?? 'null');
