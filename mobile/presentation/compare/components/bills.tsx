import type { Estimate } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findCheapest } from '@/core/compare/cheapest';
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
import { payable, type Pricing } from '../lib/pricing';
import { entriesCell } from './cell-entries';
import { Verdict } from './verdict';

interface BillsProps {
  columns: readonly string[];
  pricing: Pricing;
  /** Rows of the caller's own, under the totals. */
  children?: ReactNode;
}

/** The verdict, each column's total, and then what the total is made of. */
export function Bills({ columns, pricing, children }: BillsProps): ReactElement {
  const { t } = useTranslation(['compare', 'common', 'errors']);
  const format = useFormat();
  const offerText = useOfferText();
  const totalCell = useTotalCell();
  const online = useOnline();
  const { bills, updating, error, retry } = pricing;

  if (!online) {
    const cells = columns.map((): SideBySideCell => ({ text: t('errors:offline'), tone: 'muted' }));
    return (
      <SideBySide label={t('bill')} columns={columns}>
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
  if (!bills) return <Skeleton height={72} count={3} />;

  const cheapest = findCheapest(bills);
  const marked: number[] = bills.length > cheapest.winners.length ? cheapest.winners : [];
  const dash: SideBySideCell = { text: '—', tone: 'muted' };
  const cellsOf = (cellOf: (price: Estimate) => SideBySideCell): SideBySideCell[] =>
    bills.map(payable).map((price) => (price ? cellOf(price) : dash));

  return (
    <View aria-busy={updating} style={tw.style('gap-1', updating && 'opacity-50')}>
      {bills.length > 1 && <Verdict bills={bills} />}
      <SideBySide label={t('bill')} columns={columns}>
        <SideBySideRow
          label={t('rows.total')}
          cells={bills.map((bill, column) => totalCell(bill, marked.includes(column)))}
        />
        {children}
        <SideBySideRow
          label={t('rows.food')}
          cells={bills.map(({ price }) =>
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
