import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

const contentSecurityPolicy = ({ crashCollectorUrl = '' }: Settings): string =>
  [
    "default-src 'none'",
    "script-src 'self'",
    // react-native-web writes its styles into the page, and a printed statement carries its own.
    "style-src 'self' 'unsafe-inline'",
    // Receipts are decrypted in the page.
    "img-src 'self' data: blob:",
    "font-src 'self'",
    `connect-src 'self' ${crashCollectorUrl}`.trim(),
    "worker-src 'self'",
    "manifest-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

const PAGE_HEADERS = Object.entries({
  'cross-origin-opener-policy': 'same-origin',
  'permissions-policy': 'camera=(), microphone=(), geolocation=()',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
});

/** Expo puts a hash of a file's content in its name. Other files, such as sw.js, change in place. */
const cacheControlFor = (file: string): string =>
  /[.-][\da-f]{32}[.@]/.test(path.basename(file))
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';

/** Serves the crew app's web build if the folder holds one, and says whether it does. */
export async function addCrewApp(app: FastifyInstance, settings: Settings): Promise<boolean> {
  const folder = settings.crewAppDir;
  if (!existsSync(path.join(folder, 'index.html'))) {
    app.log.info(`Serving only the API, since ${folder} holds no crew app`);
    return false;
  }
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      for (const [name, value] of PAGE_HEADERS) response.setHeader(name, value);
      response.setHeader('content-security-policy', contentSecurityPolicy(settings));
      response.setHeader('cache-control', cacheControlFor(file));
      response.setHeader('vary', 'Accept-Encoding');
    },
  });
  return true;
}

/** A browser opening one of the crew app's screens, as opposed to an API call or a missing file. */
export function opensScreen({ method, headers, url }: FastifyRequest): boolean {
  const [pathname = ''] = url.split('?');
  return (
    (method === 'GET' || method === 'HEAD') &&
    Boolean(headers.accept?.includes('text/html')) &&
    !/^\/+(purses|health)(\/|$)/.test(pathname) &&
    !path.posix.extname(pathname)
  );
}
