export const expense = {
  title: 'Add expense',
  category: 'Category',
  description: 'Description',
  optional: 'Optional',
  restored: 'This is what you had entered when the app closed. It is not saved yet.',
  otherCurrency: 'It was received as {{amount}}. Enter what it cost in {{currency}}.',
  payer: {
    label: 'Paid by',
    cash: 'Purse cash',
    electronic: 'Purse electronic',
    person: 'A person',
    who: 'Who paid, and how do they get it back?',
  },
  makeGood: {
    label: 'How {{name}} gets it back',
    credit: 'Credit on next round',
    cash: 'Reimburse in cash',
    short: { credit: 'Credit', cash: 'Cash' },
    named: { credit: 'Credit for {{name}}', cash: 'Cash for {{name}}' },
  },
  spread: {
    label: 'Spread over the voyage',
    hint: 'Everyone bears it by share and days aboard. For the big shop, fuel, the tip or final cleaning.',
    advice:
      'Only those aboard bear this expense. To charge everyone, turn on “Spread over the voyage”.',
  },
  short: {
    cash: 'Cash would be {{amount}} short. You can still save.',
    electronic: 'Electronic money would be {{amount}} short. You can still save.',
  },
  duplicate: {
    title: 'Already entered?',
    message: 'The ledger has a similar expense of the same amount on that day.',
    save: 'Save anyway',
  },
  carry: {
    photo: 'The receipt photo carries over.',
    samePayer: {
      moneyBack: 'The {{amount}} of money back carries over.',
      reimbursed: 'The {{amount}} already reimbursed carries over.',
    },
    otherPayer: {
      moneyBack: 'The payer changes, so the {{amount}} of money back is struck too.',
      reimbursed: 'The payer changes, so you will be asked about the {{amount}} reimbursed.',
    },
    handedOver: 'A cash reimbursement of {{amount}} is saved with it.',
    unpaid: 'That leaves {{amount}} unpaid, which you can reimburse afterwards.',
    overpaid: 'That is {{amount}} more than they paid, and they will owe it to the purse.',
  },
  followUp: {
    reimbursement: {
      title: 'Reimburse',
      way: 'Paid to {{name}} by',
      cap: 'At most {{amount}}, which is still unpaid.',
      overCap: 'Too much: only {{amount}} is still unpaid.',
    },
    moneyBack: {
      title: 'Money back',
      way: 'Where it went',
      cap: 'At most {{amount}} of this expense can still come back.',
      overCap: 'Too much: only {{amount}} can still come back.',
      hint: 'A returned deposit or a shop refund. It lowers the cost for the same people.',
    },
  },
};
