import { dishCards, matchesSearch, type Dish, type MenuSection } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dishTitle } from '@/core/receipt/line-words';
import { PagedRows } from '@/presentation/shared/components/paged-rows';
import { AppText } from '@/presentation/theme/components/app-text';
import { SearchField } from '@/presentation/theme/components/search-field';
import { Tick } from '@/presentation/theme/components/tick';
import { TicksField } from './ticks-field';

interface DishesFieldProps {
  categories: MenuSection[];
  value: string[];
  onChange: (dishIds: string[]) => void;
}

/** Which dishes offer a group: whole categories, or single dishes and sizes. */
export function DishesField({ categories, value, onChange }: DishesFieldProps): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const [search, setSearch] = useState('');
  const ticked = new Set(value);
  const filled = categories.filter(({ dishes }) => dishes.length > 0);
  const allDishes = filled.flatMap(({ dishes }) => dishes);
  const count = dishCards(allDishes.filter(({ id }) => ticked.has(id))).length;
  const titleOf = ({ name, portion }: Dish): string => dishTitle(name, portion);

  function tickFor(id: string, label: string, dishes: Dish[]): ReactElement {
    const ids = new Set(dishes.map((dish) => dish.id));
    const others = (): string[] => value.filter((other) => !ids.has(other));
    return (
      <Tick
        key={id}
        label={label}
        checked={dishes.every((dish) => ticked.has(dish.id))}
        onChange={(checked) => onChange(checked ? [...others(), ...ids] : others())}
      />
    );
  }

  return (
    <TicksField
      label={t('group.dishes')}
      shown={count > 0 ? t('common:dishes', { count }) : t('group.noDishes')}
    >
      <AppText variant="subheading">{t('group.wholeCategories')}</AppText>
      <View>{filled.map(({ id, name, dishes }) => tickFor(id, name, dishes))}</View>
      <AppText variant="subheading">{t('group.singleDishes')}</AppText>
      <SearchField label={t('search')} value={search} onChangeText={setSearch} />
      <PagedRows
        key={search}
        items={allDishes.filter((dish) => matchesSearch(titleOf(dish), search))}
      >
        {(dish) => tickFor(dish.id, titleOf(dish), [dish])}
      </PagedRows>
    </TicksField>
  );
}
