import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

/** react-native-web presses only buttons on Space, though radios, checkboxes and tabs expect it. */
export const pressOnSpace = ({ role = 'button' }: PressableProps): object =>
  role === 'button'
    ? {}
    : {
        onKeyDown(event: KeyboardEvent<HTMLElement>): void {
          if (event.key !== ' ') return;
          event.preventDefault();
          if (!event.repeat) event.currentTarget.click();
        },
      };
