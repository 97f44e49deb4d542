/** A phone app is on the device already. */
export const keepAppOnDevice = (): void => undefined;
