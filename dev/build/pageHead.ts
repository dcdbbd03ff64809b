import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { filesIn } from './filesIn';

export function addToHead(folder: string, tags: string): void {
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tags}</head>`));
}

/** The text's fonts then arrive beside the script, instead of after it has run. */
export function preloadFonts(folder: string): void {
  const links = filesIn(folder, /Figtree_.*\.ttf$/).map(
    (font) => `<link rel="preload" as="font" href="/${relative(folder, font)}" crossorigin />`,
  );
  addToHead(folder, links.join(''));
}
