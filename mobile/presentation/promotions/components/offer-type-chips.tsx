import { promotionTypes } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/presentation/theme/components/chip-row';
import { useQuickChoice } from '@/presentation/theme/hooks/useQuickChoice';
import type { BrowsedFeed } from '../hooks/useBrowsedFeed';
import { setOfferType } from '../lib/offer-actions';

export function OfferTypeChips({ feed }: { feed: BrowsedFeed }): ReactElement {
  const { t } = useTranslation(['promotions', 'common']);
  const [chosen, choose] = useQuickChoice(feed.type, setOfferType);
  return (
    <ChipRow
      label={t('feed.types')}
      options={[
        { value: null, label: t('common:all'), count: feed.total },
        ...promotionTypes.map((type) => ({
          value: type,
          label: t(`type.${type}`),
          count: feed.counts[type],
        })),
      ]}
      value={chosen}
      onChange={choose}
    />
  );
}
