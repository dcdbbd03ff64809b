import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

// Any text can be an error's name, so only those of the language and the browser's storage pass.
const ERROR_TYPES = [
  'AbortError',
  'AggregateError',
  'InvalidStateError',
  'NotAllowedError',
  'QuotaExceededError',
  'RangeError',
  'ReferenceError',
  'SecurityError',
  'SyntaxError',
  'TypeError',
  'URIError',
];

const OWN_SCRIPT =
  /(main\.jsbundle|index\.android\.bundle|_expo\/static\/js\/web\/[\w-]+-[\da-f]{32}\.js)$/;

/** Other frames can be the page's address, or lines of the message that look like a frame. */
function allowedFrames({ filename = '', lineno, colno = 0 }: StackFrame): StackFrame[] {
  const script = OWN_SCRIPT.exec(filename)?.[0];
  if (!script) return [];
  // Hermes counts bytecode from 0, and Sentry counts columns from 1.
  const column = script.endsWith('bundle') && lineno === 1 ? colno + 1 : colno;
  return [{ filename: `app:///${script}`, lineno, colno: column, in_app: true }];
}

const allowedException = ({ type = '', mechanism, stacktrace }: Exception): Exception => ({
  type: ERROR_TYPES.includes(type) ? type : 'Error',
  mechanism: { type: 'generic', handled: mechanism?.handled !== false },
  stacktrace: { frames: stacktrace?.frames?.flatMap(allowedFrames) ?? [] },
});

/** Builds the event afresh, so that whatever the SDK learns to collect stays on the device. */
export function allowedEvent(
  event: ErrorEvent,
  system: { name: string; version?: string },
): ErrorEvent {
  const { event_id, timestamp, level, release, dist, environment } = event;
  return {
    type: undefined,
    platform: 'javascript',
    ...{ event_id, timestamp, level, release, dist, environment },
    contexts: { os: system },
    exception: { values: event.exception?.values?.map(allowedException) ?? [] },
  };
}
