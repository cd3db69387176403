import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Screen } from '@/presentation/theme/layout/screen';
import { meQuery } from '../hooks/useMe';
import { useSession } from '../hooks/useSession';

/**
 * Waits for a signed-in user of whom the device has no copy. It stands outside every navigator:
 * while one waits for another inside it, the router replaces the address with its first screen's.
 */
export function UserGate({ children }: { children: ReactNode }): ReactNode {
  const signedIn = useSession().userId !== null;
  const query = useQuery({ ...meQuery, enabled: signedIn });
  if (!signedIn || query.data) return children;
  return (
    <Screen>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
