export const purses = {
  title: 'Purses',
  new: 'New purse',
  create: 'Create purse',
  edit: 'Edit {{name}}',
  damaged: 'Damaged purse',
  cannotList: 'Cannot read your purses',
  people_one: '{{count}} person',
  people_other: '{{count}} people',
  entries_one: '{{count}} entry',
  entries_other: '{{count}} entries',
  empty: {
    title: 'No purses yet',
    message:
      'Kittiwake keeps a crew’s shared purse, from the budget to the last settlement. It works offline and needs no account.',
  },
  sample: { title: 'View sample', detail: 'A worked voyage with a crew of seven' },
  name: 'Name',
  nameHint: 'The boat or the cruising ground, for example.',
  startDate: 'First day',
  endDate: 'Last day',
  currency: {
    label: 'Currency',
    hint: 'A purse is kept in one currency.',
    search: 'Search by code, name or country',
    none: 'No currency matches. Try its three-letter code.',
  },
  startFrom: {
    label: 'Start from',
    nothing: 'An empty purse',
    offer: 'You can take over the crew and rates of an earlier purse.',
    copies: 'Takes over its crew and rates, and none of its ledger.',
    copiesCrewOnly: 'Takes over its crew only, because its rates are in another currency.',
  },
  delete: {
    action: 'Delete purse',
    question: 'Delete this purse?',
    warning:
      'Its ledger and receipts are removed from this device, and any copy shared with the crew is deleted. Only a backup can bring it back.',
    confirm: 'Delete for good',
    done: 'Purse deleted',
  },
};
