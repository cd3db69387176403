import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

/** react-native-web lets Space press a button, but not a checkbox, radio, switch or tab. */
export function spaceKeyProps({ role }: PressableProps): object {
  if (role === 'button') return {};
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
}
