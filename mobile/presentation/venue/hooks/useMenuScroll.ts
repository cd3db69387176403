import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MenuRow, MenuStop } from '@/core/venue/menu-rows';

interface MenuScroll {
  list: RefObject<FlashListRef<MenuRow> | null>;
  /** True once the chips' own place has scrolled away. */
  pinned: boolean;
  currentId: string | undefined;
  jumpTo: (id: string) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

const MOST_AIMS = 5;
/** A heading this close under the chips already counts as reached. */
const REACH = 24;

/** Ties the category chips, `barHeight` tall, to the list in both directions. */
export function useMenuScroll(stops: readonly MenuStop[], barHeight: number): MenuScroll {
  const list = useRef<FlashListRef<MenuRow>>(null);
  const [pinned, setPinned] = useState(false);
  const [currentId, setCurrentId] = useState<string>();
  const jump = useRef<MenuStop>(undefined);

  function offsetOf({ index }: MenuStop): number {
    const rows = list.current;
    return rows ? rows.getFirstItemOffset() + (rows.getLayout(index)?.y ?? 0) - barHeight : 0;
  }

  // FlashList guesses the height of rows that it has not drawn, so a long jump lands near its mark.
  // Landing measures the rows there, and the next aim is true.
  async function aimAt(stop: MenuStop): Promise<void> {
    jump.current = stop;
    for (let aims = 0; aims < MOST_AIMS && jump.current === stop; aims += 1) {
      const aimed = offsetOf(stop);
      await list.current?.scrollToIndex({ index: stop.index, viewOffset: -barHeight });
      if (Math.abs(offsetOf(stop) - aimed) < 1) break;
    }
    if (jump.current === stop) jump.current = undefined;
  }

  return {
    list,
    pinned,
    currentId: currentId ?? stops[0]?.id,
    jumpTo(id) {
      const stop = stops.find((candidate) => candidate.id === id);
      setCurrentId(id);
      if (stop) void aimAt(stop);
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const { y } = contentOffset;
      const [first] = stops;
      setPinned(first !== undefined && y >= offsetOf(first) - 1);
      if (jump.current) return;
      // The last sections may be too short ever to reach the top.
      const atEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - 1;
      setCurrentId(stops.findLast((stop) => atEnd || offsetOf(stop) <= y + REACH)?.id);
    },
  };
}
