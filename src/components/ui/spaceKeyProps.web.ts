import type { KeyboardEvent } from 'react';

/** react-native-web takes Space only on buttons, not on radios, checkboxes, switches or tabs. */
export const spaceKeyProps = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.currentTarget.role === 'button') return;
    event.preventDefault();
    event.currentTarget.click();
  },
};
