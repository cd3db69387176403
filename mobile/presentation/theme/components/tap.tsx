import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { admitTap, noteTouch } from '../lib/double-tap';
import { spaceKeyProps } from '../lib/space-key';
import { tw } from '../lib/tailwind';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that stays in its place and is meant to be tapped in runs, such as +. */
  repeatable?: boolean;
}

/**
 * The base of every control: a button unless told otherwise, dimmed when pressed or disabled.
 * A double tap does what one tap does.
 */
export function Tap({
  style,
  role = 'button',
  repeatable,
  onPress,
  ...pressable
}: TapProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPressIn={noteTouch}
      onPress={(event) => {
        if (repeatable || admitTap(event)) onPress?.(event);
      }}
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
