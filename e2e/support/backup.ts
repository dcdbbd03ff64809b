import { readFileSync } from 'node:fs';
import { photoIds } from '../../src/core/models/snapshot';

/** The text of a backup file. `photos` maps a receipt's id to its JPEG. */
export function backupOf(snapshot, photos = {}) {
  return JSON.stringify({
    format: 'kittiwake-backup',
    formatVersion: 1,
    appVersion: '1.0.0',
    exportedAt: '2026-12-01T09:00:00Z',
    ...snapshot,
    photos: [...photoIds({ receipts: [], inbound: [], ...snapshot })].map((id) => ({
      id,
      jpeg: photos[id] ? Buffer.from(photos[id]).toString('base64') : null,
    })),
  });
}

/** On the Restore screen, picks a file with this content. */
export async function chooseBackup(user, content) {
  const chooser = user.page.waitForEvent('filechooser');
  await user.tap(/^Choose (backup|another) file$/);
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

/** Seeds a purse through Restore and ends on its Home, with no taps counted. */
export async function openPurse(user, snapshot, photos = {}) {
  // The purse list would reopen the purse last used, so a second purse starts from Restore itself.
  if (user.page.url() === 'about:blank') {
    await user.page.goto('/');
    await user.tap(/^Restore a backup/);
  } else {
    await user.page.goto('/restore');
  }
  await chooseBackup(user, backupOf(snapshot, photos));
  await user.tap('Restore purse');
  await user.isOn(snapshot.purse.name);
  user.taps = 0;
}

export async function openExport(user) {
  await user.tap('Purse menu');
  await user.tap(/^Export/);
  await user.isOn('Export');
}

/** On the Export screen, makes a backup and returns the downloaded file. */
export async function backUp(user) {
  const started = user.page.waitForEvent('download');
  await user.tap('Back up now');
  const download = await started;
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}
