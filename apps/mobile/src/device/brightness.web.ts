/** Browsers cannot change the screen's brightness. */
export async function setBright(_isBright: boolean): Promise<void> {}
