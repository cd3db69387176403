import { isGiftSoldOut, type PromotionListing } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/presentation/theme/components/tag';
import { useOfferText } from '../hooks/useOfferText';
import { offerIcons } from './offer-picture';

interface OfferTagProps {
  /** A venue's, which come lowest threshold first. */
  promotions: readonly PromotionListing[];
}

/** The offer that is easiest to reach, and how many more the venue has. */
export function OfferTag({ promotions }: OfferTagProps): ReactElement | null {
  const { t } = useTranslation('promotions');
  const text = useOfferText();
  const [easiest, ...others] = promotions.filter((promotion) => !isGiftSoldOut(promotion));
  if (!easiest) return null;

  // Without the gift's name, which would not fit on a line.
  const offer = text.summary({ ...easiest, gift: null });
  return (
    <Tag
      tone="success"
      icon={offerIcons[easiest.type]}
      label={others.length > 0 ? `${offer} · ${t('andMore', { count: others.length })}` : offer}
    />
  );
}
