import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IncomingScreen } from '@/presentation/incoming/components/incoming-screen';
import { useIsOperator } from '@/presentation/incoming/hooks/useIncoming';
import { AdminLinks } from '@/presentation/staff/components/work-links';
import { Screen } from '@/presentation/theme/layout/screen';

export function WorkScreen(): ReactElement {
  const { t } = useTranslation();
  if (useIsOperator()) return <IncomingScreen />;
  return (
    <Screen title={t('tabs.work')}>
      <AdminLinks />
    </Screen>
  );
}
