import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MenuRow, MenuStop } from '@/core/venue/menu-rows';

interface MenuScroll {
  /** True once the chips' own place has scrolled away. */
  pinned: boolean;
  currentId: string | undefined;
  jumpTo: (id: string) => void;
  listProps: {
    ref: RefObject<FlashListRef<MenuRow> | null>;
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    onCommitLayoutEffect: () => void;
  };
}

/** A heading this close under the chips already counts as reached. */
const REACH = 24;

/**
 * Ties the category chips, `barHeight` tall, to the list in both directions.
 *
 * FlashList guesses the height of rows that it has not drawn, so its own `scrollToIndex` misses on
 * a long jump. Here a jump aims again whenever rows are measured, until the user scrolls away.
 */
export function useMenuScroll(stops: readonly MenuStop[], barHeight: number): MenuScroll {
  const list = useRef<FlashListRef<MenuRow>>(null);
  const jump = useRef<{ id: string; aims: Set<number> }>(null);
  const [pinned, setPinned] = useState(false);
  const [currentId, setCurrentId] = useState<string>();

  function offsetOf({ index }: MenuStop): number {
    const rows = list.current;
    return rows ? rows.getFirstItemOffset() + (rows.getLayout(index)?.y ?? 0) - barHeight : 0;
  }

  function aim(): void {
    const stop = stops.find(({ id }) => id === jump.current?.id);
    if (!stop) return;
    const offset = offsetOf(stop);
    jump.current?.aims.add(offset);
    list.current?.scrollToOffset({ offset, animated: false });
  }

  function jumpTo(id: string): void {
    // The scroll events of an earlier jump may still be on their way.
    jump.current = { id, aims: jump.current?.aims ?? new Set() };
    setCurrentId(id);
    aim();
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { y } = nativeEvent.contentOffset;
    const [first] = stops;
    setPinned(first !== undefined && y >= offsetOf(first) - 1);

    // The last sections may be too short ever to reach the top.
    const end = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const aims = [...(jump.current?.aims ?? [])];
    if (aims.some((offset) => Math.abs(Math.min(offset, end) - y) <= 1)) return;

    jump.current = null;
    const atEnd = y > 0 && y >= end - 1;
    setCurrentId(stops.findLast((stop) => atEnd || offsetOf(stop) <= y + REACH)?.id);
  }

  return {
    pinned,
    currentId: currentId ?? stops[0]?.id,
    jumpTo,
    listProps: { ref: list, onScroll, onCommitLayoutEffect: aim },
  };
}
