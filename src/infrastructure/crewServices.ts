import type { CrewServices } from '@/core/interfaces/services';
import { createDeviceServices } from './deviceServices';
import { relayUrl } from './relay/addresses';
import { createRelayReader } from './relay/relayReader';

export function createCrewServices(): CrewServices {
  return { ...createDeviceServices(), relay: relayUrl ? createRelayReader(relayUrl) : null };
}
