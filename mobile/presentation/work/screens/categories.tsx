import type { MenuSection } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategorySheet } from '@/presentation/menu-editor/components/category-sheet';
import { EditedCategories } from '@/presentation/menu-editor/components/edited-categories';
import { useEditedMenu } from '@/presentation/menu-editor/hooks/useEditedMenu';
import { QueryState } from '@/presentation/shared/components/query-state';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('menuEditor');
  const { venueId, venue } = useOperatedVenue();
  const menu = useEditedMenu(venueId);
  const sheet = useSheetFor<MenuSection>();

  return (
    <Screen
      title={t('category.title')}
      subtitle={venue?.name}
      back
      scroll={false}
      footer={<WriteButton label={t('category.add')} icon="add" onPress={() => sheet.show()} />}
    >
      <QueryState query={menu} padded skeleton={<Skeleton height={52} count={5} />}>
        {({ categories }) => <EditedCategories menu={categories} onOpen={sheet.show} />}
      </QueryState>
      <CategorySheet
        key={sheet.opening}
        {...sheet.controls}
        venueId={venueId}
        section={sheet.subject}
      />
    </Screen>
  );
}
