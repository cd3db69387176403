import { isGiftSoldOut, type PromotionKind, type PromotionType } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon, type IconName } from '@/presentation/theme/components/icon';
import { tw } from '@/presentation/theme/lib/tailwind';

export const offerIcons: Record<PromotionType, IconName> = {
  percent: 'pricetag-outline',
  free_delivery: 'bicycle-outline',
  gift_dish: 'gift-outline',
};

interface OfferPictureProps {
  promotion: PromotionKind;
  size: number;
}

/** The gift's photo, the percent, or the sign of the offer's kind. The words beside it say the same. */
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
      aria-hidden
      style={[
        tw`items-center justify-center bg-tint-success`,
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    >
      {promotion.type === 'percent' ? (
        <AppText
          weight="semibold"
          tone="success"
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.27) }}
        >
          −{promotion.value}%
        </AppText>
      ) : (
        <Icon name={icon} size={size / 2} tone="success" />
      )}
    </View>
  );
}
