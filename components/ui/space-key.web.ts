import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons on Space, and not checkboxes, radios, switches or tabs. */
export const SPACE_KEY = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.currentTarget.matches('button, [role=link]')) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};
