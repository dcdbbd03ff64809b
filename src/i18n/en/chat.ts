export const chat = {
  open: 'For the group chat',
  share: 'Share text',
  copied: 'Copied. Paste it into the chat.',
  failed: 'The text could not be shared. Select it above and copy it, or try again.',
  sample: 'Nothing is sent from the sample.',
  round: {
    heading: '{{purse}}: {{round}}, {{day}}',
    perShare: '{{amount}} a share. Still to pay:',
    line: '• {{name}}: {{amount}}',
    linePartEarlier: '• {{name}}: {{amount}} ({{earlier}} of it from earlier rounds)',
    lineAllEarlier: '• {{name}}: {{amount}} (from earlier rounds)',
    total: 'Total: {{amount}}',
  },
  settlement: {
    heading: '{{purse}}: settling up',
    spent: 'Spent in all: {{amount}}',
    toPurse: '• {{name}} pays the purse {{amount}}',
    toPerson: '• {{name}} gets back {{amount}}',
    even: '• {{name}} is square',
    household: {
      toPurse: '{{name}}, together: {{amount}} to pay',
      toPerson: '{{name}}, together: {{amount}} back',
      even: '{{name}}, together: nothing to pay',
    },
    rounding: 'Rounding, kept by the purse: {{amount}}',
  },
};
