import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tints, type Tint } from '@/constants/theme';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

export interface Action {
  label: string;
  onPress: () => void;
}

export const toneIcons: Record<Tint, IconName> = {
  muted: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tint;
  icon?: IconName;
  action?: Action;
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'muted',
  icon = toneIcons[tone],
  action,
  children,
}: NoticeProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[tw`flex-row gap-2.5 rounded-2xl px-4 py-3`, { backgroundColor: tints[tone] }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={tw`flex-1 gap-2`}>
        <View>
          {title ? (
            <AppText variant="detail" weight="semibold">
              {title}
            </AppText>
          ) : null}
          <AppText variant="detail">{message}</AppText>
        </View>
        {children}
        {action && <Button {...action} variant="outline" size="small" style={tw`self-start`} />}
      </View>
    </View>
  );
}
