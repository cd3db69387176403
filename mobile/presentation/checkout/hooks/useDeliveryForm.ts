import { useQuery } from '@tanstack/react-query';
import type { Address } from '@yuzhny-stol/contract';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  deliveryDetailsSchema,
  toTypedAddress,
  type DeliveryDetails,
} from '@/core/checkout/delivery-details';
import { fetchRecentAddresses } from '@/core/checkout/services/checkout.service';
import { formResolver } from '@/core/i18n/form-resolver';
import { queryKeys } from '@/core/query/query-keys';
import { useCheckoutDraft } from '../store/useCheckoutDraft';

export interface DeliveryForm {
  form: UseFormReturn<DeliveryDetails, unknown, DeliveryDetails>;
  earlierAddresses: Address[];
  pickAddress: (address: Address | null) => void;
}

function draftedAddress(cityId: string): Address | undefined {
  const { address } = useCheckoutDraft.getState();
  return address?.cityId === cityId ? address : undefined;
}

/** Starts from what was typed before, or else from the latest address in this city. */
export function useDeliveryForm(cityId: string): DeliveryForm {
  const { data: earlierAddresses = [] } = useQuery({
    queryKey: queryKeys.orders.addresses(cityId),
    queryFn: ({ signal }) => fetchRecentAddresses(cityId, signal),
  });
  const form = useForm({
    resolver: formResolver(deliveryDetailsSchema),
    defaultValues: {
      address: toTypedAddress(draftedAddress(cityId)),
      payMethod: useCheckoutDraft.getState().payMethod,
    } as DeliveryDetails,
  });
  const { subscribe, setValue, clearErrors } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { address, payMethod }, name, type }) => {
          // An address that was only prefilled is not the customer's, and yields to a later one.
          if (type !== 'change') return;
          if (name === 'payMethod') useCheckoutDraft.setState({ payMethod });
          else useCheckoutDraft.setState({ address: { ...address, cityId } });
        },
      }),
    [subscribe, cityId],
  );

  const [latest] = earlierAddresses;
  useEffect(() => {
    const start = draftedAddress(cityId) ?? latest;
    if (start) setValue('address', toTypedAddress(start));
  }, [latest, cityId, setValue]);

  function pickAddress(address: Address | null): void {
    useCheckoutDraft.setState({ address: { ...toTypedAddress(address), cityId } });
    setValue('address', toTypedAddress(address));
    clearErrors('address');
    if (!address) form.setFocus('address.street');
  }

  return { form, earlierAddresses, pickAddress };
}
