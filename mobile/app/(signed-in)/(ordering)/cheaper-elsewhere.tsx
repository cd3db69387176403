import { limits, type Venue } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { judgeCart } from '@/core/compare/cart-verdict';
import { isAsAsked } from '@/core/compare/dinner';
import { useCart } from '@/presentation/cart/store/useCart';
import { DinnerList } from '@/presentation/compare/components/dinner-list';
import { useCartElsewhere } from '@/presentation/compare/hooks/useCartElsewhere';
import { openInTable } from '@/presentation/compare/lib/dinner-actions';
import { moveCartTo } from '@/presentation/compare/lib/order-dinner';
import { refuseOneMoreTick } from '@/presentation/compare/lib/tick-actions';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { QueryState } from '@/presentation/shared/components/query-state';
import { SideBySideTray } from '@/presentation/shared/components/side-by-side-tray';
import { Button } from '@/presentation/theme/components/button';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { Screen } from '@/presentation/theme/layout/screen';

const backToCart = (): void => router.dismissTo(routes.cart);

export default function CheaperElsewhereRoute(): ReactElement {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const cart = useCart();
  const online = useOnline();
  const { courses, query, swap } = useCartElsewhere(cart);
  const [ticked, setTicked] = useState<Venue[]>([]);

  if (!cart.venue || courses.length === 0) {
    return (
      <Screen title={t('elsewhere.title')} back>
        <EmptyState
          icon="basket-outline"
          title={t('elsewhere.empty')}
          message={t('elsewhere.emptyHint')}
          action={{ label: t('elsewhere.toCart'), onPress: backToCart }}
        />
      </Screen>
    );
  }

  function tick(venue: Venue, checked: boolean): void {
    if (!checked) setTicked(ticked.filter(({ id }) => id !== venue.id));
    else if (ticked.length < limits.comparedVenues) setTicked([...ticked, venue]);
    else refuseOneMoreTick();
  }

  // Totals that cannot be renewed are not shown: they might no longer be what checkout charges.
  const answer = online && !query.error ? query.data : undefined;
  const updating = query.isPlaceholderData;
  const verdict = judgeCart(answer?.items ?? [], cart.venue.id);
  const winner = verdict.outcome === 'nobody' ? undefined : verdict.winner;
  const orderLabel = t(verdict.outcome === 'cheaper' ? 'elsewhere.order' : 'order.when.now');
  const mainButton =
    winner && !isAsAsked(winner, courses) ? (
      <Button
        label={orderLabel}
        aria-label={`${orderLabel} ${format.roubles(winner.quote.total)}, ${winner.venue.name}`}
        detail={format.roubles(winner.quote.total)}
        size="large"
        disabled={updating}
        onPress={() => moveCartTo(winner, courses)}
      />
    ) : (
      <Button label={t('elsewhere.toCart')} size="large" onPress={backToCart} />
    );

  return (
    <Screen
      title={t('elsewhere.title')}
      back
      scroll={false}
      footer={answer && ticked.length === 0 && mainButton}
      floating={
        <SideBySideTray
          ticked={ticked}
          oneMore={t('tray.oneMore')}
          onOpen={() => openInTable(ticked, courses)}
          onClear={() => setTicked([])}
        />
      }
    >
      <QueryState
        query={{ ...query, data: answer }}
        padded
        skeleton={
          <>
            <Skeleton height={104} />
            <Skeleton height={280} count={2} />
          </>
        }
      >
        {(dinners) => (
          <DinnerList
            cart={cart}
            answer={dinners}
            verdict={verdict}
            updating={updating}
            ticked={ticked}
            onTick={tick}
            onSwap={swap}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
