export const home = {
  inThePurse: 'In the purse',
  dayOf: 'Day {{day}} of {{days}}',
  spendable: '{{amount}} spendable after credits',
  collect: 'Collect payments',
  belowZero: {
    cash: {
      title: 'Cash is below zero',
      message: 'A cash payment or a withdrawal may be missing from the ledger.',
    },
    electronic: {
      title: 'Electronic money is below zero',
      message: 'A payment by app or card, or cash that was banked, may be missing from the ledger.',
    },
  },
  inbound: {
    title_one: '{{count}} expense received',
    title_other: '{{count}} expenses received',
    detail: 'Not in the ledger yet',
  },
  owing: {
    title: 'Still to pay in',
    round: '{{amount}} a share · {{day}}',
    partEarlier: '{{amount}} of it from earlier rounds',
    allEarlier: 'From earlier rounds',
    showAll: 'Show all {{total}}',
    showFewer: 'Show fewer',
  },
  spending: {
    title: 'Spending',
    total: 'Spent so far',
    left: '{{left}} left of {{budget}}',
    untouched: '{{budget}} budgeted',
    over: '{{over}} over its {{budget}}',
    unbudgeted: 'Not in the budget',
    bar: '{{category}}: {{spent}} spent of {{budget}} budgeted',
    barWithoutBudget: '{{category}}: {{spent}} spent',
  },
  steps: {
    title: 'Next steps',
    done: 'Done',
    crew: { title: 'Add the crew', detail: 'Who is aboard, and at what share' },
    budget: { title: 'Set a budget', detail: 'Your own rates, sized from the voyage' },
    collect: { title: 'Collect the opening round', detail: 'Everyone pays their share in' },
  },
};
