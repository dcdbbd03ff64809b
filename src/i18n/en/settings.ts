export const settings = {
  title: 'Language and theme',
  language: {
    label: 'Language',
    device: 'Same as the device',
    example: 'Amounts and dates: {{amount}} · {{day}}',
    failed: 'This language could not be fetched. It needs a connection the first time.',
  },
  theme: { label: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
};
