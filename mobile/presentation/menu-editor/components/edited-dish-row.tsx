import {
  groupsOf,
  isSoldOut,
  type Dish,
  type DishSizes,
  type GroupsById,
} from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import type { QuickEdit } from '@/core/menu-editor/quick-edit';
import { dishTitle } from '@/core/receipt/line-words';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { StockSwitch } from './stock-switch';

function SizeFacts({ size, groups }: { size: Dish; groups: GroupsById }): ReactElement {
  const { t } = useTranslation('menuEditor');
  const format = useFormat();
  const { portion, price, weightG, pointsPrice, available } = size;
  const soldOut = isSoldOut(size, groupsOf(size, groups));
  const facts = [
    portion,
    format.roubles(price),
    weightG && format.weight(weightG),
    soldOut
      ? t(available ? 'nothingToChoose' : 'soldOut')
      : pointsPrice && format.points(pointsPrice),
  ];
  return (
    <AppText variant="detail" tone={soldOut ? 'warning' : 'muted'}>
      {facts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

interface EditedDishRowProps {
  sizes: DishSizes;
  groups: GroupsById;
  onQuickEdit: (edit: QuickEdit) => void;
}

/** A dish, with a switch for each of its sizes. */
export function EditedDishRow({ sizes, groups, onQuickEdit }: EditedDishRowProps): ReactElement {
  const { t } = useTranslation('menuEditor');
  const [first] = sizes;
  const { venueId } = first;
  const hasOneSize = sizes.length === 1;
  const isOn = sizes.some(({ available }) => available);
  const switchOf = ({ id, name, portion, available }: Dish): ReactElement => (
    <StockSwitch
      kind="dish"
      venueId={venueId}
      id={id}
      name={hasOneSize ? name : dishTitle(name, portion)}
      available={available}
      onQuickEdit={onQuickEdit}
    />
  );
  return (
    <View>
      <View style={tw`flex-row items-center gap-3`}>
        <Tap
          onPress={() => router.push(routes.operatorDish({ venueId, dishId: first.id }))}
          style={tw`flex-1 flex-row items-center gap-3 py-2`}
        >
          <ServerPicture
            path={sizes.find(({ photoUrl }) => photoUrl)?.photoUrl}
            size={52}
            style={!isOn && tw`opacity-40`}
          />
          <View style={tw`flex-1`}>
            <AppText weight="medium" tone={isOn ? 'default' : 'muted'} numberOfLines={2}>
              {first.name}
            </AppText>
            {hasOneSize ? (
              <SizeFacts size={first} groups={groups} />
            ) : (
              <AppText variant="detail" tone="muted">
                {t('size.count', { count: sizes.length })}
              </AppText>
            )}
          </View>
        </Tap>
        {hasOneSize && switchOf(first)}
      </View>
      {!hasOneSize &&
        sizes.map((size, index) => (
          // By place, since the list reuses this row for other dishes.
          <View key={index} style={tw`flex-row items-center gap-3 pl-16`}>
            <View style={tw`flex-1 py-1`}>
              <SizeFacts size={size} groups={groups} />
            </View>
            {switchOf(size)}
          </View>
        ))}
    </View>
  );
}
