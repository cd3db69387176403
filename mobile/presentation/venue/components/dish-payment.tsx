import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

interface DishPaymentProps {
  price: number;
  pointsPrice: number;
  sparePoints: number;
  forPoints: boolean;
  onChange: (forPoints: boolean) => void;
}

export function DishPayment({
  price,
  pointsPrice,
  sparePoints,
  forPoints,
  onChange,
}: DishPaymentProps): ReactElement {
  const { t } = useTranslation('venue');
  const format = useFormat();
  const points = format.points(Math.max(0, sparePoints));
  const qty = Math.floor(sparePoints / pointsPrice);
  return (
    <View style={tw`gap-2`}>
      <Card rows role="radiogroup" aria-label={t('dish.payment')}>
        <OptionRow
          label={t('dish.forRoubles')}
          icon="wallet-outline"
          value={format.roubles(price)}
          selected={!forPoints}
          onPress={() => onChange(false)}
        />
        <OptionRow
          label={t('forPoints')}
          icon="sparkles-outline"
          value={format.points(pointsPrice)}
          selected={forPoints}
          disabled={qty < 1}
          onPress={() => onChange(true)}
        />
      </Card>
      <AppText variant="detail" tone="muted" style={tw`px-4`}>
        {qty > 0
          ? t('dish.pointsEnough', { points, qty })
          : t('dish.pointsLacking', { points, missing: format.number(pointsPrice - sparePoints) })}
      </AppText>
    </View>
  );
}
