import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IncomingList } from '@/presentation/incoming/components/incoming-list';
import { StationWarnings } from '@/presentation/incoming/components/station-warnings';
import { useIsOperator } from '@/presentation/incoming/hooks/useIncoming';
import { WorkLinks } from '@/presentation/staff/components/work-links';
import { Screen } from '@/presentation/theme/layout/screen';

export default function WorkRoute(): ReactElement {
  const { t } = useTranslation(['incoming', 'common']);
  if (!useIsOperator()) {
    return (
      <Screen title={t('common:tabs.work')}>
        <WorkLinks />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} scroll={false} toolbar={<StationWarnings />}>
      <IncomingList header={<WorkLinks />} />
    </Screen>
  );
}
