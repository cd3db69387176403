import type { Dish } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { useCartQuantity } from '@/presentation/cart/hooks/useCartQuantity';
import type { CartVenue } from '@/presentation/cart/store/useCart';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Icon } from '@/presentation/theme/components/icon';
import { Tag } from '@/presentation/theme/components/tag';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { CartAccess } from '../hooks/useCartAccess';
import { CartControl } from './cart-control';

interface DishCardProps {
  venue: CartVenue;
  dish: Dish;
  forPoints: boolean;
  access: CartAccess;
}

/** A longer name takes a line from the description, which keeps the cards one height. */
const NAME_LINE = 21;

export function DishCard({ venue, dish, forPoints, access }: DishCardProps): ReactElement {
  const { t } = useTranslation('venue');
  const format = useFormat();
  const inCart = useCartQuantity(dish.id, forPoints) > 0;
  const { available, weightG, description, pointsPrice } = dish;
  const about = [weightG && format.weight(weightG), description].filter(Boolean).join(' · ');
  const points = pointsPrice === null ? null : format.points(pointsPrice);
  const badge = available ? !forPoints && points : t('soldOut');
  const roubles = format.roubles(dish.price);
  const tone = available ? (forPoints ? 'accent' : 'default') : 'muted';

  return (
    <View testID="dish-card" style={tw`pb-3`}>
      <Card
        label={[dish.name, about, forPoints ? points : roubles, badge].filter(Boolean).join(', ')}
        variant={inCart ? 'selected' : 'outlined'}
        onPress={() => router.push(routes.dish(venue.id, dish.id, { forPoints }))}
      >
        <View style={tw`-m-1 flex-row-reverse gap-3`}>
          <View style={tw`flex-1`}>
            <View style={tw`min-h-16 grow`}>
              <AppText weight="medium" tone={available ? 'default' : 'muted'} numberOfLines={2}>
                {dish.name}
              </AppText>
              {about ? (
                <AppText variant="small" numberOfLines={dish.name.length > NAME_LINE ? 1 : 2}>
                  {about}
                </AppText>
              ) : null}
            </View>
            <View style={tw`mr-31 min-h-11 flex-row items-center gap-1`}>
              {forPoints && <Icon name="sparkles" size={14} tone={tone} />}
              <AppText weight="semibold" tone={tone} style={tw`shrink`}>
                {forPoints ? format.number(pointsPrice ?? 0) : roubles}
              </AppText>
            </View>
          </View>
          <View>
            <ServerPicture
              path={dish.photoUrl}
              size={96}
              style={tw.style('h-27 rounded-2xl', !available && 'opacity-40')}
            />
            {badge ? (
              <Tag
                label={badge}
                tone={available ? 'accent' : 'warning'}
                style={tw`absolute bottom-1.5 self-center px-2 py-0.5`}
              />
            ) : null}
          </View>
        </View>
      </Card>
      {(access === 'allowed' || access === 'offline') && (
        <View style={tw`absolute bottom-6 right-3 min-h-11 justify-center`}>
          <CartControl
            venue={venue}
            dish={dish}
            forPoints={forPoints}
            disabled={access === 'offline'}
          />
        </View>
      )}
    </View>
  );
}
