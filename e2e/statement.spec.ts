import {
  anExpense,
  aPayment,
  aPerson,
  aReimbursement,
  aRound,
  aSettlement,
  aSnapshot,
  paidBy,
  someMoneyBack,
} from '../test/factories';
import { expect, test } from './support/app';
import { openPurse } from './support/backup';

const [ana, ben] = [aPerson('Ana'), aPerson('Ben', { share: 0.5 })];
const fish = anExpense(6000, { description: 'Fish', ...paidBy(ana) });
const snapshot = aSnapshot({
  people: [ana, ben, aPerson('Chloé', { joinDate: '2026-06-09' })],
  entries: [
    aPayment(ana, 20_000),
    fish,
    someMoneyBack(fish, 1000, { into: 'payer' }),
    aReimbursement(fish, 2000),
    aSettlement(ana, 'toPerson', 5000),
    anExpense(2500, { description: 'Marina', date: '2026-06-10' }),
    aRound(4000, { date: '2026-06-11' }),
  ],
});

async function openStatement(user, purse, person) {
  await openPurse(user, purse);
  await user.tab('Crew');
  await user.tap(new RegExp(`^${person.name}.*share`, 'i'));
}

test('a statement adds up as shown, and a stretch opens to its expenses', async ({ user }) => {
  await openStatement(user, snapshot, ana);
  expect(user.taps).toBeLessThanOrEqual(2);
  const amounts = (sum) => user.byId(`sum-${sum}`).getByTestId(/^sum-(line|total)$/);

  await expect(user.byId('settled-now')).toHaveText('If we settled nowAna gets back€136.66');
  await expect(user.byId('round-due')).toHaveText('Round due€40.00');
  await expect(amounts('putIn')).toHaveText(['€200.00', '€60.00', '−€10.00', '−€20.00', '€230.00']);
  await expect(amounts('costs')).toHaveText(['€33.33', '€10.00', '€0.01', '€43.34']);
  await expect(amounts('result')).toHaveText(['€230.00', '−€43.34', '€186.66']);
  await expect(amounts('settling')).toHaveText(['€186.66', '−€50.00', '€136.66']);

  await user.tap(/^6 Jun – 8 Jun.*1 of 1\.5 shares of €50\.00/);
  await expect(user.byId('entry-row')).toHaveText([/Fish.*€60\.00/, /Fish.*−€10\.00/]);
  await user.tap(/^Fish/);
  await expect(user.page).toHaveURL(new RegExp(`/entry/${fish.id}$`));
});

test('the PDF is one page, even when the crew changes every day', async ({
  context,
  page,
  user,
}) => {
  const day = (offset) => new Date(Date.UTC(2026, 5, 6 + offset)).toISOString().slice(0, 10);
  const guests = Array.from({ length: 19 }, (_, n) =>
    aPerson(`Guest ${n}`, { joinDate: day(1 + 2 * n), leaveDate: day(1 + 2 * n) }),
  );
  const busy = aSnapshot({
    purse: { ...snapshot.purse, endDate: day(38) },
    people: [ana, ...guests],
    entries: Array.from({ length: 39 }, (_, n) => anExpense(10_000, { date: day(n) })),
  });
  await openStatement(user, busy, ana);
  const printed = page.evaluate(
    () =>
      new Promise((resolve) =>
        document.addEventListener(
          'load',
          ({ target }) => target.srcdoc && resolve(target.srcdoc),
          true,
        ),
      ),
  );
  await user.tap('Share as PDF');
  const html = await printed;

  const paper = await context.newPage();
  await paper.setContent(html);
  await expect(paper.locator('.total').last()).toHaveText(/Ana pays the purse\s+−€2,950\.00/);
  const pdf = (await paper.pdf({ format: 'Letter' })).toString('latin1');
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('an unknown person has a way back', async ({ page, user }) => {
  await page.goto('/purse/sample/statement/nobody');
  await user.sees('Not in this crew');
  await user.tap('Go back');
  await expect(page).toHaveURL('/purse/sample');
});
