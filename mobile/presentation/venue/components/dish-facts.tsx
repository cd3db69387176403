import type { Dish } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCartQuantity } from '@/presentation/cart/hooks/useCartQuantity';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Tag } from '@/presentation/theme/components/tag';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

export function DishFacts({ dish }: { dish: Dish }): ReactElement {
  const { t } = useTranslation('venue');
  const format = useFormat();
  const paid = useCartQuantity(dish.id);
  const forPoints = useCartQuantity(dish.id, true);
  return (
    <>
      <View style={tw`w-full max-w-100 self-center`}>
        <ServerPicture
          path={dish.photoUrl}
          large
          style={tw.style(dish.photoUrl ? 'h-66' : 'h-28')}
        />
        <View style={tw`absolute left-3 top-3 gap-1.5`}>
          {paid > 0 && (
            <Tag label={t('dish.inCart', { qty: paid })} tone="success" icon="checkmark" />
          )}
          {forPoints > 0 && (
            <Tag
              label={t('dish.inCartForPoints', { qty: forPoints })}
              tone="accent"
              icon="checkmark"
            />
          )}
        </View>
      </View>
      <View style={tw`gap-1`}>
        <AppText variant="heading" aria-level={1}>
          {dish.name}
        </AppText>
        <View style={tw`flex-row items-baseline gap-3`}>
          <AppText variant="subheading" role="none" weight="semibold">
            {format.roubles(dish.price)}
          </AppText>
          {dish.weightG ? <AppText tone="muted">{format.weight(dish.weightG)}</AppText> : null}
        </View>
        {dish.description ? <AppText tone="muted">{dish.description}</AppText> : null}
      </View>
    </>
  );
}
