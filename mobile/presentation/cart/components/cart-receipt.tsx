import type { Quote } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { losesLine } from '@/core/receipt/line-blockers';
import { ReceiptView } from '@/presentation/receipt/components/receipt-view';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useChangedTotal } from '../hooks/useChangedTotal';
import type { PricedCart } from '../hooks/usePricedCart';

function ReceiptOfRest({ quote }: { quote: Quote }): ReactElement | null {
  const { orderable, rest } = useChangedTotal(quote);
  return rest && orderable ? <ReceiptView receipt={orderable} ofRest /> : null;
}

/** Of what can be ordered. When no figures can be had, `CartStatus` says why. */
export function CartReceipt({ priced }: { priced: PricedCart }): ReactElement | null {
  const online = useOnline();
  const { shown, current, error } = priced;
  if (!shown) return online && !error ? <Skeleton height={280} /> : null;
  if (shown.blockers.some(losesLine)) return <ReceiptOfRest quote={shown} />;
  return <ReceiptView receipt={shown} updating={!current} />;
}
