import type { Quote } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PricedCart } from '@/presentation/cart/hooks/usePricedCart';
import { ChangeList } from '@/presentation/receipt/components/change-list';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Sheet } from '@/presentation/theme/components/sheet';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useArmed } from '../hooks/useArmed';

interface ChangesSheetProps {
  priced: PricedCart;
  /**
   * Given only after a Confirm was refused. A sheet that comes up by itself may land under a
   * thumb, so its button only returns to Checkout.
   */
  onConfirm?: (quote: Quote) => void;
  onDismiss: () => void;
}

/** Stands between the customer and Confirm for as long as a change is untold. */
export function ChangesSheet({ priced, onConfirm, onDismiss }: ChangesSheetProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const format = useFormat();
  const open = priced.changes.length > 0;

  // Once acknowledged the changes are gone, and the sheet would be empty as it slides out.
  const [leaving, setLeaving] = useState(priced);
  const { current: quote, changes, totalWas } = open ? priced : leaving;
  const canConfirm = onConfirm !== undefined && quote?.blockers.length === 0;
  const armed = useArmed(open ? quote?.quoteHash : undefined);

  function close(): void {
    if (!open) return;
    setLeaving(priced);
    priced.acknowledge();
    onDismiss();
  }

  function accept(): void {
    close();
    if (canConfirm) onConfirm(quote);
  }

  return (
    <Sheet
      open={open}
      onClose={close}
      title={t('changed.title')}
      footer={
        <Button
          label={t(canConfirm ? 'changed.confirm' : 'common:continue')}
          detail={quote && format.roubles(quote.total)}
          size="large"
          style={tw`flex-1`}
          disabled={!armed}
          onPress={accept}
        />
      }
    >
      <AppText variant="detail" tone="muted">
        {t('changed.message')}
      </AppText>
      {quote && <ChangeList changes={changes} total={{ was: totalWas, now: quote.total }} />}
    </Sheet>
  );
}
