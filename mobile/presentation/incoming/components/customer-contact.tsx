import { spellPhone, type IncomingOrder } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dial } from '@/presentation/orders/lib/dial';
import { ListRow } from '@/presentation/theme/components/list-row';
import { RoundButton } from '@/presentation/theme/components/round-button';

export function CustomerContact({ customer }: Pick<IncomingOrder, 'customer'>): ReactElement {
  const { t } = useTranslation('incoming');
  if (!customer) return <ListRow icon="person-outline" label={t('customerGone')} />;
  const phone = spellPhone(customer.phone);
  return (
    <ListRow
      icon="person-outline"
      label={customer.name}
      hint={phone}
      trailing={
        <RoundButton
          icon="call-outline"
          label={t('callCustomer', { phone })}
          onPress={() => dial(customer.phone)}
        />
      }
    />
  );
}
