import { open, stat } from 'node:fs/promises';
import type { SeekableFile } from '@/core/interfaces/documents';

export async function diskFile(path: string): Promise<SeekableFile> {
  return {
    size: (await stat(path)).size,
    async read(start, end) {
      const handle = await open(path);
      const { buffer, bytesRead } = await handle
        .read(new Uint8Array(end - start), { position: start })
        .finally(() => handle.close());
      return buffer.subarray(0, bytesRead);
    },
  };
}
