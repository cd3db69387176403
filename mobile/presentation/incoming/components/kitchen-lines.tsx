import type { Order } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lineTitle, listOptions } from '@/core/receipt/line-words';
import { AppText } from '@/presentation/theme/components/app-text';
import { Tag } from '@/presentation/theme/components/tag';
import { tw } from '@/presentation/theme/lib/tailwind';

/** What to cook, large enough to read at arm's length. */
export function KitchenLines({ lines }: Pick<Order, 'lines'>): ReactElement {
  const { t } = useTranslation('incoming', { keyPrefix: 'lines' });
  return (
    <View role="list" aria-label={t('title')} style={tw`gap-2`}>
      {lines.map((line) => (
        <View key={line.id} accessible role="listitem" style={tw`flex-row gap-2`}>
          <AppText weight="semibold" style={tw`min-w-7`}>
            {line.qty} ×
          </AppText>
          <View style={tw`flex-1`}>
            <View style={tw`flex-row flex-wrap gap-x-2`}>
              <AppText style={tw`shrink`}>{lineTitle(line)}</AppText>
              {line.isGift && <Tag tone="success" icon="gift-outline" label={t('gift')} />}
              {line.paidWithPoints && <Tag tone="accent" label={t('forPoints')} />}
            </View>
            {line.options.length > 0 && (
              <AppText weight="medium" tone="accent">
                {listOptions(line)}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
