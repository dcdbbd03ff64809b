import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { configFor } from '../../app.config';
import type { Build } from '../expoEnv';
import { addToHead } from './pageHead';

const HEAD_LINKS =
  '<link rel="manifest" href="/manifest.webmanifest" />' +
  '<link rel="apple-touch-icon" href="/icon-192.png" />';

function addManifest(folder: string, build: Build): void {
  const { name, description, backgroundColor } = configFor(build);
  const icons = [192, 512].flatMap((pixels) => {
    const src = `/icon-${pixels}.png`;
    copyFileSync(`assets/${build}/web-${pixels}.png`, join(folder, src));
    const icon = { src, sizes: `${pixels}x${pixels}`, type: 'image/png' };
    return ['any', 'maskable'].map((purpose) => ({ ...icon, purpose }));
  });
  const manifest = {
    id: '/',
    start_url: '/',
    name,
    description,
    display: 'standalone',
    background_color: backgroundColor,
    theme_color: backgroundColor,
    icons,
  };
  writeFileSync(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
  addToHead(folder, HEAD_LINKS);
}

/** Gives a web export its manifest, and a service worker that opens it without a connection. */
export async function makeInstallable(folder: string, build: Build): Promise<void> {
  addManifest(folder, build);
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // In place of the default, which would leave out the fonts under assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(purses|health)(\/|$)/],
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
