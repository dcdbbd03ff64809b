import { inSlices, type Steps } from './steps';

type Replacer = (key: string, value: unknown) => unknown;

/** `JSON.stringify` as pieces of UTF-8. Its progress starts again with each long list. */
export function* encodeJson(data: unknown, replacer?: Replacer): Steps<Uint8Array[]> {
  const pieces: Uint8Array[] = [];
  const write = (text: string): unknown => pieces.push(new TextEncoder().encode(text));

  function* encode(value: unknown): Steps<unknown> {
    if (typeof value !== 'object' || value === null) return write(JSON.stringify(value));
    if (Array.isArray(value)) {
      write('[');
      yield* inSlices(value, (slice, start) =>
        write((start > 0 ? ',' : '') + JSON.stringify(slice, replacer).slice(1, -1)),
      );
      return write(']');
    }
    // Only JSON.stringify knows how to apply a replacer.
    if (replacer) return write(JSON.stringify(value, replacer));

    write('{');
    const members = Object.entries(value).filter(([, member]) => member !== undefined);
    for (const [index, [key, member]] of members.entries()) {
      write(`${index > 0 ? ',' : ''}${JSON.stringify(key)}:`);
      yield* encode(member);
    }
    return write('}');
  }

  yield* encode(data);
  return pieces;
}
