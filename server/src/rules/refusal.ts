const REFUSALS = {
  'bad-lookup-id': [400, 'The lookup id must be 32 hex digits.'],
  'bad-receipt-id': [400, 'The receipt id must be a UUID.'],
  'bad-version': [400, 'X-Version must be a whole number from 1, of at most 15 digits.'],
  'bad-url': [400, 'The address is not a valid URL.'],
  'bad-request': [400, 'The body was cut short or does not match its headers.'],
  'empty-body': [400, 'The body is empty.'],
  'bad-token': [401, 'Authorization must be "Bearer" and a token of 64 hex digits.'],
  'wrong-token': [403, 'The token does not belong to this purse.'],
  'not-found': [404, 'Nothing is stored here.'],
  'no-such-call': [404, 'The relay has no such call or file.'],
  'stale-version': [409, 'X-Version must be higher than the stored version.'],
  deleted: [410, 'This purse was deleted, and its id cannot be used again.'],
  'precondition-failed': [412, 'The file does not meet If-Match or If-Unmodified-Since.'],
  'too-large': [413, 'The body is larger than this relay accepts.'],
  'purse-full': [413, 'This purse has no room for another receipt.'],
  'bad-content-type': [415, 'Content-Type must be application/octet-stream.'],
  'bad-range': [416, 'The range lies outside the file.'],
  'too-many-requests': [429, 'Too many requests came from this address.'],
  'too-many-guesses': [429, 'Too many unknown ids or wrong tokens came from this address.'],
  'too-many-purses': [429, 'Too many new purses came from this address.'],
  unavailable: [503, 'The database is not answering.'],
} as const;

export type Reason = keyof typeof REFUSALS;

interface Details {
  /** The stored version, which the next push must exceed. */
  version?: number;
  retryAfterSeconds?: number;
  /** The caller named an unknown id or a wrong token, as someone searching for codes would. */
  isGuess?: boolean;
}

/** A request that the relay turns down. Its message never repeats what the caller sent. */
export class Refusal extends Error {
  readonly reason: Reason;
  readonly status: number;
  readonly details: Details;

  constructor(reason: Reason, details: Details = {}) {
    const [status, message] = REFUSALS[reason];
    super(message);
    this.reason = reason;
    this.status = status;
    this.details = details;
  }
}
