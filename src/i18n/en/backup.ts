export const backup = {
  restore: {
    title: 'Restore',
    entry: 'Restore a backup',
    entryDetail: 'Bring back a purse from a backup file',
    choose: 'Choose backup file',
    confirm: 'Restore purse',
  },
};
