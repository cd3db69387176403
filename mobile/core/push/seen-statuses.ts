import { comesAfter, type OrderProgress, type OrderStatus } from '@yuzhny-stol/contract';
import { deviceMemory, memoryKey } from '@/core/device/device-memory';

type SeenStatuses = Record<string, OrderStatus | undefined>;

const KEY = memoryKey('personal', 'seen-statuses');

/**
 * The orders that have moved since the last look, which may have been before a restart.
 * The first look on a device finds none: what happened before sign-in is not news.
 */
export function takeMoves(progress: readonly OrderProgress[]): OrderProgress[] {
  const stored = deviceMemory.read(KEY);
  const seen: SeenStatuses = JSON.parse(stored ?? '{}');
  const lastSeen = (id: string): OrderStatus => seen[id] ?? 'submitted';
  const moved = progress.filter(({ id, status }) => comesAfter(status, lastSeen(id)));

  if (stored === null || moved.length > 0) {
    const kept = progress.map(({ id }) => [id, lastSeen(id)]);
    const reached = moved.map(({ id, status }) => [id, status]);
    deviceMemory.write(KEY, JSON.stringify(Object.fromEntries([...kept, ...reached])));
  }
  return stored === null ? [] : moved;
}
