import { isGiftSoldOut, type PromotionListing, type VenueListing } from '@yuzhny-stol/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Tap } from '@/presentation/theme/components/tap';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOfferText } from '@/presentation/promotions/hooks/useOfferText';
import { chooseOffer, useChosenOffer } from '@/presentation/promotions/store/useChosenOffer';
import { OfferPicture } from '@/presentation/promotions/components/offer-picture';
import { OfferProgress } from './offer-progress';

interface VenueOffersProps {
  venue: Pick<VenueListing, 'id' | 'deliveryFee' | 'promotions'>;
  /** The offer that the venue's address names. It becomes the chosen one. */
  chosenId?: string;
}

const TILE_WIDTH = 264;
const TILE_GAP = 8;

/** A strip that scrolls through its parent's gutters, so that the menu stays near the top. */
export function VenueOffers({ venue, chosenId }: VenueOffersProps): ReactElement | null {
  const { t } = useTranslation('promotions');
  const strip = useRef<ScrollView>(null);
  const aimedAt = useChosenOffer(({ id }) => id);
  // A sold-out gift stays only for the customer who came for it, to say so.
  const offers = venue.promotions.filter((offer) => offer.id === aimedAt || !isGiftSoldOut(offer));
  const place = offers.findIndex((offer) => offer.id === aimedAt);
  const chosen = offers[place];

  useEffect(() => {
    if (chosenId) chooseOffer(chosenId);
  }, [chosenId]);

  const showChosen = (): void => {
    if (place >= 0) strip.current?.scrollTo({ x: place * (TILE_WIDTH + TILE_GAP) - 2 * TILE_GAP });
  };
  useEffect(showChosen, [place]);

  if (offers.length === 0) return null;
  return (
    <View role="group" aria-label={t('venue.offers')} style={tw`gap-2`}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={showChosen}
        style={tw`-mx-4 grow-0`}
        contentContainerStyle={[tw`grow px-4`, { gap: TILE_GAP }]}
      >
        {offers.map((offer) => (
          <OfferTile
            key={offer.id}
            promotion={offer}
            deliveryFee={venue.deliveryFee}
            chosen={offer === chosen}
          />
        ))}
      </ScrollView>
      {chosen && <OfferProgress promotion={chosen} />}
    </View>
  );
}

interface OfferTileProps {
  promotion: PromotionListing;
  deliveryFee: number;
  chosen: boolean;
}

function OfferTile({ promotion, deliveryFee, chosen }: OfferTileProps): ReactElement {
  const { t } = useTranslation('promotions');
  const text = useOfferText();
  const soldOut = isGiftSoldOut(promotion);
  const note = soldOut ? t('standing.gift_sold_out') : text.price(promotion, deliveryFee);
  return (
    <Tap
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={() => chooseOffer(chosen ? null : promotion.id)}
      style={[
        tw.style(
          'grow flex-row items-center gap-3 rounded-3xl border p-3',
          chosen ? 'border-primary bg-surface' : 'border-line',
        ),
        { width: TILE_WIDTH },
      ]}
    >
      <OfferPicture promotion={promotion} size={44} />
      <View style={tw`flex-1`}>
        <AppText variant="detail" weight="semibold" numberOfLines={4}>
          {text.benefit(promotion)}
        </AppText>
        <AppText variant="small">{text.terms(promotion)}</AppText>
        <AppText variant="small" tone={soldOut ? 'warning' : 'muted'} numberOfLines={1}>
          {note ?? promotion.title}
        </AppText>
      </View>
    </Tap>
  );
}
