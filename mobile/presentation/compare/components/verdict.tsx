import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findCheapest } from '@/core/compare/cheapest';
import { Notice } from '@/presentation/theme/components/notice';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import type { Bill } from '../lib/pricing';

/** One line that names the cheapest venue, and by how much. */
export function Verdict({ bills }: { bills: readonly Bill[] }): ReactElement {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const cheapest = findCheapest(bills);
  if (cheapest.outcome === 'nobody') {
    return <Notice tone="warning" title={t('verdict.nobody')} message={t('verdict.nobodyHint')} />;
  }

  const winners = cheapest.winners.flatMap((column) => bills[column] ?? []);
  const values = {
    venues: winners.map(({ venue }) => t('quoted', { name: venue.name })).join(t('and')),
    total: format.roubles(cheapest.total),
    margin: cheapest.outcome === 'cheaper' ? format.roubles(cheapest.margin) : '',
  };
  const needsDeclining = winners.some(({ price }) => price && price.total > cheapest.total);
  return (
    <Notice
      tone="success"
      icon="trophy-outline"
      title={t(`verdict.${cheapest.outcome}`, values)}
      message={t(needsDeclining ? 'verdict.totalWithoutGift' : 'verdict.total', values)}
    />
  );
}
