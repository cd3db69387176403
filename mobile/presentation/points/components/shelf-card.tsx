import type { ShelfDish } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { dishTitle } from '@/core/receipt/line-words';
import { useTextRoom } from '@/presentation/cart/hooks/useTextRoom';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Meter } from '@/presentation/theme/components/meter';
import { Tag } from '@/presentation/theme/components/tag';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

export function ShelfCard({ dish, balance }: { dish: ShelfDish; balance: number }): ReactElement {
  const { t } = useTranslation('points', { keyPrefix: 'shelf' });
  const format = useFormat();
  const room = useTextRoom();
  const { venue, pointsPrice } = dish;
  const shortfall = t('missing', { count: pointsPrice - balance });
  return (
    <Card onPress={() => router.push(routes.dish(venue.id, dish.id, { forPoints: true }))}>
      <View style={tw`flex-row gap-3`}>
        {dish.photoUrl && room === 'wide' && <ServerPicture path={dish.photoUrl} size={72} />}
        <View style={tw`flex-1 gap-1`}>
          <AppText weight="medium">{dishTitle(dish.name, dish.portion)}</AppText>
          <AppText variant="detail" numberOfLines={2}>
            {venue.name}
          </AppText>
          <AppText variant="small">
            {venue.minOrder > 0
              ? t('withOrder', { amount: format.roubles(venue.minOrder) })
              : t('noMinimum')}
          </AppText>
          {dish.optionGroupIds.length > 0 && <AppText variant="small">{t('freeOptions')}</AppText>}
          <View style={tw`flex-row flex-wrap items-center gap-2`}>
            <Tag label={format.points(pointsPrice)} tone="accent" icon="sparkles" />
            <AppText variant="small">
              {t('menuPrice', { price: format.roubles(dish.price) })}
            </AppText>
          </View>
        </View>
      </View>
      {pointsPrice > balance && (
        <View style={tw`gap-1.5`}>
          <Meter label={shortfall} value={balance} max={pointsPrice} tone="accent" />
          <AppText variant="small">{shortfall}</AppText>
        </View>
      )}
    </Card>
  );
}
