export const shell = {
  tabs: { index: 'Home', ledger: 'Ledger', crew: 'Crew', budget: 'Budget', settle: 'Settle' },
  purse: 'Purse',
  allPurses: 'All purses',
  addExpense: 'Add expense',
  cannotOpen: 'Cannot open this purse',
  crash: {
    screen: 'Problem',
    title: 'This screen stopped working',
    keeper: 'Everything that you saved is still on this device.',
    crew: 'The purse itself is not affected.',
    enterCode: 'Enter a crew code',
  },
  menu: {
    title: 'Purse menu',
    share: 'Share',
    inbound: 'Inbound',
    export: 'Export',
    settings: 'Purse settings',
  },
};
