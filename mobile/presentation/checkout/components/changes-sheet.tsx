import type { Quote } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChangedTotal } from '@/presentation/cart/hooks/useChangedTotal';
import type { PricedCart } from '@/presentation/cart/hooks/usePricedCart';
import { keepOnly } from '@/presentation/cart/lib/cart-actions';
import { ChangeList } from '@/presentation/receipt/components/change-list';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Sheet } from '@/presentation/theme/components/sheet';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useHadTimeToRead } from '../hooks/useHadTimeToRead';

interface ChangesSheetProps extends SheetControls {
  priced: PricedCart;
  /** Given only after a Confirm was refused. Otherwise accepting only returns to Checkout. */
  onConfirm?: (quote: Quote) => void;
}

/** New terms are accepted by this sheet's button alone. Closing it in any other way agrees to nothing. */
export function ChangesSheet({
  priced,
  onConfirm,
  open,
  onClose,
}: ChangesSheetProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const format = useFormat();
  const live = { ...priced, ...useChangedTotal(open ? priced.current : undefined), onConfirm };

  // Once accepted the changes are gone, and the sheet would be empty as it slides out.
  const [leaving, setLeaving] = useState(live);
  const terms = open ? live : leaving;
  const { current, changes, totalWas, orderable, rest } = terms;
  const ordersAtOnce = terms.onConfirm !== undefined && current?.blockers.length === 0;
  const isPriced = !rest || orderable !== undefined;
  const hadTime = useHadTimeToRead(
    open && isPriced ? `${current?.quoteHash} ${orderable?.quoteHash}` : undefined,
  );

  function close(): void {
    if (!open) return;
    setLeaving(live);
    onClose();
  }

  function accept(): void {
    close();
    priced.acknowledge();
    if (rest && orderable) keepOnly(rest, orderable);
    else if (ordersAtOnce) onConfirm?.(current);
  }

  const action = rest ? 'keepRest' : ordersAtOnce ? 'confirm' : orderable ? 'accept' : 'understood';
  return (
    <Sheet
      open={open}
      onClose={close}
      title={t('changed.title')}
      footer={
        <View style={tw`flex-1 gap-3`}>
          <Button
            label={t(`changed.${action}`)}
            detail={orderable && format.roubles(orderable.total)}
            size="large"
            disabled={!hadTime}
            onPress={accept}
          />
          {/* This one lies where Confirm does, so that no run of taps on that spot agrees. */}
          <Button label={t('changed.notNow')} variant="secondary" size="large" onPress={close} />
        </View>
      }
    >
      <AppText variant="detail" tone="muted">
        {t('changed.message')}
      </AppText>
      <ChangeList
        changes={changes}
        total={orderable && { was: totalWas, now: orderable.total, ofRest: !!rest }}
      />
    </Sheet>
  );
}
