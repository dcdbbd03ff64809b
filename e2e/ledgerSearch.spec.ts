import {
  aCashCount,
  anExpense,
  aPayment,
  aPerson,
  aSettlement,
  aSnapshot,
  aStrike,
  paidBy,
} from '@test/factories';
import { randomVoyage } from '../dev/randomVoyage';
import { expect, test } from './support/app';
import { openPurse } from './support/backup';

const SEARCH = 'Search by text or amount';

test('the ledger is searched by text or amount, and filtered', async ({ user }) => {
  const [ana, ben] = [aPerson('Ana'), aPerson('Ben')];
  const mistake = anExpense(4000, { description: 'Bread' });
  const entries = [
    aPayment(ana, 50_000),
    aPayment(ben, 50_000, { method: 'app' }),
    anExpense(1538, { description: 'Market in Šibenik' }),
    mistake,
    anExpense(8000, { description: 'Diesel', category: 'fuel', ...paidBy(ben) }),
    aSettlement(ana, 'toPerson', 10_000, { electronicPart: 5000 }),
    aCashCount(38_462, 38_000),
  ];
  await openPurse(user, aSnapshot({ people: [ana, ben], entries, strikes: [aStrike(mistake)] }));
  await user.tab('Ledger');
  const rows = user.byId('ledger-list').getByTestId('entry-row');

  await user.type(SEARCH, 'SIBENIK');
  await expect(rows).toHaveText([/Market in Šibenik/]);
  await user.type(SEARCH, '80,00');
  await expect(rows).toHaveText([/Diesel/]);
  await user.type(SEARCH, 'caviar');
  await user.sees('Nothing matches');
  await user.tap('Show all');
  await expect(rows).toHaveCount(entries.length);

  await user.tap('Category');
  await user.choose('Provisions');
  await expect(user.byId('found')).toHaveText('2 entries · €15.38 spent');
  await user.tap('Category: Provisions');
  await user.choose('All');

  await user.tap('Person');
  await user.choose('Ben');
  await expect(rows).toHaveText([/Diesel/, /Payment from Ben/]);
  await user.tap('Kind');
  await user.choose('Payment');
  await expect(rows).toHaveText([/Payment from Ben/]);
  await user.tap('Show all');

  await user.tap('Cash', 'checkbox');
  await expect(user.byId('found')).toHaveText('5 entries · €384.62 in cash now');
  await expect(rows).toHaveText([
    /Cash count.*Cash after€384.62/,
    /Settlement to Ana.*Cash after€384.62€100.00/,
    /Bread.*Struck: Entered twice/,
    /Market.*Cash after€484.62/,
    /Payment from Ana.*Cash after€500.00/,
  ]);
});

test('3,000 entries open on the newest, and mount a bounded number of rows', async ({
  page,
  user,
}) => {
  const voyage = randomVoyage({ seed: 1, entries: 3000 });
  const oldest = anExpense(100, { description: 'Pilot book', date: '2020-01-01' });
  const newest = anExpense(100, { description: 'Last ice', date: '2030-01-01' });
  await openPurse(user, aSnapshot({ ...voyage, entries: [newest, ...voyage.entries, oldest] }));
  await user.tab('Ledger');
  const list = user.byId('ledger-list');
  const rows = list.getByTestId('entry-row');
  await expect(list.getByText('Last ice')).toBeInViewport();

  const seen = new Set();
  await list.hover();
  while (seen.size < 250) {
    await page.mouse.wheel(0, 2000);
    const mounted = await rows.allTextContents();
    expect(mounted.length).toBeLessThan(120);
    mounted.forEach((row) => seen.add(row));
  }

  await user.field(SEARCH).pressSequentially('pilot');
  await expect(rows).toHaveText([/Pilot book/]);
  await user.tap('Show all');
  await expect(list.getByText('Last ice')).toBeInViewport();
});
