import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartPill } from '@/presentation/cart/components/cart-pill';
import { PointsShelf } from '@/presentation/points/components/points-shelf';
import { Screen } from '@/presentation/theme/layout/screen';

export default function PointsRoute(): ReactElement {
  const { t } = useTranslation('points');
  return (
    <Screen title={t('shelf.title')} back scroll={false} floating={<CartPill />}>
      <PointsShelf />
    </Screen>
  );
}
