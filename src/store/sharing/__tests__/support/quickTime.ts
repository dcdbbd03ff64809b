// Importing this gives a test file fake timers, and keys that cost nothing to derive.
jest.mock('@noble/hashes/scrypt.js', () => ({
  scryptAsync: async (code) => new TextEncoder().encode(code.repeat(4)),
}));

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['performance'] });
  // Long work would take a jump of the clock for its own slowness, and pause until the next one.
  jest.spyOn(performance, 'now').mockReturnValue(0);
});
afterEach(() => jest.clearAllTimers());

export const seconds = (count) => jest.advanceTimersByTimeAsync(count * 1000);

/** Turns sharing on or replaces the code, and returns the code if it is on offer by then. */
export async function issueCode(phone) {
  await phone.act('issueCode');
  await seconds(3);
  return phone.status().code;
}
