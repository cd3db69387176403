import type { Quote } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Icon } from '@/presentation/theme/components/icon';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOfferText } from '@/presentation/promotions/hooks/useOfferText';
import { useChosenOffer } from '@/presentation/promotions/store/useChosenOffer';
import { offerIcons } from '@/presentation/promotions/components/offer-picture';

const SHOWN_AT_FIRST = 3;

/** The offers that do not apply, each with its reason. The customer's own choice comes first. */
export function OtherOffers({ quote }: { quote: Quote }): ReactElement | null {
  const { t } = useTranslation('promotions');
  const text = useOfferText();
  const chosenId = useChosenOffer(({ id }) => id);
  const [expanded, setExpanded] = useState(false);

  const shownAbove = [quote.promotionId, quote.hint?.promotionId];
  const others = quote.offers
    .filter(({ promotionId }) => !shownAbove.includes(promotionId))
    .sort((a, b) => Number(b.promotionId === chosenId) - Number(a.promotionId === chosenId));
  if (others.length === 0) return null;

  const shown = expanded ? others : others.slice(0, SHOWN_AT_FIRST);
  const followsAnother = quote.promotion !== null || quote.hint !== null;
  return (
    <View style={tw.style('gap-2', followsAnother && 'border-t border-line pt-3')}>
      <View role="list" aria-label={t('cart.others')} style={tw`gap-2`}>
        {shown.map(({ promotion, ...offer }) => (
          <View key={promotion.id} role="listitem" style={tw`flex-row gap-3`}>
            <Icon name={offerIcons[promotion.type]} tone="muted" />
            <View style={tw`flex-1`}>
              <AppText variant="detail">{text.summary(promotion)}</AppText>
              <AppText variant="small">
                {promotion.id === chosenId && `${t('cart.yourChoice')} · `}
                {text.standing(offer)}
              </AppText>
              {offer.standing === 'needs_more' && offer.rival && (
                <AppText variant="small">{text.rival(offer)}</AppText>
              )}
            </View>
          </View>
        ))}
      </View>
      {shown.length < others.length && (
        <Button
          label={t('cart.showAll', { count: others.length - shown.length })}
          variant="secondary"
          size="small"
          onPress={() => setExpanded(true)}
        />
      )}
    </View>
  );
}
