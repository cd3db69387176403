import type { GroupsById } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cardFacts, type LowestPrice } from '@/core/venue/card-facts';
import type { DishRow } from '@/core/venue/menu-rows';
import type { CartAccess } from '@/presentation/cart/hooks/useCartAccess';
import { useDishesInCart } from '@/presentation/cart/hooks/useCartQuantity';
import type { DishStart } from '@/presentation/cart/hooks/useDishChoice';
import { useTextRoom } from '@/presentation/cart/hooks/useTextRoom';
import type { CartVenue } from '@/presentation/cart/store/useCart';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { CartControl } from './cart-control';

interface DishCardProps {
  venue: CartVenue;
  row: DishRow;
  groups: GroupsById;
  access: CartAccess;
  onOpen: (start: DishStart) => void;
}

/** In characters. Longer, the sizes would crowd out the description, so they are only counted. */
const LONGEST_SIZE_LIST = 24;

/** All the sizes of a dish. Without a photo it is a compact row of text. */
export function DishCard({ venue, row, groups, access, onOpen }: DishCardProps): ReactElement {
  const { t } = useTranslation('venue');
  const format = useFormat();
  const room = useTextRoom();
  const { sizes, forPoints } = row;
  const facts = cardFacts(sizes, groups, forPoints);
  const { dish, soldOut, plain } = facts;
  const inCart = useDishesInCart(sizes, forPoints);
  const open = (): void => onOpen({ dishId: dish.id, forPoints });

  const wordRoubles = ({ amount, from }: LowestPrice): string =>
    from ? t('from', { price: format.roubles(amount) }) : format.roubles(amount);
  const wordPoints = ({ amount, from }: LowestPrice): string =>
    from ? t('fromPoints', { count: amount }) : format.points(amount);
  const wordOffer = ({ amount, from }: LowestPrice): string =>
    t(from ? 'orPointsFrom' : 'orPoints', { amount: format.number(amount) });
  const charge = forPoints && facts.points ? wordPoints(facts.points) : wordRoubles(facts.price);
  const measures = sizes
    .map(({ portion, weightG }) => portion ?? (weightG && format.weight(weightG)))
    .filter(Boolean)
    .join(' · ');
  const isLong = sizes.length > 1 && measures.length > LONGEST_SIZE_LIST;
  const about = [isLong ? t('sizes', { count: sizes.length }) : measures, dish.description]
    .filter(Boolean)
    .join(' · ');
  const remarks = [
    soldOut && ({ tone: 'warning', text: t('soldOut') } as const),
    !forPoints && facts.points && ({ tone: 'accent', text: wordOffer(facts.points) } as const),
    !plain && inCart > 0 && ({ tone: 'success', text: t('dish.inCart', { qty: inCart }) } as const),
  ].filter((remark) => !!remark);

  const photoUrl = room === 'tight' ? null : sizes.find((size) => size.photoUrl)?.photoUrl;
  const isTextRow = !photoUrl && room === 'wide';

  const price = (
    <AppText weight="semibold" tone={soldOut ? 'muted' : forPoints ? 'accent' : 'default'}>
      {charge}
    </AppText>
  );
  const words = (
    <Tap
      aria-label={[dish.name, about, charge, ...remarks.map(({ text }) => text)]
        .filter(Boolean)
        .join(', ')}
      onPress={open}
      style={tw`min-h-11 shrink grow`}
    >
      <AppText weight="medium" tone={soldOut ? 'muted' : 'default'} numberOfLines={3}>
        {dish.name}
      </AppText>
      {about ? (
        <AppText variant="small" numberOfLines={2}>
          {about}
        </AppText>
      ) : null}
      <View style={tw`flex-row flex-wrap items-baseline gap-x-2 pt-0.5`}>
        {isTextRow && price}
        {remarks.map(({ tone, text }) => (
          <AppText key={tone} variant="small" weight="medium" tone={tone}>
            {text}
          </AppText>
        ))}
      </View>
    </Tap>
  );
  const picture = photoUrl && (
    // A shortcut for the thumb. Screen readers and keyboards have the words for the same.
    <Tap aria-hidden tabIndex={-1} onPress={open} style={soldOut && tw`opacity-40`}>
      <ServerPicture path={photoUrl} size={room === 'wide' ? 96 : 64} style={tw`rounded-2xl`} />
    </Tap>
  );
  const control = (access === 'allowed' || access === 'offline') && (
    <CartControl
      venue={venue}
      facts={facts}
      forPoints={forPoints}
      compact={isTextRow}
      disabled={access === 'offline'}
      onChoose={open}
    />
  );
  const priceRow = (
    <View style={tw`mt-1 min-h-11 flex-row flex-wrap items-center justify-between gap-x-2`}>
      {price}
      <View style={tw`ml-auto`}>{control}</View>
    </View>
  );

  return (
    <View
      testID="dish-card"
      style={tw.style(
        'rounded-3xl border p-3',
        photoUrl ? 'mb-3' : 'mb-2 pl-4',
        inCart > 0 ? 'border-primary' : 'border-line',
      )}
    >
      <View style={tw`flex-row gap-3`}>
        {picture}
        <View style={tw`flex-1`}>
          {words}
          {photoUrl && room === 'wide' && priceRow}
        </View>
        {isTextRow && <View>{control}</View>}
      </View>
      {room !== 'wide' && priceRow}
    </View>
  );
}
