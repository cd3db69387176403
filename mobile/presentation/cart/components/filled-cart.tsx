import type { FlashListRef } from '@shopify/flash-list';
import type { Blocker } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { useDeferredValue, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { lineId, type CartItem } from '@/core/cart/cart-items';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { CartOffers } from './cart-offers';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Button } from '@/presentation/theme/components/button';
import { List } from '@/presentation/theme/components/list';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { Screen } from '@/presentation/theme/layout/screen';
import { usePricedCart } from '../hooks/usePricedCart';
import { useTrailingCart } from '../hooks/useTrailingCart';
import { askToClearCart } from '../lib/cart-actions';
import type { CartVenue } from '../store/useCart';
import { BlockerNotice } from './blocker-notice';
import { CartChanges } from './cart-changes';
import { CartReceipt } from './cart-receipt';
import { CartFactsContext, CartRow } from './cart-row';
import { CartStatus } from './cart-status';
import { SlotSheet } from './slot-sheet';
import { TotalButton } from './total-button';

/** A dish's blocker is on its card; the minimum has its bar, and the button that adds dishes. */
const shownElsewhere: Blocker['code'][] = ['dish_unavailable', 'below_min_order'];
/** No further dish would make an order of these. */
const deadEnds: Blocker['code'][] = ['venue_unavailable', 'own_venue'];

interface FilledCartProps {
  venue: CartVenue;
  /** Shown above all else. */
  notice: ReactNode;
}

export function FilledCart({ venue, notice }: FilledCartProps): ReactElement {
  const { t } = useTranslation('cart');
  const online = useOnline();
  const cart = useTrailingCart();
  const [pickingSlot, setPickingSlot] = useState(false);
  const list = useRef<FlashListRef<CartItem>>(null);
  const priced = usePricedCart(cart);
  // When a quote comes, the list is redrawn in slices that a further tap can cut in between.
  const listed = useDeferredValue(priced);
  const { shown, current } = listed;
  const menu = useVenuePage(venue.id).data?.categories;
  const dishes = new Map(menu?.flatMap((section) => section.dishes).map((dish) => [dish.id, dish]));

  const explain = (blocker: Blocker): ReactElement => (
    <BlockerNotice key={blocker.code} blocker={blocker} onPickSlot={() => setPickingSlot(true)} />
  );

  function goToCheckout(): void {
    priced.acknowledge();
    router.navigate(routes.checkout);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={venue.name}
      back
      scroll={false}
      action={
        <RoundButton
          icon="trash-outline"
          label={t('clear')}
          disabled={!online}
          onPress={() => void askToClearCart()}
        />
      }
      footer={
        <>
          <CartStatus priced={priced} />
          <TotalButton label={t('toCheckout')} priced={priced} onPress={goToCheckout} />
        </>
      }
    >
      <CartFactsContext value={{ shown, current, dishes, explain }}>
        <List
          ref={list}
          data={cart.items}
          keyExtractor={lineId}
          onRefresh={priced.reprice}
          ListHeaderComponent={
            <>
              {notice}
              <CartChanges
                priced={priced}
                onAppear={() => list.current?.scrollToTop({ animated: true })}
              />
            </>
          }
          renderItem={({ item }) => <CartRow item={item} />}
          // Below the lines, so that a notice that comes or goes moves no button under the thumb.
          ListFooterComponent={
            <>
              {!shown?.blockers.some(({ code }) => deadEnds.includes(code)) && (
                <Button
                  label={t('addMore')}
                  icon="add"
                  variant="secondary"
                  onPress={() => router.dismissTo(routes.venue(venue.id))}
                />
              )}
              {shown?.blockers.filter(({ code }) => !shownElsewhere.includes(code)).map(explain)}
              {shown && <CartOffers quote={shown} />}
              <CartReceipt priced={listed} />
            </>
          }
        />
      </CartFactsContext>
      <SlotSheet venueId={venue.id} open={pickingSlot} onClose={() => setPickingSlot(false)} />
    </Screen>
  );
}
