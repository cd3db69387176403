import type { ComponentProps, ReactElement } from 'react';
import { isLineBlocker } from '@/core/receipt/line-blockers';
import { Button } from '@/presentation/theme/components/button';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import type { PricedCart } from '../hooks/usePricedCart';

type TotalButtonProps = ComponentProps<typeof Button> & { priced: PricedCart };

/** A screen's main button, with the total on it unless a line that it counts cannot be ordered. */
export function TotalButton({ priced, ...button }: TotalButtonProps): ReactElement {
  const { roubles } = useFormat();
  const { current, shown } = priced;
  return (
    <Button
      size="large"
      detail={shown && !shown.blockers.some(isLineBlocker) ? roubles(shown.total) : undefined}
      detailPending={!current}
      {...button}
    />
  );
}
