import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { DeliveryForm } from '../hooks/useDeliveryForm';

/** Above Confirm, since the comment's own field may be out of sight and was not typed in today. */
export function ReusedComment({
  form,
  earlierAddresses,
  pickAddress,
}: DeliveryForm): ReactElement | null {
  const { t } = useTranslation('checkout');
  const address = useWatch({ control: form.control, name: 'address' });
  const { comment } = address;
  if (!comment || !earlierAddresses.some((earlier) => earlier.comment === comment)) return null;
  return (
    <View role="note" style={tw`-my-1 flex-row items-center gap-2 pl-2`}>
      <View style={tw`flex-1`}>
        <AppText variant="small">{t('address.reusedComment')}</AppText>
        <AppText variant="detail" numberOfLines={2}>
          {comment}
        </AppText>
      </View>
      <RoundButton
        icon="close"
        variant="text"
        label={t('address.dropComment')}
        onPress={() => pickAddress({ ...address, comment: '' })}
      />
    </View>
  );
}
