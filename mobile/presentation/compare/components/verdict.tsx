import type { Cheapest } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PricedColumn } from '@/core/compare/priced-column';
import { Notice } from '@/presentation/theme/components/notice';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

/** One line that names the cheapest venue, and by how much. */
export function Verdict({ cheapest }: { cheapest: Cheapest<PricedColumn> }): ReactElement {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const { winners, margin } = cheapest;
  const [first] = winners;
  if (!first) {
    return <Notice tone="warning" title={t('verdict.nobody')} message={t('verdict.nobodyHint')} />;
  }

  const values = {
    venues: winners.map(({ venue }) => t('quoted', { name: venue.name })).join(t('and')),
    total: format.roubles(first.total),
    margin: format.roubles(margin ?? 0),
  };
  const outcome = margin !== null ? 'cheaper' : winners.length > 1 ? 'level' : 'alone';
  const needsDeclining = winners.some(({ price, total }) => price && price.total > total);
  const price = t(needsDeclining ? 'verdict.totalWithoutGift' : 'verdict.total', values);
  return (
    <Notice
      tone="success"
      icon="trophy-outline"
      title={t(`verdict.${outcome}`, values)}
      message={first.readiness === 'later' ? `${price}\n${t('verdict.preOrder')}` : price}
    />
  );
}
