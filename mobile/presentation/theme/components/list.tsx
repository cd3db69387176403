import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { metrics } from '@/constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { tw } from '../lib/tailwind';
import { Divider } from './divider';
import { ListCell } from './list-cell';
import { MoreToCome, type Paging } from './more-to-come';

function Gap(): ReactElement {
  return <View style={tw`h-3`} />;
}

const separators = { gap: Gap, line: Divider, none: undefined };

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  separator?: keyof typeof separators;
  onRefresh?: () => Promise<unknown>;
  /** The next page is fetched as the end comes near. */
  paging?: Paging;
  ref?: Ref<FlashListRef<Item>>;
}

/** The body of a `<Screen scroll={false}>`. It brings its own gutters. */
export function List<Item>({
  separator = 'gap',
  onRefresh,
  paging,
  ListFooterComponent,
  ...list
}: ListProps<Item>): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  const bottomInset = useBottomInset();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={separators[separator]}
      ListHeaderComponentStyle={tw`gap-3 pb-3`}
      ListFooterComponentStyle={tw`gap-3 pt-3`}
      ListFooterComponent={
        paging?.hasNextPage ? <MoreToCome paging={paging} /> : ListFooterComponent
      }
      contentContainerStyle={{
        paddingHorizontal: metrics.gutter,
        paddingBottom: metrics.gutter + bottomInset,
      }}
      // FlashList would otherwise follow a row when the list is sorted, and hide new rows above it.
      maintainVisibleContentPosition={{ disabled: true }}
      // As on a phone. The web's default is twice that, and every sort redraws all of those rows.
      drawDistance={250}
      // Unbounded, it keeps every row that one fling drew ahead, and redraws them with each change.
      maxItemsInRecyclePool={12}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (paging?.hasNextPage && !paging.isFetchingNextPage) paging.fetchNextPage();
      }}
      {...pull}
      {...list}
    />
  );
}
