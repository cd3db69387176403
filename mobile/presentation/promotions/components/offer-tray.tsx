import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { SideBySideTray } from '@/presentation/shared/components/side-by-side-tray';
import { useTickedOffers } from '../hooks/useTickedOffers';
import { untickOffers } from '../lib/offer-actions';

export function OfferTray(): ReactElement {
  const { t } = useTranslation('promotions');
  const ticked = useTickedOffers().data ?? [];
  return (
    <SideBySideTray
      oneMore={t('compare.oneMore')}
      ticked={ticked.map(({ id, title, venue }) => ({ id, name: title, logoUrl: venue.logoUrl }))}
      onOpen={() => router.navigate(routes.promotionsCompare)}
      onClear={() => untickOffers(...ticked.map(({ id }) => id))}
    />
  );
}
