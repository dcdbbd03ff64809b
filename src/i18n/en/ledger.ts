export const ledger = {
  reimbursed: {
    title: 'Does {{name}} still have the money?',
    message:
      'The purse reimbursed {{name}} {{amount}} for this expense. If they still have it, the reimbursement stays in the ledger. If not, it is struck too.',
    keep: 'Yes, keep the reimbursement',
    strike: 'No, strike it too',
  },
};
