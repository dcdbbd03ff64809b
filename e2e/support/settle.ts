import { expect } from './app';

/** On Settle, a person's line or a household's. */
export const settleLine = (user, name) =>
  user
    .byId(/^(settle|household)-line$/)
    .filter({ has: user.page.getByText(name, { exact: true }) });

/** `remaining` is in minor units and negative for a debtor. `fromCash` is the proposed cash part. */
export async function readLine(user, name) {
  const line = settleLine(user, name);
  await expect(line).toBeVisible();
  const textOf = async (testId) => (await line.getByTestId(testId).allTextContents()).join('');
  const minorUnits = (text) => Number(text.replace(/\D/g, ''));

  const amount = minorUnits(await textOf('remaining'));
  const owes = (await textOf('direction')).endsWith('the purse');
  const split = await textOf('split');
  return {
    remaining: owes ? -amount : amount,
    fromCash: split === 'From cash' ? amount : minorUnits(split.split(' from cash')[0]),
  };
}

/** From Settle and back to it. Given either part, the other is none; given neither, all is paid. */
export async function markPaid(user, name, { cash, electronic, date } = {}) {
  await user.tap(`Mark paid: ${name}`);
  await user.isOn('Mark paid');
  if (cash ?? electronic)
    await user.typeGiven({ 'In cash': cash ?? '', Electronic: electronic ?? '' });
  await user.typeGiven({ Date: date });
  await user.tap('Save as paid');
  await user.isOn('Settle');
}

/** From Home and back to it. */
export async function countCash(user, counted, { date } = {}) {
  await user.tap('Count cash');
  await user.typeGiven({ Counted: counted, Date: date });
  await user.tap('Save count');
  await expect(user.byId('balance')).toBeVisible();
}

/** From Home and back to it. */
export async function moveMoney(user, amount, { into = 'cash', date } = {}) {
  await user.tap('Move money');
  await user.typeGiven({ Amount: amount, Date: date });
  if (into === 'electronic') await user.choose('Cash banked');
  await user.tap('Save');
  await expect(user.byId('balance')).toBeVisible();
}
