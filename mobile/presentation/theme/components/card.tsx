import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { tw } from '../lib/tailwind';
import { Tap } from './tap';

const grounds = {
  outlined: 'border-line bg-canvas',
  filled: 'border-surface bg-surface',
  selected: 'border-primary bg-canvas',
} as const;

interface CardProps extends ViewProps {
  variant?: keyof typeof grounds;
  onPress?: () => void;
  /** Names a pressable card. Without it a screen reader reads all that is inside. */
  label?: string;
  /** Controls go in `corner` or `footer`, which lie outside the card's own button. */
  corner?: ReactNode;
  footer?: ReactNode;
  /** For a stack of rows, which bring their own height. */
  rows?: boolean;
}

export function Card({
  variant = 'outlined',
  onPress,
  label,
  corner,
  footer,
  rows,
  style,
  children,
  ...view
}: CardProps): ReactElement {
  const body = tw.style('rounded-3xl px-4', rows ? 'py-1' : 'gap-3 py-4', !!footer && 'pb-3');
  return (
    <View style={[tw.style('rounded-3xl border', grounds[variant]), style]} {...view}>
      {onPress ? (
        <Tap aria-label={label} onPress={onPress} style={body}>
          {children}
        </Tap>
      ) : (
        <View style={body}>{children}</View>
      )}
      {footer ? <View style={tw`gap-3 px-4 pb-4`}>{footer}</View> : null}
      {corner ? <View style={tw`absolute right-2 top-2`}>{corner}</View> : null}
    </View>
  );
}
