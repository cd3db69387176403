import { promotionTypes, type FeedPromotion, type PromotionType } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/presentation/theme/components/chip-row';
import { useQuickChoice } from '@/presentation/theme/hooks/useQuickChoice';

interface OfferTypeChipsProps {
  offers: readonly FeedPromotion[];
  value: PromotionType | null;
  onChange: (type: PromotionType | null) => void;
}

export function OfferTypeChips({ offers, value, onChange }: OfferTypeChipsProps): ReactElement {
  const { t } = useTranslation(['promotions', 'common']);
  const [chosen, choose] = useQuickChoice(value, onChange);
  return (
    <ChipRow
      label={t('feed.types')}
      options={[
        { value: null, label: t('common:all'), count: offers.length },
        ...promotionTypes.map((type) => ({
          value: type,
          label: t(`type.${type}`),
          count: offers.filter((offer) => offer.type === type).length,
        })),
      ]}
      value={chosen}
      onChange={choose}
    />
  );
}
