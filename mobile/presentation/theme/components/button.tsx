import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { inks, type Ink } from '@/constants/theme';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';

export const buttonGrounds = {
  primary: 'bg-primary',
  secondary: 'bg-surface',
  outline: 'border border-line bg-canvas',
  text: '',
} as const;
export type ButtonVariant = keyof typeof buttonGrounds;

const sizes = {
  small: 'min-h-11 px-4 gap-1.5',
  medium: 'min-h-12 px-5 gap-2',
  large: 'min-h-14 px-6 gap-2',
} as const;

export function buttonInk(variant: ButtonVariant, destructive?: boolean): Ink {
  if (variant === 'primary') return 'inverse';
  return destructive ? 'danger' : 'default';
}

interface PillButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  /** A figure at the far end, such as the total on a checkout button. */
  detail?: string;
  /** Dims the figure while a new one is being computed. */
  detailPending?: boolean;
  variant?: ButtonVariant;
  size?: keyof typeof sizes;
  icon?: IconName;
  destructive?: boolean;
  loading?: boolean;
}

export function Button({
  label,
  detail,
  detailPending,
  variant = 'primary',
  size = 'medium',
  icon,
  destructive,
  loading = false,
  disabled,
  style,
  ...tap
}: PillButtonProps): ReactElement {
  const tone = buttonInk(variant, destructive);
  const text = { tone, weight: 'medium', variant: size === 'small' ? 'detail' : 'body' } as const;
  return (
    <Tap
      aria-busy={loading}
      // Android reads a busy control's state in place of the text inside it.
      aria-label={loading ? [label, detail].join(' ').trim() : undefined}
      disabled={disabled || loading}
      style={[
        tw.style(
          'flex-row items-center justify-center rounded-full py-1.5',
          sizes[size],
          buttonGrounds[variant],
          destructive && variant === 'primary' && 'bg-danger',
        ),
        style,
      ]}
      {...tap}
    >
      {loading && <ActivityIndicator color={inks[tone]} aria-hidden />}
      {!loading && icon && <Icon name={icon} size={size === 'small' ? 18 : 20} tone={tone} />}
      <AppText {...text} centred={!detail} style={detail ? tw`flex-1` : tw`shrink`}>
        {label}
      </AppText>
      {detail ? (
        <AppText {...text} style={detailPending && tw`opacity-50`}>
          {detail}
        </AppText>
      ) : null}
    </Tap>
  );
}
