export const people = {
  nets: {
    before: 'Before',
    after: 'After',
    same: 'Unchanged',
    toPurse: 'pays {{amount}}',
    toPerson: 'gets back {{amount}}',
    even: 'is square',
  },
};
