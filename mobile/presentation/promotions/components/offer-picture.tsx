import type { PromotionListing, PromotionType } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isGiftSoldOut } from '@/core/promotions/offer-order';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { Icon, type IconName } from '@/presentation/theme/components/icon';
import { tw } from '@/presentation/theme/lib/tailwind';

export const offerIcons: Record<PromotionType, IconName> = {
  percent: 'pricetag-outline',
  free_delivery: 'bicycle-outline',
  gift_dish: 'gift-outline',
};

interface OfferPictureProps {
  promotion: Pick<PromotionListing, 'type' | 'gift'>;
  size: number;
}

/** The gift's photo, or the sign of the offer's kind. */
export function OfferPicture({ promotion, size }: OfferPictureProps): ReactElement {
  const icon = offerIcons[promotion.type];
  if (promotion.gift?.photoUrl) {
    return (
      <ServerPicture
        path={promotion.gift.photoUrl}
        size={size}
        icon={icon}
        style={isGiftSoldOut(promotion) && tw`opacity-40`}
      />
    );
  }
  return (
    <View
      style={[
        tw`items-center justify-center bg-tint-success`,
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    >
      <Icon name={icon} size={size / 2} tone="success" />
    </View>
  );
}
