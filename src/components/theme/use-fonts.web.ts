// A browser redraws text as each font arrives, so nothing has to wait for them.
export const useAreFontsReady = (): boolean => true;
