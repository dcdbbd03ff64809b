import { mkdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { filesIn } from './filesIn';

const MAP = /\.map$/;

export const mapsFolderOf = (exported: string): string =>
  join('dist/maps', relative('dist', exported));

/** Moves an export's source maps to dist/maps, so that they are not shipped with it. */
export function setSourceMapsAside(exported: string): void {
  rmSync(mapsFolderOf(exported), { recursive: true, force: true });
  for (const map of filesIn(exported, MAP)) {
    const moved = join(mapsFolderOf(exported), relative(exported, map));
    mkdirSync(dirname(moved), { recursive: true });
    renameSync(map, moved);
  }
}

/** Every module in an export's bundles, as a path from the project's root. */
export function modulesOf(exported: string): string[] {
  const sources = filesIn(mapsFolderOf(exported), MAP).flatMap(
    (map) => (JSON.parse(readFileSync(map, 'utf8')) as { sources: string[] }).sources,
  );
  return [...new Set(sources.map((path) => path.replace(process.cwd(), '').replace(/^\//, '')))];
}
