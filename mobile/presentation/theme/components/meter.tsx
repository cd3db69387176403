import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { inks, type Ink } from '@/constants/theme';
import { tw } from '../lib/tailwind';

interface MeterProps {
  label: string;
  value: number;
  max: number;
  tone?: Ink;
  style?: StyleProp<ViewStyle>;
}

export function Meter({ label, value, max, tone = 'default', style }: MeterProps): ReactElement {
  // Rounded down, so that a bar is full only when the goal is met.
  const percent = value >= max ? 100 : Math.max(0, Math.floor((value * 100) / max));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[tw`h-1.5 overflow-hidden rounded-full bg-line`, style]}
    >
      <View
        style={[tw`h-full rounded-full`, { width: `${percent}%`, backgroundColor: inks[tone] }]}
      />
    </View>
  );
}
