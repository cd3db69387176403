import { isGiftSoldOut, type FeedPromotion, type Offer } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPriced } from '@/core/promotions/feed-offers';
import { useOpeningText } from '@/presentation/venue-facts/hooks/useOpeningText';
import { VenueLogo } from '@/presentation/shared/components/venue-logo';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Tag } from '@/presentation/theme/components/tag';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOfferText } from '../hooks/useOfferText';
import { OfferPicture } from './offer-picture';

interface OfferCardProps {
  promotion: FeedPromotion;
  /** Dims a saving that was worked out for another amount. */
  updating?: boolean;
  onPress?: () => void;
  corner?: ReactNode;
}

/** One promotion with its full terms, as the feed lists it and the editor previews it. */
export function OfferCard({ promotion, updating, ...card }: OfferCardProps): ReactElement {
  const { t } = useTranslation('promotions');
  const text = useOfferText();
  const { venue } = promotion;
  const opening = useOpeningText(venue);
  const price = text.price(promotion, venue.deliveryFee);
  const rival = isPriced(promotion) && text.rival(promotion);

  return (
    <Card {...card}>
      <View style={tw`flex-row items-center gap-2.5 pr-9`}>
        <VenueLogo path={venue.logoUrl} size={36} />
        <View style={tw`flex-1`}>
          <AppText variant="detail" weight="medium" numberOfLines={2}>
            {venue.name}
          </AppText>
          <AppText variant="small" tone={opening.open ? 'muted' : 'warning'}>
            {opening.status}
          </AppText>
        </View>
      </View>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1 gap-0.5`}>
          <AppText variant="subheading" role="none" weight="semibold">
            {text.benefit(promotion)}
          </AppText>
          <AppText variant="detail">{text.terms(promotion)}</AppText>
          <AppText variant="small">{promotion.title}</AppText>
          {price ? <AppText variant="small">{price}</AppText> : null}
        </View>
        <OfferPicture promotion={promotion} size={56} />
      </View>
      {isGiftSoldOut(promotion) ? (
        <Tag label={t('standing.gift_sold_out')} icon="close-circle-outline" />
      ) : (
        isPriced(promotion) && (
          <View style={tw.style('gap-1.5', updating && 'opacity-40')}>
            <Worth offer={promotion} />
            {rival ? <AppText variant="small">{rival}</AppText> : null}
          </View>
        )
      )}
    </Card>
  );
}

function Worth({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const text = useOfferText();
  if (offer.saving > 0) {
    return (
      <Tag
        label={t('standing.applied', { saving: format.roubles(offer.saving) })}
        tone={offer.rival ? 'muted' : 'success'}
        icon={offer.rival ? undefined : 'checkmark-circle-outline'}
      />
    );
  }
  if (offer.standing !== 'needs_more') return <Tag label={text.standing(offer)} />;
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
      <Tag label={text.standing(offer)} tone="warning" icon="add-circle-outline" />
      <AppText variant="small">
        {t('thenSaves', { saving: format.roubles(offer.savingWhenReached) })}
      </AppText>
    </View>
  );
}
