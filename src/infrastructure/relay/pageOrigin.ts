/** A phone app is served by nobody. */
export const pageOrigin: string | undefined = undefined;
