import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tints } from '@/constants/theme';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon, type IconName } from '@/presentation/theme/components/icon';
import { tw } from '@/presentation/theme/lib/tailwind';

interface WarningStripProps {
  message: string;
  icon: IconName;
  tone?: 'warning' | 'danger';
  /** Its button. */
  children?: ReactNode;
}

/** A notice low enough to stay pinned under a list of orders. */
export function WarningStrip({
  message,
  icon,
  tone = 'warning',
  children,
}: WarningStripProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        tw`min-h-11 flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1 rounded-2xl py-1.5 pl-3 pr-1.5`,
        { backgroundColor: tints[tone] },
      ]}
    >
      <View style={tw`shrink grow basis-44 flex-row items-center gap-2`}>
        <Icon name={icon} tone={tone} />
        <AppText variant="small" tone="default" weight="medium" style={tw`flex-1`}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
