import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/presentation/theme/components/notice';
import { useOtherCity } from '../hooks/useOtherCity';
import { askToClearCart } from '../lib/cart-actions';

export function OtherCityNotice(): ReactElement | null {
  const { t } = useTranslation('cart');
  const city = useOtherCity();
  if (!city) return null;
  return (
    <Notice
      tone="warning"
      icon="location-outline"
      title={t('otherCity.title', { city })}
      message={t('otherCity.message')}
      action={{ label: t('clear'), onPress: () => void askToClearCart() }}
    />
  );
}
