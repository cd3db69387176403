import type { ComponentProps, ReactElement } from 'react';
import { isLineBlocker } from '@/core/receipt/line-blockers';
import { Button } from '@/presentation/theme/components/button';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { PricedCart } from '../hooks/usePricedCart';
import { useTextRoom } from '../hooks/useTextRoom';

type TotalButtonProps = ComponentProps<typeof Button> & { priced: PricedCart };

/** A screen's main button, with the total on it unless a line that it counts cannot be ordered. */
export function TotalButton({ priced, ...button }: TotalButtonProps): ReactElement {
  const { roubles } = useFormat();
  const room = useTextRoom();
  const { current, shown } = priced;
  return (
    <Button
      size="large"
      detail={shown && !shown.blockers.some(isLineBlocker) ? roubles(shown.total) : undefined}
      detailPending={!current}
      style={room !== 'wide' && tw`px-4`}
      {...button}
    />
  );
}
