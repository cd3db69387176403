import type { Dish, VenuePage } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { haptics } from '@/helpers/haptics';
import { addToCart } from '@/presentation/cart/lib/cart-actions';
import { Button } from '@/presentation/theme/components/button';
import { Notice } from '@/presentation/theme/components/notice';
import { Stepper } from '@/presentation/theme/components/stepper';
import { Screen } from '@/presentation/theme/layout/screen';
import { goBack } from '@/presentation/theme/layout/screen-header';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useCartAccess } from '../hooks/useCartAccess';
import { useDishChoice } from '../hooks/useDishChoice';
import { DishFacts } from './dish-facts';
import { DishPayment } from './dish-payment';
import { VenueNotice } from './venue-notice';

interface DishScreenProps {
  venue: VenuePage;
  dish: Dish;
  startForPoints: boolean;
}

export function DishScreen({ venue, dish, startForPoints }: DishScreenProps): ReactElement {
  const { t } = useTranslation(['venue', 'common']);
  const access = useCartAccess(venue);
  const choice = useDishChoice(dish, startForPoints);
  const { item, mostQty, setQty } = choice;
  // The screen takes a moment to leave, and a second tap would add the dish again.
  const [added, setAdded] = useState(false);
  const disabled = added || !dish.available || access !== 'allowed';

  async function add(): Promise<void> {
    if (!(await addToCart(venue, item))) return;
    setAdded(true);
    haptics.success();
    goBack();
  }

  return (
    <Screen
      back
      subtitle={venue.name}
      footer={
        <View style={tw`flex-row items-center gap-3`}>
          <Stepper
            name={dish.name}
            value={item.qty}
            min={1}
            max={mostQty}
            disabled={disabled}
            onChange={setQty}
          />
          <Button
            label={item.paidWithPoints ? t('dish.addForPoints') : t('common:add')}
            size="large"
            disabled={disabled}
            onPress={add}
            style={tw`flex-1 px-4`}
          />
        </View>
      }
    >
      {dish.available ? (
        <VenueNotice venue={venue} />
      ) : (
        <Notice tone="warning" title={t('soldOut')} message={t('dish.soldOutHint')} />
      )}
      <DishFacts dish={dish} />
      {dish.pointsPrice !== null && <DishPayment pointsPrice={dish.pointsPrice} choice={choice} />}
    </Screen>
  );
}
