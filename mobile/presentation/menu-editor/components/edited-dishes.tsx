import type { MenuSection } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { editorRows } from '@/core/menu-editor/editor-rows';
import { AppText } from '@/presentation/theme/components/app-text';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useQuickEdit } from '../hooks/useEditedMenu';
import { EditedDishRow } from './edited-dish-row';
import { EmptyMenu } from './empty-menu';

function CategoryHeading({ section }: { section: MenuSection }): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const { id, venueId, name, dishes } = section;
  return (
    <View style={tw`mb-1 flex-row items-center gap-3 border-b border-line pb-2 pt-4`}>
      <View style={tw`flex-1`}>
        <AppText variant="subheading">{name}</AppText>
        <AppText variant="small">{t('common:dishes', { count: dishes.length })}</AppText>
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
  menu: MenuSection[];
  search: string;
  onRefresh: () => Promise<unknown>;
}

export function EditedDishes({ menu, search, onRefresh }: EditedDishesProps): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const quickEdit = useQuickEdit();
  return (
    <List
      data={editorRows(menu, search)}
      separator="none"
      keyExtractor={(row) => row.id}
      getItemType={(row) => ('dishes' in row ? 'category' : 'dish')}
      onRefresh={onRefresh}
      ListEmptyComponent={
        menu.length > 0 ? (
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
        'dishes' in row ? (
          <CategoryHeading section={row} />
        ) : (
          <EditedDishRow dish={row} onQuickEdit={quickEdit} />
        )
      }
    />
  );
}
