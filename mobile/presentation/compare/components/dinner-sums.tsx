import type { Dinner } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ink } from '@/constants/theme';
import { dinnerColumn } from '@/core/compare/priced-column';
import { AppText } from '@/presentation/theme/components/app-text';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

function Sum({ label, value, tone }: { label: string; value: string; tone?: Ink }): ReactElement {
  return (
    <View accessible style={tw`flex-row flex-wrap justify-between gap-x-3`}>
      <AppText variant="detail" tone="muted" style={tw`shrink`}>
        {label}
      </AppText>
      <AppText variant="detail" weight="medium" tone={tone}>
        {value}
      </AppText>
    </View>
  );
}

/** What lies between the dishes' prices and the total: the promotion and the delivery. */
export function DinnerSums({ dinner }: { dinner: Dinner }): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  const format = useFormat();
  const { discount, deliveryFee, promotion } = dinner.quote;
  const { gift, declinedGift } = dinnerColumn(dinner);
  return (
    <View style={tw`gap-1 rounded-2xl bg-surface px-3 py-2`}>
      {promotion && discount > 0 && (
        <Sum label={promotion.title} value={format.roubles(-discount)} tone="success" />
      )}
      {gift ? <Sum label={gift} value={t('gift')} tone="accent" /> : null}
      <Sum
        label={t('rows.fee')}
        value={deliveryFee > 0 ? format.roubles(deliveryFee) : t('common:free')}
        tone={deliveryFee > 0 ? undefined : 'success'}
      />
      {declinedGift && (
        <AppText variant="small">
          {t('declinedGift', { ...declinedGift, total: format.roubles(declinedGift.total) })}
        </AppText>
      )}
    </View>
  );
}
