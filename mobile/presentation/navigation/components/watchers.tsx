import type { ReactNode } from 'react';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useOrderArrival } from '@/presentation/checkout/hooks/useOrderArrival';
import { useTicksFollowCity } from '@/presentation/compare/hooks/useTicksFollowCity';
import { useIsOperator } from '@/presentation/incoming/hooks/useIncoming';
import { useOrderPushes } from '@/presentation/push/hooks/useOrderPushes';
import { staffOnly } from '@/presentation/work/components/staff-only';
import { OfflineCopies } from './offline-copies';

const IncomingWatcher = staffOnly('IncomingWatcher', null);

/** Work that goes on whichever screen is open, for a signed-in user. Call each watching hook here. */
export function Watchers(): ReactNode {
  useTicksFollowCity();
  useOrderPushes();
  useOrderArrival();
  const isOperator = useIsOperator();
  const hasCity = useMe().cityId !== null;
  return (
    <>
      {isOperator && <IncomingWatcher />}
      {hasCity && <OfflineCopies />}
    </>
  );
}
