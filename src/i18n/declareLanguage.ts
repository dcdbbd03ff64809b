/** Only a web page states its language. A phone's screen reader uses the system's. */
export const declareLanguage: (language: string) => void = () => undefined;
