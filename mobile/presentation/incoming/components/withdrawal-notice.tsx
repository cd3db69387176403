import type { OrderProgress } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/presentation/theme/components/notice';
import { wordWithdrawal } from '../lib/withdrawal-text';
import { useReadWithdrawals } from '../store/useReadWithdrawals';

/** Says why orders have left the list, until the operator has read it. */
export function WithdrawalNotice({
  withdrawn,
}: {
  withdrawn: OrderProgress[];
}): ReactElement | null {
  const { t } = useTranslation('incoming');
  const read = useReadWithdrawals(({ ids }) => ids);
  const unread = withdrawn.filter(({ id }) => !read.includes(id));
  if (unread.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('withdrawn.title')}
      message={unread.map((order) => wordWithdrawal(order, t)).join('\n')}
      action={{
        label: t('withdrawn.dismiss'),
        onPress: () => useReadWithdrawals.setState({ ids: withdrawn.map(({ id }) => id) }),
      }}
    />
  );
}
