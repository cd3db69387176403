import type { QueryKey } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { queryClient } from '@/core/query/query-client';

/** Not the router's own hook, which throws in a sheet: on a phone those are drawn outside it. */
export const ScreenInFrontContext = createContext(true);

/** False while the screen is covered or its tab hidden. On its return, a stale answer is renewed. */
export function useScreenInFront(queryKey: QueryKey): boolean {
  const inFront = use(ScreenInFrontContext);
  const renew = useEffectEvent(() =>
    queryClient.refetchQueries(
      { queryKey, exact: true, type: 'active', stale: true },
      { cancelRefetch: false },
    ),
  );
  useEffect(() => {
    if (inFront) void renew();
  }, [inFront]);
  return inFront;
}
