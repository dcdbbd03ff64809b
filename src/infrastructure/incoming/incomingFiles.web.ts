import type { IncomingFiles } from '@/core/interfaces/incomingFiles';

/** A browser hands a page only the files that the user picks. */
export const incomingFiles: IncomingFiles = {
  shared: () => [],
  openedAt: () => [],
  release: () => undefined,
};
