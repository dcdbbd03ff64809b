import { useStore } from 'zustand';
import type { KeeperServices } from '@/core/interfaces/services';
import type { PurseState, PurseStore } from './purseStore';
import { requiredContext } from './requiredContext';

export const [KeeperContext, useKeeperServices] =
  requiredContext<KeeperServices>('the keeper services');

export const [PurseStoreContext, usePurseStore] = requiredContext<PurseStore>('the purse store');

export function usePurses<Part>(select: (state: PurseState) => Part): Part {
  return useStore(usePurseStore(), select);
}
