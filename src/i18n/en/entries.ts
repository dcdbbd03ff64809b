export const entries = {
  round: {
    asks: 'Asked of everyone aboard',
    lowers: 'Lowers what everyone aboard owes',
  },
  payment: 'Payment from {{name}}',
  paidBy: 'Paid by {{name}}',
  spread: 'Spread over the voyage',
  reimbursement: 'Reimbursement to {{name}}',
  transfer: { cash: 'From electronic to cash', electronic: 'From cash to electronic' },
  moneyBack: {
    title: 'Money back: {{expense}}',
    cash: 'Into cash',
    electronic: 'Into electronic',
    payer: 'Straight to {{name}}',
  },
  settlement: {
    toPurse: 'Settlement from {{name}}',
    toPerson: 'Settlement to {{name}}',
    split: '{{cash}} cash, {{electronic}} electronic',
  },
  count: {
    exact: 'Just as expected',
    short: '{{amount}} short',
    over: '{{amount}} over',
  },
  // Each stands under an amount and says what happened to it.
  flow: {
    perShare: 'a share',
    in: 'paid in',
    out: 'paid out',
    spent: 'spent',
    moved: 'moved',
    back: 'came back',
    counted: 'counted',
  },
  struck: 'Struck: {{reason}}',
  hasReceipt: 'Has a receipt',
  note: {
    crewChanged: 'Crew changed',
    voyageChanged: 'Voyage dates changed',
    voyage: 'Was {{before}}, now {{after}}',
    added: '{{name}} added: share {{share}}, aboard {{days}}',
    removed: '{{name}} removed',
    share: '{{name}}: share was {{before}}, now {{after}}',
    days: '{{name}}: was aboard {{before}}, now {{after}}',
  },
};
