export const budget = {
  intro:
    'Type your own rates. Quantities come from the voyage, and you can type over them. The charter fee and airfare are not part of the purse.',
  noCrew: 'Meals and the amount a share are sized from the crew, which is still empty.',
  sections: { meals: 'Meals', boat: 'Boat', onTop: 'On top' },
  fieldOf: '{{row}}: {{field}}',
  extraMouths: 'Extra mouths',
  extraMouthsHint: 'A skipper or cook who eats aboard and does not pay.',
  quantity: { meal: 'Meals', hour: 'Engine hours', night: 'Nights', day: 'Days', item: 'Number' },
  rate: { meal: 'Per meal', hour: 'Per hour', night: 'Per night', day: 'Per day', item: 'Each' },
  sizedBy: {
    mealsAboard: 'Mouths × days',
    ashore: 'One meal a share',
    mooring: 'Nights not docked',
    meter: 'From the readings',
  },
  fromVoyage: 'Instead of {{quantity}}',
  problems: {
    needsQuantity: 'Enter how many, or clear the rate.',
    needsReading: 'Enter both readings, or clear the rate.',
    meterRunsBackwards: 'This cannot be below the first reading.',
  },
  fuel: {
    from: 'Engine hours from',
    hours: 'Hours',
    meter: 'Meter readings',
    meterStart: 'Meter at the start',
    meterEnd: 'Meter at the end',
  },
  tip: { as: 'Tip as', percent: 'Percentage', amount: 'Fixed amount' },
  percentOf: 'Of {{amount}} for meals and the boat.',
  unsaved: 'Total, not saved yet',
  saved: 'Budget saved',
  unfinished: 'The saved budget still needs quantities for: {{rows}}.',
  offer: {
    opening: {
      title: 'Ready for the opening round',
      message: 'To raise {{amount}}, the opening round is {{perShare}} a share.',
    },
    raise: {
      title: 'The budget is above the rounds',
      message: 'The rounds so far leave {{amount}} uncovered. That is {{perShare}} more a share.',
    },
    lower: {
      title: 'The budget is below the rounds',
      message:
        'The rounds so far ask for {{amount}} too much. That is {{perShare}} less a share. Nothing is paid out.',
    },
    issueOpening: 'Issue opening round',
    issueDifference: 'Issue difference round',
    decline: 'Not now',
  },
};
