import type { FastifyRequest } from 'fastify';
import { Refusal, type Reason } from '../rules/refusal';

export interface PurseRoute {
  Params: { id: string; receiptId?: string };
  Body: Buffer | undefined;
}

type Request = FastifyRequest<PurseRoute>;

function capture(text: unknown, pattern: RegExp, otherwise: Reason): string {
  const value = typeof text === 'string' && pattern.exec(text)?.[1];
  if (!value) throw new Refusal(otherwise);
  return value.toLowerCase();
}

export const lookupIdOf = ({ params }: Request): string =>
  capture(params.id, /^([\da-f]{32})$/i, 'bad-lookup-id');

export const receiptIdOf = ({ params }: Request): string =>
  capture(params.receiptId, /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/i, 'bad-receipt-id');

export const tokenOf = ({ headers }: Request): string =>
  capture(headers.authorization, /^Bearer +([\da-f]{64})$/i, 'bad-token');

export const versionOf = ({ headers }: Request): number =>
  Number(capture(headers['x-version'], /^([1-9]\d{0,14})$/, 'bad-version'));

export function sealedBodyOf({ body }: Request): Buffer {
  if (!body?.length) throw new Refusal('empty-body');
  return body;
}

/** The newest version that If-None-Match names. A proxy may have weakened the tag or added more. */
export function knownVersionOf({ headers }: Request): number | undefined {
  const versions = headers['if-none-match']?.match(/(?<=")\d{1,15}(?=")/g);
  return versions ? Math.max(...versions.map(Number)) : undefined;
}
