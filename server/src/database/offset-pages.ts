import type { Page } from '@yuzhny-stol/contract';

// For lists in an order that no number of theirs follows. Their cursor counts the rows before.

export function offsetOf(cursor: string | undefined): number {
  return Number(cursor ?? 0);
}

/** Expects up to `size + 1` rows: the extra one only shows that there is more. */
export function pageAt<Item>(offset: number, size: number, rows: Item[]): Page<Item> {
  return {
    items: rows.slice(0, size),
    nextCursor: rows.length > size ? String(offset + size) : null,
  };
}
