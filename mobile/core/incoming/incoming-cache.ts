import { focusManager, onlineManager, queryOptions } from '@tanstack/react-query';
import { isLiveStatus, type IncomingOrder } from '@yuzhny-stol/contract';
import { hasErrorCode } from '@/core/api/api-error';
import { recheckConnection } from '@/core/api/connection';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { fetchIncoming, type Incoming } from './services/incoming.service';

export const incomingQuery = queryOptions({
  queryKey: queryKeys.incomingOrders,
  queryFn: ({ signal }) =>
    fetchIncoming(queryClient.getQueryData<Incoming>(queryKeys.incomingOrders), signal),
  staleTime: 0,
  // A retry would wait for a hidden tab to be shown, and hold up every poll after it.
  retry: false,
  networkMode: 'always',
});

export async function pollIncoming(): Promise<void> {
  // The connection's own check runs on a timer, which a hidden tab slows down.
  if (!onlineManager.isOnline() && !focusManager.isFocused()) recheckConnection();
  await queryClient.fetchQuery(incomingQuery).catch((error: unknown) => {
    // The user has been unlinked from their last venue.
    if (hasErrorCode(error, 'forbidden'))
      void queryClient.invalidateQueries({ queryKey: queryKeys.me });
  });
}

/** A poll that set out before the move is dropped, or it would bring the old status back. */
export async function showMoved(moved: IncomingOrder): Promise<void> {
  await queryClient.cancelQueries(incomingQuery);
  queryClient.setQueryData(
    incomingQuery.queryKey,
    (incoming) =>
      incoming && {
        ...incoming,
        items: incoming.items
          .map((order) => (order.id === moved.id ? moved : order))
          .filter(({ status }) => isLiveStatus(status)),
      },
  );
}
