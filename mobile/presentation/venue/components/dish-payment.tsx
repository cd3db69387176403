import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { DishChoice } from '../hooks/useDishChoice';

interface DishPaymentProps {
  pointsPrice: number;
  choice: DishChoice;
}

export function DishPayment({ pointsPrice, choice }: DishPaymentProps): ReactElement {
  const { item, sparePoints, affordable, setForPoints } = choice;
  const { t } = useTranslation('venue');
  const format = useFormat();
  const points = format.points(Math.max(0, sparePoints));
  return (
    <View style={tw`gap-2`}>
      <Card rows role="radiogroup" aria-label={t('dish.payment')}>
        <OptionRow
          label={t('dish.forRoubles')}
          icon="wallet-outline"
          value={format.roubles(item.price)}
          selected={!item.paidWithPoints}
          onPress={() => setForPoints(false)}
        />
        <OptionRow
          label={t('forPoints')}
          icon="sparkles-outline"
          value={format.points(pointsPrice)}
          selected={item.paidWithPoints}
          disabled={affordable < 1}
          onPress={() => setForPoints(true)}
        />
      </Card>
      <AppText variant="detail" tone="muted" style={tw`px-4`}>
        {affordable > 0
          ? t('dish.pointsEnough', { points, qty: affordable })
          : t('dish.pointsLacking', { points, missing: format.number(pointsPrice - sparePoints) })}
      </AppText>
    </View>
  );
}
