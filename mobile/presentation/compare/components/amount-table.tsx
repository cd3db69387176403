import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { AmountField } from '@/presentation/shared/components/amount-field';
import { Notice } from '@/presentation/theme/components/notice';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useEstimates } from '../hooks/useEstimates';
import { useComparison } from '../store/useComparison';
import { TotalsTable } from './totals-table';

interface AmountTableProps {
  venues: readonly VenueColumn[];
}

function Estimates({ venues, amount }: AmountTableProps & { amount: number }): ReactElement {
  return (
    <TotalsTable names={venues.map(({ name }) => name)} totals={useEstimates(venues, amount)} />
  );
}

/** "What I would pay" for an amount of food. */
export function AmountTable({ venues }: AmountTableProps): ReactElement {
  const { t } = useTranslation('compare');
  const amount = useComparison((comparison) => comparison.amount);
  return (
    <View style={tw`gap-4 pt-3`}>
      <AmountField
        label={t('amount.label')}
        value={amount}
        onChange={(next) => useComparison.setState({ amount: next })}
      />
      {amount ? (
        <Estimates venues={venues} amount={amount} />
      ) : (
        <Notice message={t('amount.hint')} />
      )}
    </View>
  );
}
