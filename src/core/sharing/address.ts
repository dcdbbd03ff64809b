import * as z from 'zod';

const LOOPBACK = /^((.+\.)?localhost|127(\.\d+){3}|\[::1\])$/;

/**
 * A server's address without its closing slash, or null when there is none fit to use. Tokens and
 * the crew's page travel to and from it, so plain http is for loopback and development only.
 */
export function readAddress(setting: string | undefined, inDevelopment: boolean): string | null {
  const text = z.url({ protocol: /^https?$/ }).safeParse(setting).data;
  if (!text) return null;
  const { protocol, hostname, origin, pathname } = new URL(text);
  const safe = protocol === 'https:' || inDevelopment || LOOPBACK.test(hostname);
  return safe ? `${origin}${pathname.replace(/\/+$/, '')}` : null;
}
