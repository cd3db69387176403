import type { FlashListRef } from '@shopify/flash-list';
import { createMenuSearch, type VenuePage } from '@yuzhny-stol/contract';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { foundRows, type MenuRow } from '@/core/venue/menu-rows';
import type { DishStart } from '@/presentation/cart/hooks/useDishChoice';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { tw } from '@/presentation/theme/lib/tailwind';
import { MenuList } from './menu-list';
import { VenueNotice } from './venue-notice';

interface MenuSearchProps {
  venue: VenuePage;
  search: string;
  onClear: () => void;
  onOpenDish: (start: DishStart) => void;
}

export function MenuSearch({ venue, search, onClear, onOpenDish }: MenuSearchProps): ReactElement {
  const { t } = useTranslation('venue');
  const find = useMemo(() => createMenuSearch(venue.categories), [venue.categories]);
  const list = useRef<FlashListRef<MenuRow>>(null);
  useEffect(() => list.current?.scrollToTop(), [search]);
  return (
    <MenuList
      ref={list}
      venue={venue}
      data={foundRows(venue.categories, find(search))}
      onOpenDish={onOpenDish}
      ListHeaderComponent={<VenueNotice venue={venue} />}
      ListHeaderComponentStyle={tw`pb-0`}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t('nothingFound')}
          message={t('nothingFoundHint')}
          action={{ label: t('wholeMenu'), onPress: onClear }}
        />
      }
    />
  );
}
