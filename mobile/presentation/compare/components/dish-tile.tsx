import type { Dish } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon, type IconName } from '@/presentation/theme/components/icon';
import { Tap, type TapProps } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useDishFacts } from '../hooks/useDishFacts';

interface DishTileProps extends Omit<TapProps, 'children'> {
  dish: Dish;
  /** Shows what a tap does. */
  icon: IconName;
}

/** A dish in a column: its price, its weight and the price of 100 g. */
export function DishTile({ dish, icon, style, ...tap }: DishTileProps): ReactElement {
  const format = useFormat();
  const measures = useDishFacts().measures(dish);
  return (
    <Tap style={[tw`gap-0.5 rounded-xl`, style]} {...tap}>
      <View style={tw`flex-row items-center gap-2 pb-0.5`}>
        <ServerPicture path={dish.photoUrl} size={40} />
        <Icon name={icon} size={20} tone={tap['aria-checked'] ? 'default' : 'outline'} />
      </View>
      <AppText variant="small" tone="default" numberOfLines={4}>
        {dish.name}
      </AppText>
      <AppText weight="semibold">{format.roubles(dish.price)}</AppText>
      {measures.length > 0 && <AppText variant="small">{measures.join('\n')}</AppText>}
    </Tap>
  );
}
