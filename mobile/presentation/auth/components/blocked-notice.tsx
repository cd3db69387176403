import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLegalSummary } from '@/presentation/legal/hooks/useLegal';
import { Notice } from '@/presentation/theme/components/notice';
import { useMe } from '../hooks/useMe';

function BlockTerms({ reason }: { reason: string | null }): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'blocked' });
  const contact = useLegalSummary()?.support;
  const lines = [
    t('effect'),
    reason && t('reason', { reason }),
    contact && t('appeal', { contact }),
  ];
  return (
    <Notice
      tone="danger"
      icon="ban-outline"
      title={t('title')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

/** Nothing, unless the administrator has blocked the user. */
export function BlockedNotice(): ReactElement | null {
  const { blocked, blockReason } = useMe();
  return blocked ? <BlockTerms reason={blockReason} /> : null;
}
