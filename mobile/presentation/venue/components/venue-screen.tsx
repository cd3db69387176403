import type { VenuePage } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartPill } from '@/presentation/cart/components/cart-pill';
import { DishSheet } from '@/presentation/cart/components/dish-sheet';
import type { DishStart } from '@/presentation/cart/hooks/useDishChoice';
import { VenueReviews } from '@/presentation/reviews/components/venue-reviews';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { SegmentedTabs } from '@/presentation/theme/components/segmented-tabs';
import { useTrailing } from '@/presentation/theme/hooks/useTrailing';
import { Screen } from '@/presentation/theme/layout/screen';
import { MenuSearch } from './menu-search';
import { VenueBar } from './venue-bar';
import { VenueIntro } from './venue-intro';
import { VenueMenu } from './venue-menu';

interface VenueScreenProps {
  venue: VenuePage;
  chosenPromotionId?: string;
  opensOnReviews?: boolean;
  opensOnDish?: DishStart;
  onRefresh: () => Promise<unknown>;
}

export function VenueScreen({
  venue,
  chosenPromotionId,
  opensOnReviews,
  opensOnDish,
  onRefresh,
}: VenueScreenProps): ReactElement {
  const { t } = useTranslation('venue');
  const [tab, setTab] = useState<'menu' | 'reviews'>(opensOnReviews ? 'reviews' : 'menu');
  const { subject: start, opening, controls, show } = useSheetFor(opensOnDish);
  const [search, setSearch] = useState('');
  // Typing never waits for the results to be drawn.
  const sought = useTrailing(search.trim());

  const header = (
    <>
      <VenueIntro venue={venue} chosenPromotionId={chosenPromotionId} />
      <SegmentedTabs
        label={t('tabs.label')}
        options={[
          { value: 'menu', label: t('tabs.menu') },
          { value: 'reviews', label: t('tabs.reviews'), count: venue.reviewCount || undefined },
        ]}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  function searchFor(text: string): void {
    setSearch(text);
    setTab('menu');
  }

  return (
    <Screen
      scroll={false}
      toolbar={<VenueBar venue={venue} search={search} onSearch={searchFor} />}
      floating={<CartPill />}
    >
      {sought ? (
        <MenuSearch venue={venue} search={sought} onClear={() => setSearch('')} onOpenDish={show} />
      ) : tab === 'menu' ? (
        <VenueMenu venue={venue} header={header} onRefresh={onRefresh} onOpenDish={show} />
      ) : (
        <VenueReviews venue={venue} header={header} />
      )}
      {start && <DishSheet key={opening} venue={venue} start={start} {...controls} />}
    </Screen>
  );
}
