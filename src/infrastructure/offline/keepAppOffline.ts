/** An installed app already has all its files. */
export function keepAppOffline(): void {}
