/** A phone runs one copy of the app. */
export const onSaveElsewhere = (_listener: () => void) => (): void => undefined;
