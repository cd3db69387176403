import type { Dish } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import type { QuickEdit } from '@/core/menu-editor/quick-edit';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Tap } from '@/presentation/theme/components/tap';
import { Toggle } from '@/presentation/theme/components/toggle';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

interface EditedDishRowProps {
  dish: Dish;
  onQuickEdit: (edit: QuickEdit) => void;
}

export function EditedDishRow({ dish, onQuickEdit }: EditedDishRowProps): ReactElement {
  const { t } = useTranslation('menuEditor');
  const format = useFormat();
  const { id, venueId, name, weightG, pointsPrice } = dish;
  const facts = [
    format.roubles(dish.price),
    weightG && format.weight(weightG),
    pointsPrice && format.points(pointsPrice),
  ];
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <Tap
        onPress={() => router.push(routes.operatorDish({ venueId, dishId: id }))}
        style={tw`flex-1 flex-row items-center gap-3 py-2`}
      >
        <ServerPicture path={dish.photoUrl} size={52} style={!dish.available && tw`opacity-40`} />
        <View style={tw`flex-1`}>
          <AppText weight="medium" tone={dish.available ? 'default' : 'muted'} numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" tone={dish.available ? 'muted' : 'warning'}>
            {dish.available ? facts.filter(Boolean).join(' · ') : `${facts[0]} · ${t('soldOut')}`}
          </AppText>
        </View>
      </Tap>
      <Toggle
        hideLabel
        label={t('inStock', { name })}
        checked={dish.available}
        onChange={(available) => onQuickEdit({ venueId, dish, available })}
      />
    </View>
  );
}
