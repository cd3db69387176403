import { SECOND } from '@yuzhny-stol/contract';
import { useEffect } from 'react';
import { pollIncoming } from '@/core/incoming/incoming-cache';
import { shouldRing } from '@/core/incoming/triage';
import { startHeartbeat } from '@/helpers/adapters/heartbeat';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { useChime } from '../hooks/useChime';
import { useIncoming } from '../hooks/useIncoming';
import { useIncomingNews } from '../hooks/useIncomingNews';
import { useScreenAwake } from '../hooks/useScreenAwake';

/** With the reply, and the second that a hidden tab may add, an order shows within five. */
const POLL_EVERY = 2.5 * SECOND;

/** Keeps an operator within earshot of new orders, whichever screen is open. */
export function IncomingWatcher(): null {
  const incoming = useIncoming().data;
  const { id } = useMe();
  const now = useNow(10 * SECOND);

  useEffect(() => startHeartbeat(POLL_EVERY, () => void pollIncoming()), []);
  useChime(incoming?.items.some((order) => order.userId !== id && shouldRing(order, now)) ?? false);
  useIncomingNews(incoming);
  useScreenAwake();
  return null;
}
