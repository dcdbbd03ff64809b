import { base64urlnopad } from '@scure/base';
import type { LinkParams } from '@/core/exchange/expenseLink';

export type ReceiveParams = LinkParams & {
  /** The address of a file opened with the app, encoded so that the router leaves it alone. */
  file?: string;
  /** Differs for each use of the share sheet. */
  shared?: string;
};

export const addressOf = (file: string): string =>
  new TextDecoder().decode(base64urlnopad.decode(file));

/** Sends files that the system opens with the app, or shares to it, to the Receive screen. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (/^(file|content):/.test(path)) {
    return `/receive?file=${base64urlnopad.encode(new TextEncoder().encode(path))}`;
  }
  return /^[\w.+-]+:\/\/expo-sharing\b/.test(path) ? `/receive?shared=${Date.now()}` : path;
}
