import type { StatementFigures } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReceiptRow } from '@/presentation/receipt/components/receipt-row';
import { Card } from '@/presentation/theme/components/card';
import { Divider } from '@/presentation/theme/components/divider';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

export function StatementSums({ sums }: { sums: StatementFigures }): ReactElement {
  const { t } = useTranslation('statements', { keyPrefix: 'sums' });
  const { number, roubles } = useFormat();
  return (
    <Card variant="filled">
      <View role="list" aria-label={t('title')} style={tw`gap-2.5`}>
        {(['delivered', 'rejected', 'cancelled'] as const).map((outcome) => (
          <ReceiptRow key={outcome} label={t(outcome)} value={number(sums[outcome])} />
        ))}
        <Divider />
        <ReceiptRow label={t('subtotal')} value={roubles(sums.subtotal)} />
        <ReceiptRow label={t('discount')} value={roubles(-sums.discount)} />
        <ReceiptRow label={t('deliveryFee')} value={roubles(sums.deliveryFee)} />
        <ReceiptRow large label={t('total')} value={roubles(sums.total)} />
        <ReceiptRow label={t('cash')} value={roubles(sums.cash)} />
        <ReceiptRow label={t('card')} value={roubles(sums.card)} />
        <Divider />
        {(['gifts', 'dishesForPoints'] as const).map((given) => (
          <ReceiptRow
            key={given}
            label={t(given)}
            note={t('atMenuPrices')}
            value={roubles(sums[given])}
          />
        ))}
      </View>
    </Card>
  );
}
