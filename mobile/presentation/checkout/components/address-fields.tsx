import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isSamePlace } from '@/core/checkout/delivery-details';
import { wordAddress } from '@/core/orders/address-line';
import { Chip } from '@/presentation/theme/components/chip';
import { ChipRow } from '@/presentation/theme/components/chip-row';
import { FormField } from '@/presentation/theme/components/form-field';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { DeliveryForm } from '../hooks/useDeliveryForm';

function EarlierAddresses({ form, earlierAddresses, pickAddress }: DeliveryForm): ReactElement {
  const { t } = useTranslation('checkout');
  const { t: common } = useTranslation();
  const typed = useWatch({ control: form.control, name: 'address' });
  return (
    <ChipRow label={t('address.earlier')}>
      <Chip icon="add" label={t('address.new')} onPress={() => pickAddress(null)} />
      {earlierAddresses.map((address, index) => (
        <Chip
          key={index}
          label={wordAddress(common, address)}
          selected={isSamePlace(address, typed)}
          onPress={() => pickAddress(address)}
        />
      ))}
    </ChipRow>
  );
}

export function AddressFields(delivery: DeliveryForm): ReactElement {
  const { t } = useTranslation('checkout');
  const { control, setFocus } = delivery.form;
  const leadsOn = { control, enterKeyHint: 'next', submitBehavior: 'submit' } as const;
  return (
    <>
      {delivery.earlierAddresses.length > 0 && <EarlierAddresses {...delivery} />}
      <FormField
        {...leadsOn}
        name="address.street"
        label={t('address.street')}
        icon="location-outline"
        autoComplete="address-line1"
        onSubmitEditing={() => setFocus('address.house')}
      />
      <View style={tw`flex-row gap-3`}>
        <FormField
          {...leadsOn}
          name="address.house"
          label={t('address.house')}
          style={tw`flex-1`}
          onSubmitEditing={() => setFocus('address.flat')}
        />
        <FormField
          {...leadsOn}
          name="address.flat"
          label={t('address.flat')}
          placeholder={t('address.ifAny')}
          style={tw`flex-1`}
          onSubmitEditing={() => setFocus('address.comment')}
        />
      </View>
      <FormField
        control={control}
        name="address.comment"
        label={t('address.comment')}
        placeholder={t('address.commentPlaceholder')}
        multiline
      />
    </>
  );
}
