import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { EditedGroups } from '@/presentation/menu-editor/components/edited-groups';
import { useEditedMenu } from '@/presentation/menu-editor/hooks/useEditedMenu';
import { QueryState } from '@/presentation/shared/components/query-state';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';

export function OptionsScreen(): ReactElement {
  const { t } = useTranslation('menuEditor');
  const { venueId, venue } = useOperatedVenue();
  const query = useEditedMenu(venueId);
  return (
    <Screen
      title={t('options.title')}
      subtitle={venue?.name}
      back
      scroll={false}
      footer={
        <WriteButton
          label={t('group.add')}
          icon="add"
          onPress={() => router.push(routes.operatorOptionGroup({ venueId }))}
        />
      }
    >
      <QueryState query={query} padded skeleton={<Skeleton height={52} count={6} />}>
        {(menu) => <EditedGroups venueId={venueId} menu={menu} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
