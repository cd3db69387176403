import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { CategorySheet } from '@/presentation/menu-editor/components/category-sheet';
import { EditedDishes } from '@/presentation/menu-editor/components/edited-dishes';
import { useEditedMenu } from '@/presentation/menu-editor/hooks/useEditedMenu';
import { QueryState } from '@/presentation/shared/components/query-state';
import { VenueSwitcher } from '@/presentation/staff/components/venue-switcher';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { SearchField } from '@/presentation/theme/components/search-field';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';

export function MenuEditorScreen(): ReactElement {
  const { t } = useTranslation('menuEditor');
  const { venueId } = useOperatedVenue();
  const menu = useEditedMenu(venueId);
  const [search, setSearch] = useState('');
  const sheet = useSheetFor();
  const isEmpty = menu.data?.categories.length === 0;

  return (
    <Screen
      title={t('title')}
      back
      scroll={false}
      toolbar={
        <>
          <VenueSwitcher />
          {!isEmpty && <SearchField label={t('search')} value={search} onChangeText={setSearch} />}
        </>
      }
      footer={
        menu.data && (
          <WriteButton
            label={t(isEmpty ? 'category.add' : 'dish.add')}
            icon="add"
            onPress={() => (isEmpty ? sheet.show() : router.push(routes.operatorDish({ venueId })))}
          />
        )
      }
    >
      <QueryState query={menu} padded skeleton={<Skeleton height={56} count={7} />}>
        {(edited) => (
          // Each venue and each search starts from the top.
          <EditedDishes
            key={venueId + search}
            menu={edited}
            search={search}
            onRefresh={menu.refetch}
          />
        )}
      </QueryState>
      <CategorySheet key={sheet.opening} {...sheet.controls} venueId={venueId} />
    </Screen>
  );
}
