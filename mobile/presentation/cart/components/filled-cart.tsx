import type { FlashListRef } from '@shopify/flash-list';
import { lineKey, type Blocker } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { quantityOf, type CartItem } from '@/core/cart/cart-items';
import { isLineBlocker, losesLine } from '@/core/receipt/line-blockers';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Button } from '@/presentation/theme/components/button';
import { List } from '@/presentation/theme/components/list';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { Screen } from '@/presentation/theme/layout/screen';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { useCartSheets } from '../hooks/useCartSheets';
import { usePricedCart } from '../hooks/usePricedCart';
import { useTrailingCart } from '../hooks/useTrailingCart';
import { askToClearCart } from '../lib/cart-actions';
import type { CartVenue } from '../store/useCart';
import { useCartUndo, type RemovedLine } from '../store/useCartUndo';
import { BlockerNotice } from './blocker-notice';
import { CartChanges } from './cart-changes';
import { CartLinks } from './cart-links';
import { CartOffers } from './cart-offers';
import { CartReceipt } from './cart-receipt';
import { CartFactsContext, CartRow } from './cart-row';
import { CartStatus } from './cart-status';
import { MovedCartRow } from './moved-cart-row';
import { OtherCityNotice } from './other-city-notice';
import { RemovedLineRow } from './removed-line-row';
import { TotalButton } from './total-button';

/** A line's blocker is on its card; the minimum has its bar, and the button that adds dishes. */
function needsNotice(blocker: Blocker): boolean {
  return !isLineBlocker(blocker) && blocker.code !== 'below_min_order';
}

/** No further dish would make an order of these. */
const deadEnds: Blocker['code'][] = ['venue_unavailable', 'own_venue'];

type Row = CartItem | RemovedLine;

function withRemoved(items: CartItem[], removed: RemovedLine | null): Row[] {
  if (!removed || quantityOf(items, removed.item) > 0) return items;
  return [...items.slice(0, removed.place), removed, ...items.slice(removed.place)];
}

interface FilledCartProps {
  venue: CartVenue;
  /** Shown above all else. */
  notice: ReactNode;
}

export function FilledCart({ venue, notice }: FilledCartProps): ReactElement {
  const { t } = useTranslation('cart');
  const online = useOnline();
  const cart = useTrailingCart();
  const { removed, moved } = useCartUndo();
  const { editors, sheets } = useCartSheets(venue.id);
  const list = useRef<FlashListRef<Row>>(null);
  const priced = usePricedCart(cart);
  const { shown, current } = priced;
  const blockers = shown?.blockers ?? [];
  const menu = useVenuePage(venue.id).data?.categories;
  const dishes = new Map(menu?.flatMap((section) => section.dishes).map((dish) => [dish.id, dish]));

  // The link that moves a dinner lies below the lines, so Cart was left scrolled down.
  useEffect(() => {
    if (moved) list.current?.scrollToTop();
  }, [moved]);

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
          <TotalButton
            label={t('toCheckout')}
            priced={priced}
            onPress={() => router.navigate(routes.checkout)}
          />
        </>
      }
    >
      <CartFactsContext value={{ shown, current, dishes, editors }}>
        <List
          ref={list}
          data={withRemoved(cart.items, removed)}
          keyExtractor={(row) => ('place' in row ? 'removed' : lineKey(row))}
          getItemType={(row) => ('place' in row ? 'removed' : 'line')}
          onRefresh={priced.reprice}
          ListHeaderComponent={
            <>
              {notice}
              <MovedCartRow />
              <OtherCityNotice />
              <CartChanges
                priced={priced}
                onAppear={() => list.current?.scrollToTop({ animated: true })}
              />
            </>
          }
          renderItem={({ item: row }) =>
            'place' in row ? <RemovedLineRow removed={row} /> : <CartRow item={row} />
          }
          // Below the lines, so that a notice that comes or goes moves no button under the thumb.
          ListFooterComponent={
            <>
              {!blockers.some(({ code }) => deadEnds.includes(code)) && (
                <Button
                  label={t('addMore')}
                  icon="add"
                  variant="secondary"
                  onPress={() => router.dismissTo(routes.venue(venue.id))}
                />
              )}
              {blockers.filter(needsNotice).map((blocker) => (
                <BlockerNotice
                  key={blocker.code}
                  blocker={blocker}
                  among={blockers}
                  editors={editors}
                />
              ))}
              <CartLinks onPickSlot={editors.pickSlot} />
              {shown && !blockers.some(losesLine) && <CartOffers quote={shown} />}
              <CartReceipt priced={priced} />
            </>
          }
        />
      </CartFactsContext>
      {sheets}
    </Screen>
  );
}
