import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, 'fixtures/voyages');

export const WORKED_VOYAGES = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.backup.json'))
  .map((file) => file.replace('.backup.json', ''));

export function workedVoyage(name) {
  const path = join(FOLDER, `${name}.backup.json`);
  return {
    path,
    backup: JSON.parse(readFileSync(path, 'utf8')),
    figures: JSON.parse(readFileSync(join(FOLDER, `${name}.figures.json`), 'utf8')),
  };
}
