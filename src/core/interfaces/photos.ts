import type { Result } from '@/core/result';

export type PhotoOrigin = 'camera' | 'library';
export type PhotoProblem = 'accessDenied' | 'unreadable';

/** Every photo comes back as an upright JPEG without metadata, at most 1600 px wide. */
export interface PhotoSource {
  /** Null when the user cancels. */
  take(origin: PhotoOrigin): Promise<Result<Uint8Array | null, PhotoProblem>>;
  /** The photo that was being taken when Android ended the app, once. */
  recover(): Promise<Uint8Array | null>;
  /** A JPEG from another app or device. */
  adopt(jpeg: Uint8Array): Promise<Result<Uint8Array, 'unreadable'>>;
  openSettings(): Promise<void>;
}
