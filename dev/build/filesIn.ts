import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export const filesIn = (folder: string, named: RegExp): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => named.test(file))
    .map((file) => join(folder, file));
