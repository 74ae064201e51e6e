/** A phone already holds the app's code. */
export function keepAppOffline(): void {}
