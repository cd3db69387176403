import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useTextRoom } from '@/presentation/cart/hooks/useTextRoom';
import { useCities } from '@/presentation/cities/hooks/useCities';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

export function CatalogueHeader(): ReactElement {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const { cityId, pointsBalance } = useMe();
  const wide = useTextRoom() === 'wide';
  const cities = useCities().data;
  // A retired city is no longer listed.
  const city = cities ? (cities.find(({ id }) => id === cityId)?.name ?? t('pickCity')) : '…';
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 pt-4`}>
      <Tap
        aria-label={t('changeCity', { city })}
        onPress={() => router.push(routes.city)}
        style={tw`shrink rounded-lg`}
      >
        <AppText variant="small">{t('deliveryIn')}</AppText>
        <View style={tw`flex-row items-center gap-1`}>
          <AppText
            variant={wide ? 'heading' : 'subheading'}
            aria-level={1}
            numberOfLines={2}
            style={tw`shrink`}
          >
            {city}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </View>
      </Tap>
      <Tap
        aria-label={t('pointsShelf', { points: format.points(pointsBalance) })}
        onPress={() => router.push(routes.points)}
        style={tw`min-h-11 flex-row items-center gap-1.5 rounded-full bg-tint-accent px-3.5`}
      >
        <Icon name="sparkles" size={16} tone="accent" />
        <AppText weight="semibold" tone="accent">
          {format.number(pointsBalance)}
        </AppText>
      </Tap>
    </View>
  );
}
