export interface Dice {
  /** A whole number from `min` to `max`, both included. */
  int(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  id(): string;
}

const MODULUS = 2 ** 31 - 1;

/** Repeatable randomness: the Park–Miller generator. */
export function seededDice(seed: number): Dice {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const next = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  // Close seeds give close first values.
  for (let turn = 0; turn < 3; turn += 1) next();

  const int: Dice['int'] = (min, max) => min + Math.floor(next() * (max - min + 1));
  return {
    int,
    chance: (probability) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[int(0, items.length - 1)] as Item,
    id: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => int(0, 15).toString(16)),
  };
}
