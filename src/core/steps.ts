/** Long work that can pause. Each pause gives the part that is done, from 0 to 1. */
export type Steps<Value> = Generator<number, Value, undefined>;

/** Hears the part that is done. The work waits for it, which lets a screen draw. */
export type Progress = (fraction: number) => void | Promise<void>;

/** Items between two pauses. */
export const SLICE = 200;
const DRAW_EVERY_MS = 50;

export function* inSlices<Item, Value>(
  items: readonly Item[],
  work: (slice: Item[], start: number) => Value,
): Steps<Value[]> {
  const values: Value[] = [];
  for (let start = 0; start < items.length; start += SLICE) {
    if (start > 0) yield start / items.length;
    values.push(work(items.slice(start, start + SLICE), start));
  }
  return values;
}

export function* mapInSteps<Item, Value>(
  items: readonly Item[],
  map: (item: Item) => Value,
): Steps<Value[]> {
  return (yield* inSlices(items, (slice) => slice.map(map))).flat();
}

/** The same steps as one stretch of a longer piece of work. */
export function* between<Value>(from: number, to: number, steps: Steps<Value>): Steps<Value> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield from + step.value * (to - from);
  return step.value;
}

export function atOnce<Value>(steps: Steps<Value>): Value {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function withProgress<Value>(steps: Steps<Value>, report?: Progress): Promise<Value> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) await report?.(step.value);
  return step.value;
}

export const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Holds work up just often enough for the screen to answer a touch, and when it is complete. */
export function pausing(show?: (fraction: number) => void): Progress {
  let drawnAt = performance.now();
  return async (fraction) => {
    if (fraction < 1 && performance.now() - drawnAt < DRAW_EVERY_MS) return;
    show?.(fraction);
    await letScreenDraw();
    drawnAt = performance.now();
  };
}
