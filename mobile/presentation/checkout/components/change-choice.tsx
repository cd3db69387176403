import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cashSumsAbove, changeDue } from '@/core/checkout/cash-sums';
import { Chip } from '@/presentation/theme/components/chip';
import { FieldFrame } from '@/presentation/theme/components/field-frame';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useCheckoutDraft } from '../store/useCheckoutDraft';

/** The cash that the customer will hand over, so that the courier brings change. */
export function ChangeChoice({ total }: { total: number }): ReactElement {
  const { t } = useTranslation('checkout');
  const { roubles } = useFormat();
  const chosen = useCheckoutDraft(({ changeFrom }) => changeDue(changeFrom, total));
  const sums = [...new Set([...cashSumsAbove(total), chosen ?? 0, 0])].sort((a, b) => a - b);
  return (
    <FieldFrame label={t('payment.change')}>
      <View role="group" aria-label={t('payment.change')} style={tw`flex-row flex-wrap gap-x-2`}>
        {sums.map((sum) => (
          <Chip
            key={sum}
            label={sum ? t('payment.changeFrom', { sum: roubles(sum) }) : t('payment.noChange')}
            selected={sum === (chosen ?? 0)}
            onPress={() => useCheckoutDraft.setState({ changeFrom: sum || null })}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
