export const shell = {
  tabs: { index: 'Home', ledger: 'Ledger', crew: 'Crew', budget: 'Budget', settle: 'Settle' },
  purse: 'Purse',
  allPurses: 'All purses',
  addExpense: 'Add expense',
  cannotOpen: 'Cannot open this purse',
  menu: {
    title: 'Purse menu',
    share: 'Share',
    inbound: 'Inbound',
    export: 'Export',
    settings: 'Purse settings',
  },
};
