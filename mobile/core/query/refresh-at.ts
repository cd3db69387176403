import { SECOND } from '@yuzhny-stol/contract';
import { serverNow } from '@/core/api/server-clock';

export const POLL_EVERY = 20 * SECOND;

/** The wait for the next poll: shorter if the answer's `refreshAt`, such as an offer's end, is near. */
export function untilRefreshAt({ state }: { state: { data?: unknown } }): number {
  const refreshAt = (state.data as { refreshAt?: string | null } | undefined)?.refreshAt;
  if (!refreshAt) return POLL_EVERY;
  const left = Date.parse(refreshAt) - serverNow();
  // An answer that is still outdated is asked for at a calm pace.
  return left > 0 ? Math.min(left + SECOND / 2, POLL_EVERY) : 2 * SECOND;
}
