import { createRelayReader } from '../src/infrastructure/relay/relayReader';
import { createRelayWriter } from '../src/infrastructure/relay/relayWriter';

/** Both apps' calls to the relay. */
export const createHttpRelay = (address, patience) => ({
  ...createRelayReader(address, patience),
  ...createRelayWriter(address, patience),
});
