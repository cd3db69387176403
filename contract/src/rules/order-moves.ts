export const orderStatuses = [
  'submitted',
  'accepted',
  'cooking',
  'on_way',
  'delivered',
  'rejected',
  'cancelled',
  'logged',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export type Mover = 'operator' | 'customer' | 'deadline';

export interface OrderMove {
  from: OrderStatus;
  to: OrderStatus;
  by: Mover;
}

export const orderMoves: readonly OrderMove[] = [
  { from: 'submitted', to: 'accepted', by: 'operator' },
  { from: 'submitted', to: 'rejected', by: 'operator' },
  { from: 'submitted', to: 'rejected', by: 'deadline' },
  { from: 'submitted', to: 'cancelled', by: 'customer' },
  { from: 'accepted', to: 'cooking', by: 'operator' },
  { from: 'cooking', to: 'on_way', by: 'operator' },
  { from: 'on_way', to: 'delivered', by: 'operator' },
];

/** The `rejectReason` of an order that ran out of time. The app translates it. */
export const NO_RESPONSE_REASON = 'venue did not respond';

export const liveStatuses: readonly OrderStatus[] = [
  ...new Set(orderMoves.map(({ from }) => from)),
];

/** How an online order can end. */
export const endedStatuses = ['delivered', 'rejected', 'cancelled'] as const;

export function isLiveStatus(status: OrderStatus): boolean {
  return liveStatuses.includes(status);
}

export function movesOpenTo(mover: Mover, from: OrderStatus): OrderStatus[] {
  return orderMoves.filter((move) => move.by === mover && move.from === from).map(({ to }) => to);
}

/** True when `status` can only be reached after `earlier`. Tells a late reply from a new one. */
export function comesAfter(status: OrderStatus, earlier: OrderStatus): boolean {
  return orderMoves.some(
    ({ from, to }) => from === earlier && (to === status || comesAfter(status, to)),
  );
}
