import type { FlashListRef } from '@shopify/flash-list';
import { startTransition, useEffect, useRef, useState, type RefObject } from 'react';

interface ArrangedList<Row> {
  ref: RefObject<FlashListRef<Row> | null>;
  data: readonly Row[];
  onCommitLayoutEffect: () => void;
}

/**
 * Props for a `List` that the user sorts or filters. When `arrangement` changes, the list returns
 * to its top and draws one screenful. The rows below, as many again, follow once that is painted.
 */
export function useArrangedList<Row>(
  rows: readonly Row[],
  arrangement: unknown,
): ArrangedList<Row> {
  const ref = useRef<FlashListRef<Row>>(null);
  const [screenful, setScreenful] = useState<number>();
  const [drawnInFull, setDrawnInFull] = useState(arrangement);
  const isFull = arrangement === drawnInFull;

  useEffect(() => {
    ref.current?.scrollToTop();
    startTransition(() => setDrawnInFull(arrangement));
  }, [arrangement]);

  function countScreenful(): void {
    const visible = ref.current?.computeVisibleIndices();
    if (isFull && visible?.startIndex === 0 && visible.endIndex < rows.length - 1) {
      setScreenful(visible.endIndex + 1);
    }
  }

  return {
    ref,
    data: isFull ? rows : rows.slice(0, screenful),
    onCommitLayoutEffect: countScreenful,
  };
}
