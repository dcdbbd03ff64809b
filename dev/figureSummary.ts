import { figuresOf } from '@/core/logic/figures';
import type { Snapshot } from '@/core/models/snapshot';

/** The figures that can be checked against a calculation made outside the app. */
export function summarizeFigures(snapshot: Snapshot): object {
  const { cash, electronic, spent, rounding, people } = figuresOf(snapshot);
  return {
    cash,
    electronic,
    spent,
    rounding,
    people: people.map(({ person, cost, net, remaining, owedOnRounds, refund }) => ({
      name: person.name,
      cost,
      net,
      remaining,
      owedOnRounds,
      refundFromCash: refund?.fromCash ?? 0,
    })),
  };
}
