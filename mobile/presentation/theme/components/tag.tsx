import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { tints, type Tint } from '@/constants/theme';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface TagProps {
  label: string;
  tone?: Tint;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'muted', icon, style }: TagProps): ReactElement {
  return (
    <View
      style={[
        tw`max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-1`,
        { backgroundColor: tints[tone] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="small" weight="medium" tone={tone} style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
}
