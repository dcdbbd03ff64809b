export function sumBy<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += valueOf(item);
  return total;
}

/** Rounds toward positive infinity. The divisor must be positive. */
export function divideUp(dividend: bigint, divisor: bigint): number {
  return Number(dividend / divisor + (dividend % divisor > 0n ? 1n : 0n));
}

/** `amount × numerator ÷ denominator`, exactly, then rounded up. */
export function scaleUp(amount: number, numerator: number, denominator: number): number {
  const product = amount * numerator;
  // BigInt is slow on phones, so it is kept for products that a number cannot hold.
  if (!Number.isSafeInteger(product)) {
    return divideUp(BigInt(amount) * BigInt(numerator), BigInt(denominator));
  }
  const rest = product % denominator;
  return (product - rest) / denominator + (rest > 0 ? 1 : 0);
}

/** `amount × numerator ÷ denominator` to the nearest unit, a half going up. None is negative. */
export function scaleNearest(amount: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(amount) * BigInt(numerator) + divisor) / (2n * divisor));
}
