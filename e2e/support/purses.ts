/** From the purse list to the new purse's Home. */
export async function createPurse(user, details = {}) {
  const { name = 'Dalmatia', currency = 'EUR', start = '2026-06-06', end = '2026-06-15' } = details;
  await user.tap('New purse');
  await user.type('Name', name);
  await user.type('First day', start);
  await user.type('Last day', end);
  await user.tap(/^Currency/);
  await user.type('Search by code, name or country', currency);
  await user.tap(new RegExp(`^${currency}`));
  await user.tap('Create purse');
  await user.isOn(name);
}
