import { figuresOf } from '@/core/logic/figures';
import { followUpsOf } from '@/core/logic/ledger';
import {
  after,
  anExpense,
  aPayment,
  aPerson,
  aReimbursement,
  aSnapshot,
  attempt,
  newId,
  paidBy,
  problemOf,
  someMoneyBack,
} from '@test/factories';
import { recordEntries } from '../entries';
import { correctEntry, strikeEntry } from '../mistakes';
import { attachReceipt } from '../receipts';

const [ana, ben] = [aPerson('Ana'), aPerson('Ben')];
const shop = anExpense(1000, paidBy(ana, 'cash'));
const purse = after(
  aSnapshot({ people: [ana, ben] }),
  recordEntries([shop, aReimbursement(shop, 600), someMoneyBack(shop, 100, { into: 'payer' })]),
  attachReceipt({ id: newId(), expenseId: shop.id, size: 9 }),
);
const mistake = { entryId: shop.id, reason: 'Wrong amount' };
const nets = (snapshot) => figuresOf(snapshot).people.map(({ net }) => net);

test('recording the same batch twice records it once', () => {
  const batch = recordEntries(Array.from({ length: 6 }, () => aPayment(ana, 100)));
  expect(after(purse, batch, batch).entries).toHaveLength(purse.entries.length + 6);
});

test('a new reimbursement cannot exceed what is still unpaid', () => {
  const reimbursing = (amount) =>
    problemOf(attempt(purse, recordEntries([aReimbursement(shop, amount)])));
  expect(reimbursing(300)).toBe('none');
  expect(reimbursing(301)).toBe('reimbursementTooLarge');
});

test('a strike needs a reason, happens once, and closes the expense to follow-ups', () => {
  expect(problemOf(attempt(purse, strikeEntry({ ...mistake, reason: ' \n' })))).toBe(
    'reasonRequired',
  );
  const struck = after(purse, strikeEntry(mistake));
  expect(problemOf(attempt(struck, strikeEntry(mistake)))).toBe('alreadyStruck');
  expect(problemOf(attempt(struck, recordEntries([someMoneyBack(shop, 1)])))).toBe('alreadyStruck');
});

test('someone who keeps the reimbursement of a struck expense owes it back', () => {
  expect(nets(after(purse, strikeEntry({ ...mistake, keepReimbursements: true })))).toEqual([
    -600, 0,
  ]);
  expect(nets(after(purse, strikeEntry({ ...mistake, keepReimbursements: false })))).toEqual([
    0, 0,
  ]);
});

describe('correcting an expense', () => {
  test('carries over its photo, reimbursements and money back when the payer stays', () => {
    const fixed = anExpense(1100, paidBy(ana, 'cash'));
    const corrected = after(purse, correctEntry(mistake, fixed), correctEntry(mistake, fixed));
    expect(followUpsOf(corrected, fixed.id).map(({ amount }) => amount)).toEqual([600, 100]);
    expect(followUpsOf(corrected, shop.id)).toEqual([]);
    expect(corrected.receipts).toMatchObject([{ expenseId: fixed.id }]);
    expect(figuresOf(corrected)).toMatchObject({ spent: 1000, cash: -600 });
  });

  test('leaves them behind when someone else paid', () => {
    const corrected = after(purse, correctEntry(mistake, anExpense(1000, paidBy(ben))));
    expect(nets(corrected)).toEqual([-1100, 500]);
  });

  test('cannot take it below its money back', () => {
    const tooSmall = correctEntry(mistake, anExpense(99, paidBy(ana, 'cash')));
    expect(problemOf(attempt(purse, tooSmall))).toBe('moneyBackTooLarge');
  });
});
