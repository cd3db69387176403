import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** A ref for a `List` that returns to its top whenever its sort or filter changes. */
export function useTopOnChange<Row>(arrangement: unknown): RefObject<FlashListRef<Row> | null> {
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => list.current?.scrollToTop(), [arrangement]);
  return list;
}
