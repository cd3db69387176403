import type { ReactElement } from 'react';
import { tw } from '../lib/tailwind';
import { buttonGrounds, buttonInk, type ButtonVariant } from './button';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';

interface RoundButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  /** What a screen reader says, since the button shows no words. */
  label: string;
  variant?: ButtonVariant;
  destructive?: boolean;
}

export function RoundButton({
  icon,
  label,
  variant = 'secondary',
  destructive,
  style,
  ...tap
}: RoundButtonProps): ReactElement {
  return (
    <Tap
      aria-label={label}
      style={[
        tw.style('h-11 w-11 items-center justify-center rounded-full', buttonGrounds[variant]),
        style,
      ]}
      {...tap}
    >
      <Icon name={icon} tone={buttonInk(variant, destructive)} />
    </Tap>
  );
}
