import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { spaceKeyProps } from '../lib/space-key';
import { tw } from '../lib/tailwind';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button unless told otherwise, dimmed when pressed or disabled. */
export function Tap({ style, role = 'button', ...pressable }: TapProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        style,
        pressed && tw`opacity-60`,
        pressable.disabled && !pressable['aria-busy'] && tw`opacity-40`,
      ]}
      {...spaceKeyProps({ role })}
      {...pressable}
    />
  );
}
