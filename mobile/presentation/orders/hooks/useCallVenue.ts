import { useMutation } from '@tanstack/react-query';
import { MINUTE, type Venue } from '@yuzhny-stol/contract';
import { i18n } from '@/core/i18n/i18n';
import { logPhoneOrder } from '@/core/orders/services/orders.service';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { showToast } from '@/presentation/theme/components/toast';
import { dial } from '../lib/dial';

const logging = { mutationKey: ['log-call'] } as const;

/** Dialling again, because the line was busy or the tap was doubled, is still the one call. */
function isJustLogged(venueId: string): boolean {
  return queryClient
    .getMutationCache()
    .findAll(logging)
    .some(
      ({ state }) =>
        state.variables === venueId && !state.error && Date.now() - state.submittedAt < MINUTE,
    );
}

/** Ordering by phone: always opens the dialer, and notes the call in the history when it can. */
export function useCallVenue(): (venue: Pick<Venue, 'id' | 'phone'>) => void {
  const log = useMutation({
    ...logging,
    mutationFn: logPhoneOrder,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.orders.all }),
    onError: (error) =>
      showToast(i18n.t('orders:call.notLogged'), { tone: 'warning', detail: errorMessage(error) }),
  });
  return ({ id, phone }) => {
    if (!isJustLogged(id)) log.mutate(id);
    dial(phone);
  };
}
