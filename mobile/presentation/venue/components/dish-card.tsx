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

export function DishCard({ venue, dish, forPoints, access }: DishCardProps): ReactElement {
  const { t } = useTranslation('venue');
  const format = useFormat();
  const inCart = useCartQuantity(dish.id, forPoints) > 0;
  const { available, weightG, description, pointsPrice } = dish;
  const about = [weightG && format.weight(weightG), description].filter(Boolean).join(' · ');
  const points = pointsPrice === null ? null : format.points(pointsPrice);
  const badge = available ? !forPoints && points : t('soldOut');

  return (
    <View testID="dish-card" style={tw`pb-3`}>
      <Card
        variant={inCart ? 'selected' : 'outlined'}
        onPress={() => router.push(routes.dish(venue.id, dish.id, { forPoints }))}
      >
        <View style={tw`-m-1 flex-row-reverse gap-3`}>
          <View style={tw`flex-1`}>
            <AppText weight="medium" tone={available ? 'default' : 'muted'} numberOfLines={2}>
              {dish.name}
            </AppText>
            {about ? (
              <AppText variant="small" numberOfLines={2}>
                {about}
              </AppText>
            ) : null}
            <View style={tw`mr-31 mt-auto min-h-12 justify-center pt-1`}>
              <AppText
                variant={forPoints ? 'detail' : 'body'}
                weight="semibold"
                tone={!available ? 'muted' : forPoints ? 'accent' : 'default'}
              >
                {forPoints ? points : format.roubles(dish.price)}
              </AppText>
            </View>
          </View>
          <View style={tw`self-start`}>
            <ServerPicture
              path={dish.photoUrl}
              size={96}
              style={tw.style('rounded-2xl', !available && 'opacity-40')}
            />
            {badge ? (
              <Tag
                label={badge}
                tone={available ? 'accent' : 'warning'}
                style={tw`absolute -bottom-2 self-center border-2 border-canvas px-1.5 py-0.5`}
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
