import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics } from '@/helpers/haptics';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Tap, type TapProps } from './tap';

export function TickBox({ checked }: { checked: boolean }): ReactElement {
  return (
    <View
      style={tw.style(
        'h-5.5 w-5.5 items-center justify-center rounded-md border-[1.5px]',
        checked ? 'border-primary bg-primary' : 'border-outline bg-canvas',
      )}
    >
      {checked && <Icon name="checkmark" size={16} tone="inverse" />}
    </View>
  );
}

interface TickProps extends Omit<TapProps, 'children' | 'onPress'> {
  label: string;
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Tick({
  label,
  hideLabel,
  checked,
  onChange,
  style,
  ...tap
}: TickProps): ReactElement {
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => {
        haptics.tick();
        onChange(!checked);
      }}
      style={[
        tw.style(
          'min-h-11 min-w-11 flex-row items-center gap-2 rounded-lg',
          hideLabel && 'justify-center',
        ),
        style,
      ]}
      {...tap}
    >
      <TickBox checked={checked} />
      {!hideLabel && (
        <AppText variant="detail" weight="medium" style={tw`shrink`}>
          {label}
        </AppText>
      )}
    </Tap>
  );
}
