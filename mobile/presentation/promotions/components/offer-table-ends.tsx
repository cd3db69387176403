import type { FeedPromotion } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SideBySideHeader } from '@/presentation/shared/components/side-by-side-header';
import { Button } from '@/presentation/theme/components/button';
import { tw } from '@/presentation/theme/lib/tailwind';
import { openOffer, untickOffers } from '../lib/offer-actions';

interface TableEndProps {
  ticked: readonly FeedPromotion[];
}

export function OfferTableHeads({ ticked }: TableEndProps): ReactElement {
  const { t } = useTranslation('promotions');
  return (
    <SideBySideHeader
      columns={ticked.map((offer) => ({
        id: offer.id,
        name: offer.venue.name,
        caption: offer.title,
        logoUrl: offer.venue.logoUrl,
        onPress: () => openOffer(offer),
        action: {
          icon: 'close',
          label: t('compare.remove', { title: offer.title }),
          onPress: () => untickOffers(offer.id),
        },
      }))}
    />
  );
}

/** A button under each column. */
export function OfferTableChoices({ ticked }: TableEndProps): ReactElement {
  const { t } = useTranslation('promotions');
  return (
    <View style={tw`flex-row gap-1`}>
      {ticked.map((offer) => (
        <Button
          key={offer.id}
          label={t('compare.choose')}
          aria-label={t('compare.chooseNamed', { title: offer.title, venue: offer.venue.name })}
          size="small"
          onPress={() => openOffer(offer)}
          style={tw`flex-1 px-1`}
        />
      ))}
    </View>
  );
}
