import { HOUR, SECOND } from '@yuzhny-stol/contract';
import { serverNow } from '@/core/api/server-clock';

/** A `refetchInterval` that asks again at the answer's `refreshAt`, when a promotion starts or ends. */
export function untilRefreshAt(query: {
  state: { data?: { refreshAt: string | null } };
}): number | false {
  const refreshAt = query.state.data?.refreshAt;
  if (!refreshAt) return false;
  const left = Date.parse(refreshAt) - serverNow();
  // Timers overflow after 24 days. An answer that is still outdated is asked for at a calm pace.
  return left > 0 ? Math.min(left + SECOND / 2, HOUR) : 2 * SECOND;
}
