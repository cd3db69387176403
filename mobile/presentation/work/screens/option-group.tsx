import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupEditor } from '@/presentation/menu-editor/components/group-editor';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useFirstSeen } from '@/presentation/staff/hooks/useFirstSeen';
import { useOnceFresh } from '@/presentation/staff/hooks/useOnceFresh';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Screen } from '@/presentation/theme/layout/screen';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';

export function OptionGroupScreen(): ReactElement {
  const { t } = useTranslation('menuEditor');
  const { venueId, groupId } = useLocalSearchParams<{ venueId?: string; groupId?: string }>();
  const operated = useOperatedVenue();
  const page = useVenuePage(venueId ?? operated.venueId);
  const fresh = useOnceFresh(page);
  const group = useFirstSeen(fresh.data?.optionGroups.find(({ id }) => id === groupId));

  if (page.data && (group || !groupId)) return <GroupEditor venue={page.data} group={group} />;
  return (
    <Screen title={t('group.title')} back>
      <QueryState query={fresh}>
        {() => <EmptyState icon="options-outline" title={t('group.gone')} />}
      </QueryState>
    </Screen>
  );
}
