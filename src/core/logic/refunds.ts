export interface RefundPlan {
  fromCash: number;
  fromElectronic: number;
  /** False while the purse waits for others to pay in. */
  funded: boolean;
}

/** Cash first, to the largest refund first, ties in crew order, from what the purse holds now. */
export function planRefunds<Line extends { remaining: number }>(
  lines: readonly Line[],
  purse: { cash: number; electronic: number },
): Map<Line, RefundPlan> {
  let cash = Math.max(0, purse.cash);
  let balance = purse.cash + purse.electronic;
  const plans = new Map<Line, RefundPlan>();

  const refunds = lines.filter((line) => line.remaining > 0);
  for (const line of refunds.sort((a, b) => b.remaining - a.remaining)) {
    const fromCash = Math.min(cash, line.remaining);
    cash -= fromCash;
    balance -= line.remaining;
    plans.set(line, { fromCash, fromElectronic: line.remaining - fromCash, funded: balance >= 0 });
  }
  return plans;
}
