import { aPayment, aPerson, aRound, aSnapshot, anExpense, newId, stamp } from './factories';

/** Ingeborg has paid the round of 500 and Bartholomew 200 of it. Both expenses have a receipt. */
export function sharedVoyage(receiptBytes = 4) {
  const people = [aPerson('Ingeborg'), aPerson('Bartholomew')];
  const round = aRound(50_000, { reason: 'opening' });
  const expenses = [
    anExpense(4000, { description: 'Harbour dues', category: 'fees' }),
    anExpense(21_346, { description: 'Supermarket' }),
  ];
  return aSnapshot({
    people,
    entries: [round, aPayment(people[0], 50_000), aPayment(people[1], 20_000), ...expenses],
    receipts: expenses.map(({ id }) => ({
      id: newId(),
      expenseId: id,
      size: receiptBytes,
      addedAt: stamp.now,
    })),
  });
}
