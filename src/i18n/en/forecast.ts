export const forecast = {
  title: 'Will the purse last?',
  lasts: 'Yes, to the last day',
  leftOver: 'About {{amount}} should be left.',
  runsLow: 'Runs low on {{day}}',
  runsLowToday: 'Runs low today',
  collectIsEnough: 'Collecting the {{owed}} still owed would reach the end.',
  topUp: 'A top-up of {{amount}} a share would reach the end.',
  topUpAndCollect:
    'A top-up of {{amount}} a share, with the {{owed}} still owed, would reach the end.',
  issueTopUp: 'Top up {{amount}} a share',
  spendable: 'Spendable now',
  stillToSpend: 'Still to spend, about',
  chart: {
    summary:
      'Balance by day: {{first}} on {{start}}, {{now}} now, and about {{last}} expected on {{end}}.',
    balance: 'Balance',
    expected: 'Expected',
  },
  details: {
    open: 'Day by day',
    method:
      'The days ahead follow your budget or your pace so far, whichever costs more. Stocking the boat, spread costs and one unusually dear day do not set the pace. What is left of the budget for fuel, fees and tip falls on the last day.',
    spendable: 'Spendable money is the balance, less what is owed for credited purchases.',
    history: 'Balance so far',
    projection: 'Expected by evening, if nothing comes in',
  },
};
