import { useStore } from 'zustand';
import { requiredContext } from '../requiredContext';
import type { Sharing } from './createSharing';
import type { SharingActions } from './sharingActions';
import type { SharingState } from './sharingStore';

export const [SharingContext, useSharing] = requiredContext<Sharing>('sharing');

export const useSharingActions = (): SharingActions => useSharing().actions;

export function useSharingState<Part>(select: (state: SharingState) => Part): Part {
  return useStore(useSharing().store, select);
}
