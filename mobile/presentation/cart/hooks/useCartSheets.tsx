import { useState, type ReactElement } from 'react';
import type { CartItem } from '@/core/cart/cart-items';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { DishSheet } from '../components/dish-sheet';
import { SlotSheet } from '../components/slot-sheet';

export interface CartEditors {
  pickSlot: () => void;
  editLine: (item: CartItem) => void;
}

/** The sheets in which Cart and Checkout change the time or a line. Draw `sheets` once. */
export function useCartSheets(venueId: string): { editors: CartEditors; sheets: ReactElement } {
  const venue = useVenuePage(venueId).data;
  const [pickingSlot, setPickingSlot] = useState(false);
  const { subject: edited, opening, controls, show } = useSheetFor<CartItem>();
  return {
    editors: { pickSlot: () => setPickingSlot(true), editLine: show },
    sheets: (
      <>
        <SlotSheet venueId={venueId} open={pickingSlot} onClose={() => setPickingSlot(false)} />
        {venue && edited && (
          <DishSheet
            key={opening}
            venue={venue}
            start={{ dishId: edited.dishId, edited }}
            {...controls}
          />
        )}
      </>
    ),
  };
}
