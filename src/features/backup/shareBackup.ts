import { BACKUP_LIMITS, type BackupResult } from '@/core/backup/format';
import type { Progress } from '@/core/steps';
import { recordBackup } from '@/core/backup/lastBackup';
import { BackupTooLarge, writeBackup, type BackupSource } from '@/core/backup/writeBackup';
import type { DeviceServices } from '@/core/interfaces/services';
import { fail, succeed } from '@/core/result';
import { storageFailure } from '@/core/storageFailure';
import { fileName } from '@/core/text/fileName';
import { stampNow } from '@/store/stamp';

/** Writes a purse's backup, hands it to the share sheet and remembers that it did. */
export async function shareBackup(
  device: DeviceServices,
  purse: Omit<BackupSource, 'appVersion' | 'exportedAt'>,
  report?: Progress,
): Promise<BackupResult<{ lostPhotoCount: number }>> {
  const { now, today } = stampNow(device);
  let lostPhotoCount = 0;
  const source: BackupSource = {
    ...purse,
    appVersion: device.appVersion,
    exportedAt: now,
    async loadPhoto(photoId) {
      const bytes = await purse.loadPhoto(photoId);
      if (!bytes) lostPhotoCount += 1;
      return bytes;
    },
  };

  try {
    await device.shareSheet.shareFile({
      name: fileName(purse.snapshot.purse.name, 'backup.json', today),
      mimeType: 'application/json',
      content: writeBackup(source, report),
    });
  } catch (error) {
    if (error instanceof BackupTooLarge) {
      return fail(`${error.part}TooLarge`, { max: BACKUP_LIMITS[error.part] });
    }
    const failure = storageFailure(error);
    return failure.problem.code === 'storageFull' ? failure : fail('notHandedOver');
  }
  await recordBackup(device.settings, purse.snapshot, now);
  return succeed({ lostPhotoCount });
}
