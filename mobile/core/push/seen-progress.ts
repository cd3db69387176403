import {
  comesAfter,
  isLiveStatus,
  type OrderProgress,
  type OrderStatus,
} from '@yuzhny-stol/contract';
import { deviceMemory, memoryKey } from '@/core/device/device-memory';
import type { PushMessage } from './push-channel';

type SeenStatuses = Record<string, OrderStatus | undefined>;

const STATUSES = memoryKey('personal', 'seen-statuses');
const LAST_DELAY = memoryKey('personal', 'seen-delay');

function takeMoves(orders: readonly OrderProgress[]): OrderProgress[] {
  const stored = deviceMemory.read(STATUSES);
  const seen: SeenStatuses = JSON.parse(stored ?? '{}');
  const lastSeen = (id: string): OrderStatus => seen[id] ?? 'submitted';
  const moved = orders.filter(({ id, status }) => comesAfter(status, lastSeen(id)));

  if (stored === null || moved.length > 0) {
    const kept = orders.map(({ id }) => [id, lastSeen(id)]);
    const reached = moved.map(({ id, status }) => [id, status]);
    deviceMemory.write(STATUSES, JSON.stringify(Object.fromEntries([...kept, ...reached])));
  }
  return moved;
}

function takeDelays(orders: readonly OrderProgress[]): OrderProgress[] {
  const lastSeen = deviceMemory.read(LAST_DELAY) ?? '';
  const delayed = orders.filter(({ dueMovedAt }) => dueMovedAt && dueMovedAt > lastSeen);
  const latest = delayed
    .map(({ dueMovedAt }) => dueMovedAt)
    .sort()
    .at(-1);
  if (latest) deviceMemory.write(LAST_DELAY, latest);
  return delayed.filter(({ status }) => isLiveStatus(status));
}

/**
 * What has happened to the orders since the last look, which may have been before a restart.
 * The first look on a device finds nothing: what happened before sign-in is not news.
 */
export function takeNews(orders: readonly OrderProgress[]): PushMessage[] {
  const isFirstLook = deviceMemory.read(STATUSES) === null;
  const [moved, delayed] = [takeMoves(orders), takeDelays(orders)];
  if (isFirstLook) return [];
  return [...new Set([...moved, ...delayed])].map((order) => ({
    ...order,
    moved: moved.includes(order),
    delayed: delayed.includes(order),
  }));
}
