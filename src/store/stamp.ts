import type { Stamp } from '@/core/actions/action';
import type { DeviceServices } from '@/core/interfaces/services';
import { localDay } from '@/core/logic/days';

export function stampNow({ now, newId }: Pick<DeviceServices, 'now' | 'newId'>): Stamp {
  const moment = now();
  return { now: moment.toISOString(), today: localDay(moment), newId };
}
