import { hash } from 'node:crypto';

export const sha256 = (bytes: Buffer): string => hash('sha256', bytes);

/** Hashes a token's raw bytes: a write token gives the delete token, and that the stored hash. */
export const hashToken = (token: string): string => sha256(Buffer.from(token, 'hex'));
