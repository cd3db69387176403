import { isOpenAt, SECOND } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { wordOpening, wordTodaysHours } from '@/core/catalogue/opening-words';
import { bestValues } from '@/core/compare/best-values';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { useOfferText } from '@/presentation/promotions/hooks/useOfferText';
import type { SideBySideCell } from '@/presentation/shared/components/side-by-side';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { entriesCell } from '../components/cell-entries';
import { RatingSpread } from '../components/rating-spread';

export interface TermRow {
  label: string;
  cells: SideBySideCell[];
}

const POINTS_DISHES_SHOWN = 5;

/** The rows of the table: what each venue's cell says, and which value is the best. */
export function useTermRows(venues: readonly VenueColumn[]): TermRow[] {
  const { t } = useTranslation(['common', 'compare', 'catalogue']);
  const format = useFormat();
  const offerText = useOfferText();
  const now = useNow(10 * SECOND);

  function row(
    label: string,
    cellOf: (venue: VenueColumn) => SideBySideCell,
    best?: boolean[],
  ): TermRow {
    return {
      label,
      cells: venues.map((venue, at) => ({
        ...cellOf(venue),
        best: best?.[at],
        onPress: () => router.push(routes.venue(venue.id)),
      })),
    };
  }
  const best = (
    better: 'lower' | 'higher',
    valueOf: (venue: VenueColumn) => number | null,
  ): boolean[] => bestValues(venues.map(valueOf), better);
  const absent = (text: string): SideBySideCell => ({ text, tone: 'muted' });

  function rating({ ratingAvg, starCounts }: VenueColumn): SideBySideCell {
    if (ratingAvg === null) return absent(t('catalogue:noReviews'));
    const spread = starCounts?.map((votes, at) => `${t('stars', { count: at + 1 })}: ${votes}`);
    return {
      text: [format.rating(ratingAvg), ...(spread ?? []).reverse()].join('; '),
      content: <RatingSpread average={ratingAvg} starCounts={starCounts} />,
    };
  }

  function offers({ promotions }: VenueColumn): SideBySideCell {
    if (promotions.length === 0) return absent(t('compare:none'));
    return entriesCell(
      promotions.map((offer) => ({
        title: offerText.benefit(offer),
        notes: [
          offerText.threshold(offer),
          offer.gift?.available === false ? t('compare:giftSoldOut') : format.until(offer.endsAt),
        ],
      })),
    );
  }

  function pointsDishes({ pointsDishes: dishes = [] }: VenueColumn): SideBySideCell {
    if (dishes.length === 0) return absent(t('compare:none'));
    const more = dishes.length - POINTS_DISHES_SHOWN;
    return entriesCell([
      ...dishes
        .slice(0, POINTS_DISHES_SHOWN)
        .map(({ name, pointsPrice }) => ({ title: name, notes: [format.points(pointsPrice)] })),
      ...(more > 0 ? [{ notes: [t('compare:andMore', { count: more })] }] : []),
    ]);
  }

  return [
    row(
      t('compare:rows.rating'),
      rating,
      best('higher', (venue) => venue.ratingAvg),
    ),
    row(
      t('compare:rows.reviews'),
      ({ reviewCount }) => ({ text: format.number(reviewCount) }),
      best('higher', (venue) => venue.reviewCount),
    ),
    row(
      t('compare:rows.minOrder'),
      ({ minOrder }) => ({
        text: minOrder > 0 ? format.roubles(minOrder) : t('compare:noMinimum'),
      }),
      best('lower', (venue) => venue.minOrder),
    ),
    row(
      t('compare:rows.fee'),
      ({ deliveryFee }) => ({ text: deliveryFee > 0 ? format.roubles(deliveryFee) : t('free') }),
      best('lower', (venue) => venue.deliveryFee),
    ),
    row(
      t('compare:rows.time'),
      ({ deliveryMinutes }) => ({ text: format.minutes(deliveryMinutes) }),
      best('lower', (venue) => venue.deliveryMinutes),
    ),
    row(
      t('compare:rows.hours'),
      (venue) =>
        entriesCell([
          { title: wordOpening(t, venue, now), notes: [wordTodaysHours(t, venue, now)] },
        ]),
      best('higher', (venue) => Number(isOpenAt(venue, now))),
    ),
    row(t('compare:rows.cuisines'), ({ cuisines }) =>
      entriesCell([
        {
          title: cuisines
            .map((id) => t(`cuisine.${id}`))
            .sort()
            .join(', '),
        },
      ]),
    ),
    row(t('compare:rows.offers'), offers),
    // Left out where only the catalogue is at hand, as "none" would be untrue.
    ...(venues.every((venue) => venue.pointsDishes)
      ? [row(t('compare:rows.pointsDishes'), pointsDishes)]
      : []),
  ];
}
