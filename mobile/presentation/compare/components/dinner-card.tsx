import type { Dinner } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import type { Course, Swap } from '@/core/compare/dinner';
import { canGoToCart, dinnerColumn } from '@/core/compare/priced-column';
import { useTextRoom } from '@/presentation/cart/hooks/useTextRoom';
import { VenueLogo } from '@/presentation/shared/components/venue-logo';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Card } from '@/presentation/theme/components/card';
import { Tag } from '@/presentation/theme/components/tag';
import { Tap } from '@/presentation/theme/components/tap';
import { Tick } from '@/presentation/theme/components/tick';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { Rating } from '@/presentation/venue-facts/components/rating';
import { useObstacleText } from '../hooks/useObstacleText';
import { DinnerSums } from './dinner-sums';
import { MatchRow } from './match-row';
import type { SwapTarget } from './swap-sheet';

export interface DinnerCardProps {
  dinner: Dinner;
  courses: readonly Course[];
  cheapest: boolean;
  /** This is the cart as it stands, so there is nothing to order anew. */
  isCart: boolean;
  /** Its total less the cart's, where the two can be compared. */
  difference: number | null;
  ticked: boolean;
  /** The figures are being renewed, and must not be ordered. */
  updating: boolean;
  onTick: (ticked: boolean) => void;
  onChoose: (target: SwapTarget) => void;
  onSwap: (target: SwapTarget, swap: Swap) => void;
  onOrder: () => void;
}

function VenueLink({ venue }: Pick<Dinner, 'venue'>): ReactElement {
  return (
    <Tap
      role="link"
      onPress={() => router.push(routes.venue(venue.id))}
      style={tw`shrink grow basis-48 flex-row items-center gap-2.5 rounded-xl`}
    >
      <VenueLogo path={venue.logoUrl} size={48} />
      <View style={tw`flex-1`}>
        <AppText weight="semibold">{venue.name}</AppText>
        <Rating venue={venue} />
      </View>
    </Tap>
  );
}

/** Beside the venue's name where both fit, and else in one line under it. */
function Total({ dinner, difference }: DinnerCardProps): ReactElement {
  const wide = useTextRoom() === 'wide';
  const format = useFormat();
  // A smaller pizza costs less, but that is no saving until the customer accepts it.
  const saves = difference !== null && difference < 0 && dinner.readiness !== 'stand_ins';
  return (
    <View style={wide ? tw`ml-auto items-end` : tw`w-full flex-row items-baseline gap-2`}>
      <AppText variant="subheading" role="none" weight="semibold">
        {format.roubles(dinner.quote.total)}
      </AppText>
      {difference ? (
        <AppText variant="detail" weight="medium" tone={saves ? 'success' : 'muted'}>
          {`${difference > 0 ? '+' : ''}${format.roubles(difference)}`}
        </AppText>
      ) : null}
    </View>
  );
}

/** The cart's dinner at one venue: its total, each dish, and the way to order it. */
export function DinnerCard(props: DinnerCardProps): ReactElement {
  const { dinner, courses, cheapest, isCart, ticked, updating } = props;
  const { t } = useTranslation('compare');
  const format = useFormat();
  const column = dinnerColumn(dinner);
  // The rows below say which dishes are lacking or differ.
  const obstacles = useObstacleText()({ ...column, lacking: 0, standIns: 0 });
  const { venue, matches } = dinner;

  return (
    <Card role="group" aria-label={venue.name} variant={cheapest ? 'selected' : 'outlined'}>
      <View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-2`}>
        <VenueLink venue={venue} />
        <Total {...props} />
      </View>
      <View style={tw`flex-row flex-wrap gap-1.5`}>
        {cheapest && <Tag tone="success" icon="trophy" label={t('elsewhere.cheapest')} />}
        {isCart && <Tag tone="accent" icon="basket-outline" label={t('elsewhere.yourCart')} />}
        {obstacles.map((obstacle) => (
          <Tag key={obstacle} tone="warning" label={obstacle} />
        ))}
        {obstacles.length === 0 && (
          <Tag icon="time-outline" label={format.minutes(venue.deliveryMinutes)} />
        )}
      </View>
      <View>
        {courses.map((course, place) => (
          <MatchRow
            key={course.id}
            target={{ course, venue, match: matches[place] ?? null }}
            onChoose={props.onChoose}
            onSwap={props.onSwap}
          />
        ))}
      </View>
      <DinnerSums dinner={dinner} />
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1`}>
        <Tick
          label={t('elsewhere.toTable')}
          aria-label={t('elsewhere.venueToTable', { venue: venue.name })}
          checked={ticked}
          onChange={props.onTick}
        />
        {!isCart && (
          <Button
            label={t('order.here')}
            aria-label={`${t('order.here')} ${format.roubles(column.total)}, ${venue.name}`}
            variant="secondary"
            size="small"
            disabled={updating || !canGoToCart(column)}
            onPress={props.onOrder}
          />
        )}
      </View>
    </Card>
  );
}
