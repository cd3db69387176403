import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeList } from '@/presentation/receipt/components/change-list';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Card } from '@/presentation/theme/components/card';
import type { PricedCart } from '../hooks/usePricedCart';

/** What the venue has changed since the customer last saw this cart. */
export function CartChanges({ priced }: { priced: PricedCart }): ReactElement | null {
  const { t } = useTranslation('cart');
  const { current, changes, totalWas, acknowledge } = priced;
  if (!current || changes.length === 0) return null;
  return (
    <Card variant="selected" role="status" aria-live="polite">
      <AppText weight="semibold">{t('changed')}</AppText>
      <ChangeList changes={changes} total={{ was: totalWas, now: current.total }} />
      <Button label={t('understood')} variant="secondary" size="small" onPress={acknowledge} />
    </Card>
  );
}
