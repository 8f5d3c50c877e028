/** A phone already has the whole app. */
export function keepAppOffline(): void {}
