import type { VenuePage } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findCheapest } from '@/core/compare/cheapest';
import { AppText } from '@/presentation/theme/components/app-text';
import { buttonGrounds, buttonInk } from '@/presentation/theme/components/button';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useDinner } from '../hooks/useDinner';
import { useObstacleText } from '../hooks/useObstacleText';
import { orderDinner } from '../lib/dinner-actions';

/** The buttons stay abreast, under their columns, so their text can grow only a little. */
const label = { centred: true, maxFontSizeMultiplier: 1.2 };

/** "Order here" under each column, with its total, or with what stands in the order's way. */
export function OrderBar({ venues }: { venues: readonly VenuePage[] }): ReactElement {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const reasonsOf = useObstacleText();
  const { baskets, pricing } = useDinner(venues);
  const winners: number[] = findCheapest(pricing.bills ?? []).winners;

  return (
    <View style={tw`flex-row gap-1`}>
      {venues.map((venue, column) => {
        const bill = pricing.bills?.[column];
        const price = bill?.price;
        const [reason] = bill ? reasonsOf(bill) : [];
        const figure = reason ?? (price ? format.roubles(price.total) : '—');
        const variant = winners.includes(column) ? 'primary' : 'secondary';
        // Else the winner's button could show a higher total than its neighbour's, unexplained.
        const lower = winners.includes(column) && price && price.totalWithoutGift < price.total;
        const lowerTotal = lower
          ? t('withoutGift', { total: format.roubles(price.totalWithoutGift) })
          : '';
        const ownVenue = price?.blockers.some(({ code }) => code === 'own_venue');
        return (
          <Tap
            key={venue.id}
            aria-label={`${t('dinner.orderHere')} ${figure} ${lowerTotal}, ${venue.name}`}
            disabled={pricing.updating || !price || ownVenue}
            onPress={() => orderDinner(venue, baskets[column]?.items ?? [])}
            style={tw.style(
              'min-h-14 flex-1 justify-center rounded-2xl px-1 py-1.5',
              buttonGrounds[variant],
            )}
          >
            <AppText {...label} variant="small" tone={buttonInk(variant)}>
              {t('dinner.orderHere')}
            </AppText>
            <AppText
              {...label}
              variant={reason ? 'small' : 'body'}
              weight="semibold"
              tone={reason ? 'warning' : buttonInk(variant)}
            >
              {figure}
            </AppText>
            {lower && (
              <AppText {...label} variant="small" tone={buttonInk(variant)}>
                {lowerTotal}
              </AppText>
            )}
          </Tap>
        );
      })}
    </View>
  );
}
