import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesIn } from './filesIn';

const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|ttf|wasm|ico)$/;

// The two higher qualities take twenty times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes FILE.br and FILE.gz beside each file that gains from it. */
export async function precompress(folder: string): Promise<void> {
  await Promise.all(
    filesIn(folder, COMPRESSIBLE).map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
    }),
  );
}
