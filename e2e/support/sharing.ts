import { expect } from '@playwright/test';

/** From any of a purse's screens. */
export async function openShare(user) {
  if (await user.control('Share with the crew', 'switch').isVisible()) return;
  await user.tap('Purse menu');
  await user.tap('Share');
  await user.isOn('Share');
}

/** Ends on Share, and returns the code as shown once its first push has succeeded. */
export async function turnOnSharing(user) {
  await openShare(user);
  await user.tap('Share with the crew', 'switch');
  return user.byId('share-code').innerText();
}

/** Asks for a new code without waiting for it, as when offline. */
export async function askForNewCode(user) {
  await openShare(user);
  await user.tap('New code');
  await user.tap('Replace code');
}

/** Ends on Share, and returns the new code. */
export async function newCode(user) {
  await openShare(user);
  const old = await user.byId('share-code').innerText();
  await askForNewCode(user);
  return user.byId('share-code').filter({ hasNotText: old }).innerText();
}

/** Waits, on any of the purse's screens, until the relay has every change and receipt. */
export const crewIsUpToDate = (user) =>
  expect(user.control('Push now. The crew is up to date')).toBeVisible();
