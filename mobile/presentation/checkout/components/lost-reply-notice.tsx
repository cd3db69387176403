import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordAddress } from '@/core/orders/address-line';
import { useSubmission } from '@/presentation/cart/store/useSubmission';
import { Notice } from '@/presentation/theme/components/notice';
import { useOrderSearch } from '../hooks/useOrderSearch';

/** Says what is known of an order that was sent and got no reply. */
export function LostReplyNotice(): ReactElement | null {
  const { t } = useTranslation(['checkout', 'cart']);
  const { t: common } = useTranslation();
  const { order, request, finding } = useOrderSearch();
  const neverArrived = useSubmission((submission) => submission.neverArrived);

  if (neverArrived) {
    return (
      <Notice
        tone="warning"
        title={t('lost.never.title')}
        message={t('lost.never.message')}
        action={{
          label: t('cart:understood'),
          onPress: () => useSubmission.setState({ neverArrived: false }),
        }}
      />
    );
  }
  if (order || !request) return null;

  const state = finding === 'unknown' ? 'unknown' : 'notYet';
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t(`lost.${state}.title`)}
      message={t(`lost.${state}.message`, { address: wordAddress(common, request.address) })}
    />
  );
}
