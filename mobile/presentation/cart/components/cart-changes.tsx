import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeList } from '@/presentation/receipt/components/change-list';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Card } from '@/presentation/theme/components/card';
import { useChangedTotal } from '../hooks/useChangedTotal';
import { gistOfChanges, type PricedCart } from '../hooks/usePricedCart';

interface CartChangesProps {
  priced: PricedCart;
  /** The total has moved by itself, so the screen must bring the reason into sight. */
  onAppear: () => void;
}

/** What the venue has changed since the customer last saw this cart. */
export function CartChanges({ priced, onAppear }: CartChangesProps): ReactElement | null {
  const { t } = useTranslation('cart');
  // Kept while an edit is being priced, or the lines below would jump under the thumb.
  const [held, setHeld] = useState(priced);
  if (priced.current && gistOfChanges(priced) !== gistOfChanges(held)) setHeld(priced);
  const { current: quote, changes, totalWas } = held;

  const visible = changes.length > 0;
  const { orderable, rest } = useChangedTotal(visible ? quote : undefined);
  const appear = useEffectEvent(onAppear);
  useEffect(() => {
    if (visible) appear();
  }, [visible]);

  if (!quote || !visible) return null;
  return (
    <Card variant="selected" role="status" aria-live="polite">
      <AppText weight="semibold">{t('changed')}</AppText>
      <ChangeList
        changes={changes}
        total={orderable && { was: totalWas, now: orderable.total, ofRest: !!rest }}
      />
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
