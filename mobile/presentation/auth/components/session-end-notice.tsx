import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/presentation/theme/components/notice';
import { useSession } from '../hooks/useSession';

export function SessionEndNotice(): ReactElement | null {
  const { t } = useTranslation(['account', 'errors']);
  const { endedBy } = useSession();
  if (endedBy === 'deletion') return <Notice tone="success" message={t('deletion.done')} />;
  return endedBy && <Notice tone="warning" message={t('errors:unauthorized')} />;
}
