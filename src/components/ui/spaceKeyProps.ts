/** Phones activate a focused control by themselves. */
export const spaceKeyProps = {};
