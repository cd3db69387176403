import type { FlashListRef } from '@shopify/flash-list';
import type { VenuePage } from '@yuzhny-stol/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchMenu, type MenuRow } from '@/core/venue/menu-rows';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { tw } from '@/presentation/theme/lib/tailwind';
import { MenuList } from './menu-list';
import { VenueNotice } from './venue-notice';

interface MenuSearchProps {
  venue: VenuePage;
  search: string;
  onClear: () => void;
}

export function MenuSearch({ venue, search, onClear }: MenuSearchProps): ReactElement {
  const { t } = useTranslation('venue');
  const list = useRef<FlashListRef<MenuRow>>(null);
  useEffect(() => list.current?.scrollToTop(), [search]);
  return (
    <MenuList
      ref={list}
      venue={venue}
      data={searchMenu(venue.categories, search)}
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
