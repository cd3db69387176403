import type { Quote } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setGiftDeclined } from '../lib/cart-actions';
import { useCart } from '../store/useCart';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Toggle } from '@/presentation/theme/components/toggle';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

/** Shows where a gift displaces an offer that would lower the total, and once it is declined. */
export function GiftChoice({ quote }: { quote: Quote }): ReactElement | null {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const online = useOnline();
  const declined = useCart((cart) => cart.declineGift);
  const giftCostsMore = quote.totalWithoutGift < quote.total;
  const refused = quote.offers.filter(({ standing }) => standing === 'gift_declined');
  if (!giftCostsMore && refused.length === 0) return null;

  const undo = refused.some(({ missing }) => missing === 0) ? 'cart.giftBack' : 'cart.giftLater';
  const trade = {
    without: format.roubles(quote.totalWithoutGift),
    total: format.roubles(quote.total),
  };
  return (
    <Toggle
      label={t('cart.declineGift')}
      hint={giftCostsMore ? t('cart.giftTrade', trade) : t(undo)}
      checked={declined}
      disabled={!online}
      onChange={setGiftDeclined}
    />
  );
}
