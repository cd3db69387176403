import type { FlashListRef } from '@shopify/flash-list';
import type { Dinner, Venue } from '@yuzhny-stol/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CartVerdict } from '@/core/compare/cart-verdict';
import { isAsAsked, type Course, type Swap } from '@/core/compare/dinner';
import type { CartState } from '@/presentation/cart/store/useCart';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { AppText } from '@/presentation/theme/components/app-text';
import { List } from '@/presentation/theme/components/list';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { ServedDinners } from '../hooks/useDinners';
import { useVerdictNotes } from '../hooks/useVerdictNotes';
import { moveCartTo } from '../lib/order-dinner';
import { CartVerdictBanner } from './cart-verdict-banner';
import { DinnerCard } from './dinner-card';
import { SwapSheet, type SwapTarget } from './swap-sheet';

interface DinnerListProps {
  cart: CartState;
  answer: ServedDinners;
  verdict: CartVerdict;
  updating: boolean;
  ticked: readonly Venue[];
  onTick: (venue: Venue, ticked: boolean) => void;
  onSwap: (course: Course, venueId: string, swap: Swap) => void;
  onRefresh: () => Promise<unknown>;
}

/** The verdict, then a card for each venue, the best first, under a heading that says what it lacks. */
export function DinnerList({
  cart,
  answer,
  verdict,
  updating,
  ticked,
  onTick,
  onSwap,
  onRefresh,
}: DinnerListProps): ReactElement {
  const { t } = useTranslation('compare');
  const { items, courses } = answer;
  const notes = useVerdictNotes(cart, answer, verdict);
  const sheet = useSheetFor<SwapTarget>();
  const target = sheet.subject;
  const home = items.find(({ venue }) => venue.id === cart.venue?.id);
  const winner = verdict.outcome === 'nobody' ? undefined : verdict.winner;

  // A swap can move its card up or down the list, and the customer should not have to find it again.
  const list = useRef<FlashListRef<Dinner>>(null);
  const swapped = useRef<{ venueId: string; from: number }>(undefined);
  useEffect(() => {
    if (updating || !swapped.current) return;
    const { venueId, from } = swapped.current;
    swapped.current = undefined;
    const index = items.findIndex(({ venue }) => venue.id === venueId);
    if (index === 0) list.current?.scrollToTop({ animated: true });
    else if (index > 0 && index !== from) void list.current?.scrollToIndex({ index });
  }, [items, updating]);

  function swapIn({ course, venue: { id } }: SwapTarget, swap: Swap): void {
    swapped.current = { venueId: id, from: items.findIndex(({ venue }) => venue.id === id) };
    onSwap(course, id, swap);
  }

  function renderDinner(dinner: Dinner, index: number): ReactElement {
    const { venue, readiness, quote } = dinner;
    const opensSection = readiness !== 'now' && readiness !== items[index - 1]?.readiness;
    const comparable = home && [home, dinner].every(({ matches }) => !matches.includes(null));
    return (
      <View style={tw.style('gap-3', updating && 'opacity-60')}>
        {opensSection && (
          <AppText variant="subheading" aria-level={2} style={tw`px-1 pt-2`}>
            {t(`elsewhere.section.${readiness}`)}
          </AppText>
        )}
        <DinnerCard
          dinner={dinner}
          courses={courses}
          cheapest={dinner === winner}
          isCart={dinner === home && isAsAsked(dinner, courses)}
          difference={comparable && readiness !== 'blocked' ? quote.total - home.quote.total : null}
          ticked={ticked.some(({ id }) => id === venue.id)}
          updating={updating}
          onTick={(checked) => onTick(venue, checked)}
          onChoose={sheet.show}
          onSwap={swapIn}
          onOrder={() => moveCartTo(dinner, courses)}
        />
      </View>
    );
  }

  return (
    <>
      <List
        ref={list}
        data={items}
        keyExtractor={({ venue }) => venue.id}
        renderItem={({ item, index }) => renderDinner(item, index)}
        onRefresh={onRefresh}
        ListHeaderComponent={<CartVerdictBanner verdict={verdict} notes={notes} />}
        ListFooterComponent={
          <AppText variant="small" centred>
            {t('elsewhere.looked', { count: answer.venueCount })}
          </AppText>
        }
      />
      {target && (
        <SwapSheet
          key={sheet.opening}
          {...sheet.controls}
          target={target}
          onSwap={(swap) => swapIn(target, swap)}
        />
      )}
    </>
  );
}
