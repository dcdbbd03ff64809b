import type { QueryClient } from '@tanstack/react-query';
import type { KeeperServices } from '@/core/interfaces/services';
import type { PurseStore } from '../purseStore';
import { createPushQueue } from './pushQueue';
import { createSharingActions, type SharingActions } from './sharingActions';
import { createSharingStore, type SharingStore } from './sharingStore';
import { createVault } from './vault';

export interface Sharing {
  store: SharingStore;
  actions: SharingActions;
  /** Follows the purses and the connection until the returned function is called. */
  start(): () => void;
  /** Tries at once whatever is waiting. */
  wake(): void;
}

export function createSharing(
  services: KeeperServices,
  purses: PurseStore,
  queries: QueryClient,
): Sharing {
  const { relay, randomBytes } = services;
  const vault = createVault(services.secrets);
  const store = createSharingStore(services.settings, vault);
  const queue = relay && createPushQueue({ ...services, relay, purses, store, vault }, queries);
  let running = false;

  function wake(): void {
    void store.load().then(() => {
      if (!running) return;
      queue?.catchUp();
      queue?.wake();
    });
  }

  function start(): () => void {
    running = true;
    const leavePurses = purses.subscribe(({ listings }, before) => {
      if (listings === before.listings) return;
      if (before.listings?.ok) queue?.catchUp();
      else wake();
    });
    const leaveConnection = services.watchConnection((online) => {
      const returned = online && !store.getState().online;
      store.setState({ online });
      if (returned) wake();
    });
    wake();

    return () => {
      running = false;
      leavePurses();
      leaveConnection();
      queue?.stop();
    };
  }

  return {
    store,
    actions: createSharingActions({ store, vault, queue, randomBytes }),
    start,
    wake,
  };
}
