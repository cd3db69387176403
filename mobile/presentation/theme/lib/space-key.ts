import type { PressableProps } from 'react-native';

/** Phones need no help here; see the web twin. */
export function spaceKeyProps(_control: PressableProps): object {
  return {};
}
