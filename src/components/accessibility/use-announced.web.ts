export const useAnnounced = (message: string | undefined): 'alert' | undefined =>
  message ? 'alert' : undefined;
