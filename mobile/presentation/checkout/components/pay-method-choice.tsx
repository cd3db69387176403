import { payMethods, type PayMethod } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/presentation/theme/components/card';
import type { IconName } from '@/presentation/theme/components/icon';
import { OptionRow } from '@/presentation/theme/components/option-row';
import type { DeliveryForm } from '../hooks/useDeliveryForm';
import { ChangeChoice } from './change-choice';

const icons: Record<PayMethod, IconName> = {
  cash: 'cash-outline',
  card_on_delivery: 'card-outline',
};

interface PayMethodChoiceProps extends Pick<DeliveryForm, 'form'> {
  total: number | undefined;
}

export function PayMethodChoice({ form, total }: PayMethodChoiceProps): ReactElement {
  const { t } = useTranslation(['checkout', 'orders']);
  const { field } = useController({ control: form.control, name: 'payMethod' });
  return (
    <>
      <Card rows role="radiogroup" aria-label={t('payment.title')}>
        {payMethods.map((method) => (
          <OptionRow
            key={method}
            icon={icons[method]}
            label={t(`orders:delivery.${method}`)}
            selected={field.value === method}
            onPress={() => field.onChange(method)}
          />
        ))}
      </Card>
      {field.value === 'cash' && total ? <ChangeChoice total={total} /> : null}
    </>
  );
}
