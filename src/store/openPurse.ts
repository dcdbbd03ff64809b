import { createContext } from 'react';
import type { Action } from '@/core/actions/action';
import { figuresOf, type Figures } from '@/core/logic/figures';
import type { Snapshot } from '@/core/models/snapshot';
import type { Result } from '@/core/result';
import type { PursePaths } from '@/navigation/paths';
import type { Photos } from './photoFiles';
import { requiredContext } from './requiredContext';

/** All that a purse's screens know. The bookkeeper, the sample and the crew each provide one. */
export interface OpenPurse {
  viewer: 'keeper' | 'sample' | 'crew';
  snapshot: Snapshot;
  paths: PursePaths;
  /** A receipt's JPEG. Null when there is no such file; rejects when it cannot be had just now. */
  loadPhoto(photoId: string): Promise<Uint8Array | null>;
  /** Absent for the sample and the crew. */
  perform?(action: Action, photos?: Photos): Promise<Result>;
}

/**
 * The purse as a part of the screen that lags behind shows it. Providing the same context again
 * would not do: React still runs every component below it when the outer value changes.
 */
export const DelayedPurseContext = createContext<OpenPurse | null>(null);

export const [OpenPurseContext, useOpenPurse] = requiredContext<OpenPurse>(
  'an open purse',
  DelayedPurseContext,
);

export function useFigures(): Figures {
  return figuresOf(useOpenPurse().snapshot);
}
