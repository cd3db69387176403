import { SECOND, type IncomingOrder, type OrderProgress } from '@yuzhny-stol/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { wordWithdrawals } from '../lib/withdrawal-text';
import { useMoves } from '../store/useMoves';
import { useReadWithdrawals } from '../store/useReadWithdrawals';
import { useSound } from '../store/useSound';
import { WarningStrip } from './warning-strip';

const MOVE_NAMED_FOR = 6 * SECOND;

/** Says why orders have left the list, until the operator has read it. */
function Withdrawals({ withdrawn }: { withdrawn: OrderProgress[] }): ReactElement | null {
  const { t } = useTranslation('incoming');
  const read = useReadWithdrawals(({ ids }) => ids);
  const unread = withdrawn.filter(({ id }) => !read.includes(id));
  if (unread.length === 0) return null;

  return (
    <WarningStrip icon="alert-circle-outline" message={wordWithdrawals(unread, t)}>
      <RoundButton
        icon="close"
        label={t('withdrawn.dismiss')}
        variant="outline"
        onPress={() => useReadWithdrawals.setState({ ids: withdrawn.map(({ id }) => id) })}
      />
    </WarningStrip>
  );
}

/** Names the order that has just come or been moved. A toast for each would cover the list. */
function LatestNews({ arrivals }: { arrivals: IncomingOrder[] }): ReactElement {
  const { t } = useTranslation(['incoming', 'common']);
  const last = useMoves((moves) => moves.last);
  useEffect(() => {
    const timer = setTimeout(() => useMoves.setState({ last: undefined }), MOVE_NAMED_FOR);
    return () => clearTimeout(timer);
  }, [last]);

  const news = [
    last && t('moved', { number: last.number, status: t(`common:status.${last.status}`) }),
    arrivals[0] && t('arrived', { number: arrivals[0].number }),
  ].filter(Boolean);
  const look = news.length > 0 ? ({ tone: 'default', weight: 'semibold' } as const) : {};
  return (
    <AppText role="status" aria-live="polite" variant="small" centred {...look}>
      {news.join(' · ') || t('soundsWhileOpen')}
    </AppText>
  );
}

interface IncomingFooterProps {
  arrivals: IncomingOrder[];
  withdrawn: OrderProgress[];
}

export function IncomingFooter({ arrivals, withdrawn }: IncomingFooterProps): ReactElement {
  const { t } = useTranslation('incoming');
  const { blocked, unblock } = useSound();
  return (
    <>
      <Withdrawals withdrawn={withdrawn} />
      {blocked ? (
        <WarningStrip icon="volume-mute-outline" message={t('muted.message')}>
          <Button label={t('muted.action')} variant="outline" size="small" onPress={unblock} />
        </WarningStrip>
      ) : (
        <LatestNews arrivals={arrivals} />
      )}
    </>
  );
}
