// Browsers and Node have Intl.PluralRules built in.
export {};
