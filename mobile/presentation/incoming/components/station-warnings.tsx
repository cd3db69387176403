import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/presentation/theme/components/notice';
import { useConnectionLost } from '../hooks/useConnectionLost';
import { useSound } from '../store/useSound';

/** Says so whenever an order could come without the operator noticing. */
export function StationWarnings(): ReactElement {
  const { t } = useTranslation('incoming');
  const lost = useConnectionLost();
  const { blocked, unblock } = useSound();
  return (
    <>
      {lost && (
        <Notice
          tone="danger"
          icon="cloud-offline-outline"
          title={t('lost.title')}
          message={t('lost.message')}
        />
      )}
      {blocked && (
        <Notice
          tone="warning"
          icon="volume-mute-outline"
          title={t('muted.title')}
          message={t('muted.message')}
          action={{ label: t('muted.action'), onPress: unblock }}
        />
      )}
    </>
  );
}
