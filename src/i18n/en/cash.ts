export const cash = {
  move: {
    title: 'Move money',
    direction: 'Which way',
    hint: 'The money stays in the purse, so nobody’s balance changes.',
    into: { cash: 'Cash withdrawn', electronic: 'Cash banked' },
    now: { cash: 'Cash now', electronic: 'Electronic now' },
  },
};
