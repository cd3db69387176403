import type { InfiniteData } from '@tanstack/react-query';
import { comesAfter, type Order, type Page } from '@yuzhny-stol/contract';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';

/** Replies can overtake one another, but an order only goes forward: to a status, then a review. */
function laterOf(known: Order | undefined, arrived: Order): Order {
  const isLate =
    known && (comesAfter(known.status, arrived.status) || (known.reviewId && !arrived.reviewId));
  return isLate ? known : arrived;
}

/** The orders of two lists that were read at different times, newest first, each at its later state. */
export function joinHistories(a: readonly Order[], b: readonly Order[]): Order[] {
  const joined = new Map(a.map((order) => [order.id, order]));
  for (const order of b) joined.set(order.id, laterOf(joined.get(order.id), order));
  return [...joined.values()].sort((first, second) => second.number - first.number);
}

function openedOrder(id: string): Order | undefined {
  return queryClient.getQueryData<Order>(queryKeys.orders.one(id));
}

/** The furthest that the history has shown of an order. It lets the order open offline. */
export function listedOrder(id: string): Order | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Order>>>({ queryKey: queryKeys.orders.history() })
    .flatMap(([, history]) => history?.pages.flatMap(({ items }) => items) ?? [])
    .filter((order) => order.id === id)
    .reduce<Order | undefined>(laterOf, undefined);
}

/** The order that arrived, unless its screen has already shown a later state. */
export function unlessLate(arrived: Order): Order {
  return laterOf(openedOrder(arrived.id), arrived);
}

/** Passes news of an order on to its screen, if that was ever opened. Returns the later state. */
export function shareOrder(arrived: Order): Order {
  const order = unlessLate(arrived);
  queryClient.setQueryData<Order>(queryKeys.orders.one(order.id), (opened) => opened && order);
  return order;
}

/** A move changes the order, the history and perhaps the points. */
export function renewAfterMove(): void {
  for (const queryKey of [queryKeys.orders.all, queryKeys.me, queryKeys.ledger]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
