export const cash = {
  move: {
    title: 'Move money',
    direction: 'Which way',
    hint: 'The money stays in the purse, so nobody’s balance changes.',
    into: { cash: 'Cash withdrawn', electronic: 'Cash banked' },
    now: { cash: 'Cash now', electronic: 'Electronic now' },
    after: { cash: 'Cash afterwards', electronic: 'Electronic afterwards' },
  },
  count: {
    title: 'Count cash',
    counted: 'Counted',
    hint: 'All the notes and coins in the purse.',
    expected: 'Expected',
    difference: 'Difference',
    changesNothing: 'A count changes no figure. If it is off, Settle offers to put that right.',
    save: 'Save count',
    saved: {
      short: 'Count saved: {{amount}} short',
      over: 'Count saved: {{amount}} over',
      exact: 'Count saved: it matches',
    },
    result: { short: 'Short', over: 'Over', exact: 'Matches' },
    past: 'Past counts',
    pastDetail: 'Counted {{counted}}, expected {{expected}}',
    older: 'Older counts are in the ledger.',
  },
};
