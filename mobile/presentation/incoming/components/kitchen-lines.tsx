import type { Order } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Tag } from '@/presentation/theme/components/tag';
import { tw } from '@/presentation/theme/lib/tailwind';

/** What to cook, large enough to read at arm's length. */
export function KitchenLines({ lines }: Pick<Order, 'lines'>): ReactElement {
  const { t } = useTranslation('incoming', { keyPrefix: 'lines' });
  return (
    <View role="list" aria-label={t('title')} style={tw`gap-1`}>
      {lines.map(({ id, qty, nameSnapshot, isGift, paidWithPoints }) => (
        <View key={id} accessible role="listitem" style={tw`flex-row gap-2`}>
          <AppText weight="semibold" style={tw`min-w-7`}>
            {qty} ×
          </AppText>
          <View style={tw`flex-1 flex-row flex-wrap gap-x-2`}>
            <AppText style={tw`shrink`}>{nameSnapshot}</AppText>
            {isGift && <Tag tone="success" icon="gift-outline" label={t('gift')} />}
            {paidWithPoints && <Tag tone="accent" label={t('forPoints')} />}
          </View>
        </View>
      ))}
    </View>
  );
}
