import { savePeople } from '@/core/actions/people';
import { formatsFor } from '@/core/text/formats';
import { createTranslator } from '@/i18n/translator';
import {
  aCashCount,
  after,
  anExpense,
  aPayment,
  aPerson,
  aReimbursement,
  aRound,
  aSettlement,
  aSnapshot,
  aStrike,
  aTransfer,
  paidBy,
  someMoneyBack,
} from '@test/factories';
import { describeEntry } from '../describeEntry';
import { describeNote } from '../describeNote';
import { entryFacts } from '../entryFacts';

const { t } = createTranslator('en');
const formats = formatsFor('en-GB');
const ana = aPerson('Ana');
const ice = anExpense(3000, { description: 'Ice', category: 'waterIce', ...paidBy(ana) });

const worded = (snapshot) =>
  snapshot.entries.map((entry) => {
    const { title, detail, amount, flow, struck } = describeEntry(t, formats, snapshot, entry);
    return [title, detail, `${amount} ${flow}`, struck].filter(Boolean).join(' | ');
  });

test('every kind of entry says in words where its money went', () => {
  const round = aRound(50_000, { reason: 'opening' });
  const entries = [
    round,
    aRound(-5, { reason: 'budgetChange' }),
    aPayment(ana, 50_000, { roundId: round.id, method: 'app' }),
    ice,
    anExpense(1, { spread: true }),
    aReimbursement(ice, 1000),
    someMoneyBack(ice, 500, { into: 'payer' }),
    aTransfer(20_000),
    aSettlement(ana, 'toPerson', 10_000, { electronicPart: 5000 }),
    aCashCount(40_000, 38_000),
  ];
  expect(worded(aSnapshot({ people: [ana], entries }))).toEqual([
    'Opening round | Asked of everyone aboard | €500.00 a share',
    'Budget change | Lowers what everyone aboard owes | −€0.05 a share',
    'Payment from Ana | App · Opening round | €500.00 paid in',
    'Ice | Water and ice · Paid by Ana | €30.00 spent',
    'Provisions | Cash · Spread over the voyage | €0.01 spent',
    'Reimbursement to Ana | Cash · Ice | €10.00 paid out',
    'Money back: Ice | Straight to Ana | €5.00 came back',
    'Cash withdrawn | From electronic to cash | €200.00 moved',
    'Settlement to Ana | €100.00 cash, €50.00 electronic | €150.00 paid out',
    'Cash count | €20.00 short | €380.00 counted',
  ]);
});

test('a struck round gives its reason, and its payments no longer name it', () => {
  const round = aRound(100);
  const entries = [round, aPayment(ana, 100, { roundId: round.id })];
  expect(worded(aSnapshot({ people: [ana], entries, strikes: [aStrike(round)] }))).toEqual([
    'Top-up round | Asked of everyone aboard | €1.00 a share | Struck: Entered twice',
    'Payment from Ana | Cash | €1.00 paid in',
  ]);
});

test.each(['{{name}}', '$t(common.save)', '$& $1'])('the name %s stays as typed', (name) => {
  const person = aPerson(name);
  const [line] = worded(aSnapshot({ people: [person], entries: [aPayment(person, 1)] }));
  expect(line).toContain(`Payment from ${name} |`);
});

test('an expense’s facts account for all of it', () => {
  const entries = [ice, aReimbursement(ice, 1000), someMoneyBack(ice, 500, { into: 'payer' })];
  const snapshot = aSnapshot({ people: [ana], entries });
  expect(Object.fromEntries(entryFacts(t, formats, snapshot, snapshot.entries[0]))).toMatchObject({
    'Paid by': 'Ana',
    Reimbursed: 1000,
    'Credited against rounds': 1500,
    'Money back': 500,
    'Cost to the crew': 2500,
  });
});

test('a note says what changed', () => {
  const snapshot = after(
    aSnapshot({ people: [ana], entries: [ice] }),
    savePeople([{ ...ana, share: 0.5, leaveDate: '2026-06-10' }, aPerson('Ben')]),
  );
  expect(describeNote(t, formats, snapshot, snapshot.notes[0]).changes).toEqual([
    'Ana: share was 1, now 0.5',
    'Ana: was aboard 6 Jun – 15 Jun, now 6 Jun – 10 Jun',
    'Ben added: share 1, aboard 6 Jun – 15 Jun',
  ]);
});
