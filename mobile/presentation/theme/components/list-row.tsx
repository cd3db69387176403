import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';

export interface ListRowProps extends Omit<TapProps, 'children' | 'style'> {
  label: string;
  hint?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Takes the place of the chevron that a pressable row ends with. */
  trailing?: ReactNode;
  destructive?: boolean;
}

export function ListRow({
  label,
  hint,
  icon,
  leading,
  value,
  trailing,
  destructive,
  ...tap
}: ListRowProps): ReactElement {
  const tone = destructive ? 'danger' : 'default';
  const row = tw`min-h-13 flex-row items-center gap-3 py-2`;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} tone={tone} /> : leading}
      <View style={tw`flex-1`}>
        <AppText tone={tone}>{label}</AppText>
        {hint ? (
          <AppText variant="detail" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText tone="muted" style={tw`max-w-1/2 text-right`}>
          {value}
        </AppText>
      ) : null}
      {trailing ?? (tap.onPress && <Icon name="chevron-forward" size={18} tone="outline" />)}
    </>
  );
  return tap.onPress ? (
    <Tap style={row} {...tap}>
      {content}
    </Tap>
  ) : (
    <View style={row} testID={tap.testID}>
      {content}
    </View>
  );
}
