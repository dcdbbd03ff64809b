/** Opens the ledger's newest entry with this title. */
export async function openEntry(user, title) {
  await user.tab('Ledger');
  user.taps += 1;
  await user.byId('ledger-list').getByText(title, { exact: true }).first().click();
}

/** From an entry's detail, with one of the one-tap reasons. */
export async function strikeOpenEntry(user, reason = 'Entered twice') {
  await user.tap('Strike');
  await user.tap(reason);
  await user.tap('Strike entry');
}
