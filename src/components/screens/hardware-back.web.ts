/** A browser's Back leaves the screen. */
export const useHardwareBack = (): void => undefined;
