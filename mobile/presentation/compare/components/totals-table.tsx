import { findCheapest, type Estimate } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { payable, type PricedColumn } from '@/core/compare/priced-column';
import { useOfferText } from '@/presentation/promotions/hooks/useOfferText';
import {
  SideBySide,
  SideBySideRow,
  type SideBySideCell,
} from '@/presentation/shared/components/side-by-side';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { Notice } from '@/presentation/theme/components/notice';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useTotalCell } from '../hooks/useTotalCell';
import { entriesCell } from './cell-entries';
import { Verdict } from './verdict';

/** Every column's total, from one answer. */
export interface Totals {
  columns: PricedColumn[] | undefined;
  /** The columns are still those of the amount or the dinner before the last change. */
  updating: boolean;
  error: Error | null;
  retry: () => void;
}

interface TotalsTableProps {
  names: readonly string[];
  totals: Totals;
}

/** The verdict, each column's total, and then what the total is made of. */
export function TotalsTable({ names, totals }: TotalsTableProps): ReactElement {
  const { t } = useTranslation(['compare', 'common', 'errors']);
  const format = useFormat();
  const offerText = useOfferText();
  const totalCell = useTotalCell();
  const online = useOnline();
  const { columns, updating, error, retry } = totals;

  if (!online) {
    const cells = names.map((): SideBySideCell => ({ text: t('errors:offline'), tone: 'muted' }));
    return (
      <SideBySide label={t('totals')} columns={names}>
        <SideBySideRow label={t('rows.total')} cells={cells} />
      </SideBySide>
    );
  }
  if (error) {
    const action = { label: t('common:retry'), onPress: retry };
    return (
      <Notice tone="danger" title={t('notPriced')} message={errorMessage(error)} action={action} />
    );
  }
  if (!columns) return <Skeleton height={72} count={3} />;

  const cheapest = findCheapest(columns);
  const marked = columns.length > cheapest.winners.length ? cheapest.winners : [];
  const dash: SideBySideCell = { text: '—', tone: 'muted' };
  const cellsOf = (cellOf: (price: Estimate) => SideBySideCell): SideBySideCell[] =>
    columns.map(payable).map((price) => (price ? cellOf(price) : dash));

  return (
    <View aria-busy={updating} style={tw.style('gap-1', updating && 'opacity-50')}>
      {columns.length > 1 && <Verdict cheapest={cheapest} />}
      <SideBySide label={t('totals')} columns={names}>
        <SideBySideRow
          label={t('rows.total')}
          cells={columns.map((column) => totalCell(column, marked.includes(column)))}
        />
        <SideBySideRow
          label={t('rows.food')}
          cells={columns.map(({ price }) =>
            price ? { text: format.roubles(price.subtotal) } : dash,
          )}
        />
        <SideBySideRow
          label={t('rows.promotion')}
          cells={cellsOf(({ promotion }) =>
            promotion
              ? entriesCell([{ title: offerText.benefit(promotion), notes: [promotion.title] }])
              : { text: t('none'), tone: 'muted' },
          )}
        />
        <SideBySideRow
          label={t('rows.discount')}
          cells={cellsOf(({ discount }) =>
            discount > 0
              ? { text: format.roubles(-discount), tone: 'success' }
              : { text: t('none'), tone: 'muted' },
          )}
        />
        <SideBySideRow
          label={t('rows.fee')}
          cells={cellsOf(({ deliveryFee }) =>
            deliveryFee > 0
              ? { text: format.roubles(deliveryFee) }
              : { text: t('common:free'), tone: 'success' },
          )}
        />
        <SideBySideRow
          label={t('rows.pointsEarned')}
          cells={cellsOf(({ pointsEarned }) => ({
            text: format.signed(pointsEarned),
            tone: 'accent',
          }))}
        />
      </SideBySide>
    </View>
  );
}
