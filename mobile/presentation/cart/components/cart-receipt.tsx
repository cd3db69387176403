import type { ReactElement } from 'react';
import { ReceiptView } from '@/presentation/receipt/components/receipt-view';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import type { PricedCart } from '../hooks/usePricedCart';

/** When no figures can be had, `CartStatus` says why. */
export function CartReceipt({ priced }: { priced: PricedCart }): ReactElement | null {
  const online = useOnline();
  if (priced.shown) return <ReceiptView receipt={priced.shown} updating={!priced.current} />;
  return online && !priced.error ? <Skeleton height={280} /> : null;
}
