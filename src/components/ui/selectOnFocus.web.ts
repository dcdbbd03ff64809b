import type { TextInputProps } from 'react-native';

/** react-native-web selects from a timer. On a busy page, that takes the first digits typed too. */
export const selectOnFocus: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  selectTextOnFocus: false,
  onFocus({ target }) {
    const field = target as unknown as HTMLInputElement;
    const { value } = field;
    field.select();
    // Again once the tap has placed its caret.
    setTimeout(() => document.activeElement === field && field.value === value && field.select());
  },
};
