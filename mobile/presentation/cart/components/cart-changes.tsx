import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeList } from '@/presentation/receipt/components/change-list';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Card } from '@/presentation/theme/components/card';
import type { PricedCart } from '../hooks/usePricedCart';

interface CartChangesProps {
  priced: PricedCart;
  /** Going on to Checkout takes the changes as read, so the screen must bring them into sight. */
  onAppear: () => void;
}

function gist({ current, changes }: PricedCart): string {
  return `${current?.quoteHash} ${JSON.stringify(changes)}`;
}

/** What the venue has changed since the customer last saw this cart. */
export function CartChanges({ priced, onAppear }: CartChangesProps): ReactElement | null {
  const { t } = useTranslation('cart');
  // Kept while an edit is being priced, or the lines below would jump under the thumb.
  const [held, setHeld] = useState(priced);
  if (priced.current && gist(priced) !== gist(held)) setHeld(priced);
  const { current: quote, changes, totalWas } = held;

  const visible = changes.length > 0;
  const appear = useEffectEvent(onAppear);
  useEffect(() => {
    if (visible) appear();
  }, [visible]);

  if (!quote || !visible) return null;
  return (
    <Card variant="selected" role="status" aria-live="polite">
      <AppText weight="semibold">{t('changed')}</AppText>
      <ChangeList changes={changes} total={{ was: totalWas, now: quote.total }} />
      <Button
        label={t('understood')}
        variant="secondary"
        size="small"
        disabled={!priced.current}
        onPress={priced.acknowledge}
      />
    </Card>
  );
}
