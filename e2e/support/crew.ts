import { expect } from './app';

// Each step starts on any tab of an open purse, and ends on the tab that it names first.

const startingWith = (text) => new RegExp(`^${text.replace(/[^\p{L}\d ]/gu, '\\$&')}`);

/** Fills in the form and saves it, agreeing to the nets before and after where they are shown. */
async function savePersonForm(user, saveLabel, { name, share, joins, leaves, household }) {
  await user.typeGiven({
    Name: name,
    Share: share,
    Joins: joins,
    Leaves: leaves,
    Household: household,
  });
  await user.tap(saveLabel);
  const confirm = user.control('Save the change');
  await expect(confirm.or(user.control('Crew', 'heading'))).toBeVisible();
  if (await confirm.isVisible()) await user.tap('Save the change');
  await user.isOn('Crew');
}

/** `details` (share, joins, leaves, household) apply to all of them. */
export async function addPeople(user, names, details = {}) {
  await user.tab('Crew');
  await user.tap('Add people');
  await user.type('Names', names.join('\n'));
  await savePersonForm(user, /^Add \d+ pe/, details);
}

/** `changes`: name, share, joins, leaves, household. */
export async function editPerson(user, name, changes) {
  await user.tab('Crew');
  await user.tap(`Edit ${name}`);
  await savePersonForm(user, 'Save', changes);
}

/**
 * `rows` by their names: `{ Fees: '3000', Fuel: { quantity: '20', rate: '8.50' }, 'Crew tip': '10' }`.
 * `answer` is the button to tap in the offer of a round, or null where none is expected.
 */
export async function setBudget(user, rows, answer = /^Issue (opening|difference) round$/) {
  await user.tab('Budget');
  for (const [row, value] of Object.entries(rows)) {
    const { quantity, rate } = typeof value === 'string' ? { rate: value } : value;
    const fields = user.field(startingWith(`${row}: `));
    if (quantity !== undefined) await fields.first().fill(quantity);
    if (rate !== undefined) await fields.last().fill(rate);
  }
  await user.tap('Save');
  await user.sees('Budget saved');
  if (answer) await user.tap(answer);
  await expect(user.control('Save')).toHaveAttribute('aria-busy', 'false');
}

/**
 * The first round is the opening round, which takes no date; later ones are top-ups. With a minus
 * sign, the round is a budget change that lowers what is owed.
 */
export async function issueRound(user, perShare, { date } = {}) {
  await user.tab('Crew');
  await user.tap(/^(Opening|Top-up) round$/);
  await user.type('Amount per share', perShare.replace(/^-/, ''));
  if (perShare.startsWith('-')) await user.choose('Lower what is owed');
  await user.typeGiven({ Date: date });
  await user.tap('Issue round');
  await user.isOn('Crew');
}

export const tick = (user, name) => user.tap(startingWith(`${name}, `), 'checkbox');

/**
 * `rows`: `[{ name, amount, method }]`, where the amount is what they owe and the method 'Cash'
 * unless given. Without rows, everyone pays what they owe. `round` starts a round's name.
 */
export async function addPayments(user, rows, { date, round } = {}) {
  await user.tab('Home');
  await user.tap('Collect payments');
  await user.typeGiven({ Date: date });
  if (round) await user.choose(startingWith(round));
  if (!rows) await tick(user, 'Everyone who owes');
  for (const { name, amount, method } of rows ?? []) {
    await tick(user, name);
    await user.typeGiven({ [`Amount from ${name}`]: amount });
    if (!method) continue;
    user.taps += 1;
    await user.control(`How ${name} paid`, 'radiogroup').getByLabel(method).click();
  }
  await user.tap(/^Save/);
  await expect(user.control('Home', 'tab')).toBeVisible();
}
