import type { Result } from '@/core/result';

export type PhotoOrigin = 'camera' | 'library';

export interface PhotoSource {
  /** An upright JPEG without metadata, at most 1600 px wide. Null when the user cancels. */
  take(origin: PhotoOrigin): Promise<Result<Uint8Array | null, 'accessDenied' | 'unreadable'>>;
  openSettings(): Promise<void>;
}
