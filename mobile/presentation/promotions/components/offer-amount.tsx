import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/presentation/shared/components/amount-field';
import { Notice } from '@/presentation/theme/components/notice';
import type { PromotionFeed } from '../hooks/usePromotionFeed';
import { setOfferAmount } from '../lib/offer-actions';
import { useOfferShortlist } from '../store/useOfferShortlist';

/** The amount at which offers are valued, and the reason when they could not be. */
export function OfferAmount({ feed }: { feed: PromotionFeed }): ReactElement {
  const { t } = useTranslation(['promotions', 'common']);
  const amount = useOfferShortlist((shortlist) => shortlist.amount);
  return (
    <>
      <AmountField label={t('feed.amount')} value={amount} onChange={setOfferAmount} />
      {feed.worth === 'offline' && <Notice message={t('feed.worthOffline')} />}
      {feed.worth === 'failed' && (
        <Notice
          tone="danger"
          message={t('feed.worthFailed')}
          action={{ label: t('common:retry'), onPress: feed.refetch }}
        />
      )}
    </>
  );
}
