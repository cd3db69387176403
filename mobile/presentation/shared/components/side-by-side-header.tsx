import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import type { IconName } from '@/presentation/theme/components/icon';
import type { Action } from '@/presentation/theme/components/notice';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { Tap } from '@/presentation/theme/components/tap';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useStackedColumns } from '../hooks/useStackedColumns';
import { VenueLogo } from './venue-logo';

export interface SideBySideColumn {
  id: string;
  name: string;
  /** A second, grey line. */
  caption?: string;
  logoUrl: string | null;
  onPress: () => void;
  /** A button beside the logo, to remove or change the column. */
  action?: Action & { icon: IconName };
}

/** The heads of a `SideBySide` table, for the screen's `toolbar`. */
export function SideBySideHeader({
  columns,
}: {
  columns: readonly SideBySideColumn[];
}): ReactElement {
  // Stacked cells carry their column's name in full, so here it may be cut short.
  const stacked = useStackedColumns(columns.length);
  return (
    <View style={tw`-mb-2 flex-row gap-1 border-b border-line`}>
      {columns.map(({ id, name, caption, logoUrl, onPress, action }, index) => (
        <View key={id} style={tw`flex-1`}>
          {index > 0 && <View style={tw`absolute -left-0.5 bottom-2 top-1 w-px bg-line`} />}
          <Tap role="link" onPress={onPress} style={tw`grow gap-1 rounded-2xl px-1.5 pb-2 pt-0.5`}>
            <VenueLogo path={logoUrl} size={40} />
            <AppText
              variant="small"
              tone="default"
              weight="semibold"
              numberOfLines={stacked ? 1 : 3}
            >
              {name}
            </AppText>
            {caption ? (
              <AppText variant="small" numberOfLines={stacked ? 1 : 2}>
                {caption}
              </AppText>
            ) : null}
          </Tap>
          {action && <RoundButton {...action} variant="text" style={tw`absolute right-0 top-0`} />}
        </View>
      ))}
    </View>
  );
}
