import { groupsById, type MenuSection } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { editorRows } from '@/core/menu-editor/editor-rows';
import type { EditedMenu } from '@/core/menu-editor/quick-edit';
import { AppText } from '@/presentation/theme/components/app-text';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useQuickEdit } from '../hooks/useEditedMenu';
import { EditedDishRow } from './edited-dish-row';
import { EmptyMenu } from './empty-menu';
import { MenuLinks } from './menu-links';

function CategoryHeading({
  section,
  dishCount,
}: {
  section: MenuSection;
  dishCount: number;
}): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const { id, venueId, name } = section;
  return (
    <View style={tw`mb-1 flex-row items-center gap-3 border-b border-line pb-2 pt-4`}>
      <View style={tw`flex-1`}>
        <AppText variant="subheading">{name}</AppText>
        <AppText variant="small">{t('common:dishes', { count: dishCount })}</AppText>
      </View>
      <RoundButton
        icon="add"
        label={t('category.addDish', { name })}
        onPress={() => router.push(routes.operatorDish({ venueId, categoryId: id }))}
      />
    </View>
  );
}

interface EditedDishesProps {
  menu: EditedMenu;
  search: string;
  onRefresh: () => Promise<unknown>;
}

export function EditedDishes({ menu, search, onRefresh }: EditedDishesProps): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const quickEdit = useQuickEdit();
  const groups = groupsById(menu.optionGroups);
  const isEmpty = menu.categories.length === 0;
  return (
    <List
      data={editorRows(menu.categories, search)}
      separator="none"
      keyExtractor={(row) => ('section' in row ? row.section : row[0]).id}
      getItemType={(row) => ('section' in row ? 'category' : row.length)}
      onRefresh={onRefresh}
      ListHeaderComponent={search || isEmpty ? null : <MenuLinks />}
      ListEmptyComponent={
        !isEmpty ? (
          <EmptyState
            icon="search-outline"
            title={t('common:nothingFound')}
            message={t('searchHint')}
          />
        ) : (
          <EmptyMenu />
        )
      }
      renderItem={({ item: row }) =>
        'section' in row ? (
          <CategoryHeading {...row} />
        ) : (
          <EditedDishRow sizes={row} groups={groups} onQuickEdit={quickEdit} />
        )
      }
    />
  );
}
