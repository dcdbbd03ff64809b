import type { DeviceServices } from '@/core/interfaces/services';

export const FOLDER = 'followed';
export const KEYS = 'followed.keys';
export const MEMORY = 'followed.memory';

/** Whether this device certainly follows no purse. */
export const holdsNothing = ({ secrets, files }: DeviceServices): Promise<boolean> =>
  Promise.all([secrets.get(KEYS), files.list(FOLDER)]).then(
    ([keys, names]) => !keys && names.length === 0,
    () => false,
  );
