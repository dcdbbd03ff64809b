export const home = {
  inThePurse: 'In the purse',
};
