import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';

export interface FilterChipProps extends Omit<TapProps, 'children' | 'style'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  count?: number;
}

/** A 36 px pill inside a 44 px target, so wrapped chips need no gap between their rows. */
export function Chip({ label, selected, icon, count, ...tap }: FilterChipProps): ReactElement {
  const tone = selected ? 'inverse' : 'default';
  return (
    <Tap
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={tw`max-w-full rounded-full py-1`}
      {...tap}
    >
      <View
        style={tw.style(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          selected ? 'border-primary bg-primary' : 'border-line bg-canvas',
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="detail" weight="medium" tone={tone} numberOfLines={1} style={tw`shrink`}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="detail" tone={selected ? 'inverse' : 'muted'} tabular>
            {count}
          </AppText>
        )}
      </View>
    </Tap>
  );
}
