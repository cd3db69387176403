import type { VenuePage } from '@yuzhny-stol/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wholeMenu } from '@/core/venue/menu-rows';
import type { DishStart } from '@/presentation/cart/hooks/useDishChoice';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useMenuScroll } from '../hooks/useMenuScroll';
import { CategoryChips } from './category-chips';
import { MenuList } from './menu-list';
import { SellerDetails } from './seller-details';

interface VenueMenuProps {
  venue: VenuePage;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
  onOpenDish: (start: DishStart) => void;
}

export function VenueMenu({ venue, header, ...list }: VenueMenuProps): ReactElement {
  const { t } = useTranslation('venue');
  const { rows, stops } = wholeMenu(venue.categories, t('forPoints'));
  const [barHeight, setBarHeight] = useState(0);
  const { pinned, currentId, jumpTo, listProps } = useMenuScroll(stops, barHeight);
  const chips = <CategoryChips stops={stops} currentId={currentId} onJump={jumpTo} />;

  // Not FlashList's sticky header, which draws a second copy that a screen reader also finds.
  return (
    <View style={tw`flex-1`}>
      <MenuList
        {...listProps}
        venue={venue}
        data={rows}
        {...list}
        ListFooterComponent={venue.seller && <SellerDetails seller={venue.seller} />}
        ListHeaderComponentStyle={tw`gap-2`}
        ListHeaderComponent={
          <>
            <View style={tw`gap-3`}>{header}</View>
            <View
              onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
              style={pinned ? { height: barHeight } : tw`pb-1`}
            >
              {!pinned && chips}
            </View>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="restaurant-outline"
            title={t('emptyMenu')}
            message={t('emptyMenuHint')}
          />
        }
      />
      {pinned && (
        <View
          style={[
            tw`absolute inset-x-0 top-0 border-b border-divider bg-canvas px-4`,
            { height: barHeight },
          ]}
        >
          {chips}
        </View>
      )}
    </View>
  );
}
