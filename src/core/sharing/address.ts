const LOOPBACK = /^((.+\.)?localhost|127(\.\d+){3}|\[::1\])$/;

/**
 * A server's address without its closing slash, or null when there is none fit to use. Tokens and
 * the crew's page travel to and from it, so plain http is for loopback and development only.
 */
export function readAddress(setting: string | undefined, inDevelopment: boolean): string | null {
  try {
    const { protocol, hostname, origin, pathname } = new URL(setting ?? '');
    const mayBePlain = inDevelopment || LOOPBACK.test(hostname);
    const safe = protocol === 'https:' || (protocol === 'http:' && mayBePlain);
    return safe ? `${origin}${pathname.replace(/\/+$/, '')}` : null;
  } catch {
    return null;
  }
}
