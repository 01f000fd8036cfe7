export const nativeSnackbar = (): undefined => undefined;
