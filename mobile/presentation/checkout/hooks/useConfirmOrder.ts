import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { quoteSchema, type Cart, type Quote } from '@yuzhny-stol/contract';
import { hasErrorCode } from '@/core/api/api-error';
import { changeDue } from '@/core/checkout/cash-sums';
import { withoutBlanks } from '@/core/checkout/delivery-details';
import { queryKeys } from '@/core/query/query-keys';
import { haptics } from '@/helpers/haptics';
import { toCart } from '@/presentation/cart/hooks/useQuote';
import { useCart } from '@/presentation/cart/store/useCart';
import { showError, showFieldProblems } from '@/presentation/shared/lib/errors';
import { mayHavePlacedOrder, submitOrder, submitting } from '../lib/submit-order';
import { useCheckoutDraft } from '../store/useCheckoutDraft';
import type { DeliveryForm } from './useDeliveryForm';

/** Each gets a notice or the changed-terms sheet, which a toast would only cover. */
const toldOnScreen = [
  'too_many_waiting_orders',
  'account_blocked',
  'dish_unavailable',
  'option_unavailable',
  'paid_option_with_points',
  'choice_needed',
] as const;

interface OrderConfirmation {
  /** Give it the quote that is on screen: the order is placed at those figures or not at all. */
  confirmOrder: (shown: Quote) => void;
  sending: boolean;
  /** Why the last Confirm failed. */
  refusal: Error | null;
  dropRefusal: () => void;
}

/** `onTrouble` is called whenever the fields, or the notices above them, need a look. */
export function useConfirmOrder(
  form: DeliveryForm['form'],
  onTrouble: () => void,
): OrderConfirmation {
  const client = useQueryClient();

  async function handleFailure(error: Error, cart: Cart): Promise<void> {
    haptics.refusal();
    if (hasErrorCode(error, 'quote_changed')) {
      await client.cancelQueries({ queryKey: queryKeys.quotes.all });
      client.setQueryData(queryKeys.quotes.of(cart), quoteSchema.parse(error.details));
      return;
    }
    onTrouble();
    if (mayHavePlacedOrder(error) || showFieldProblems(form, error)) return;
    if (!hasErrorCode(error, ...toldOnScreen)) showError(error);
    // A new quote brings the blocker, with the button that mends it.
    for (const queryKey of [queryKeys.quotes.all, queryKeys.me, queryKeys.venues.all]) {
      void client.invalidateQueries({ queryKey });
    }
  }

  const { mutate, error, reset } = useMutation({
    ...submitting,
    mutationFn: submitOrder,
    onError: (failure, { address, payMethod, changeFrom, quoteHash, ...cart }) =>
      handleFailure(failure, cart),
  });

  function confirmOrder({ quoteHash, total }: Quote): void {
    void form.handleSubmit(({ address, payMethod }) => {
      // Read now, not at the last render, which a second tap can outrun.
      const cart = toCart(useCart.getState());
      if (!cart || client.isMutating(submitting) > 0) return;
      const cash = payMethod === 'cash' ? useCheckoutDraft.getState().changeFrom : null;
      const changeFrom = changeDue(cash, total);
      mutate({ ...cart, address: withoutBlanks(address), payMethod, changeFrom, quoteHash });
    }, onTrouble)();
  }

  return {
    confirmOrder,
    sending: useIsMutating(submitting) > 0,
    refusal: error,
    dropRefusal: reset,
  };
}
