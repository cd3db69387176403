import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { DishChoice } from '../hooks/useDishChoice';

/** Money or points. Nothing for a size that points do not buy. */
export function DishPayment({ choice }: { choice: DishChoice }): ReactElement | null {
  const { t } = useTranslation('venue');
  const format = useFormat();
  const { dish, groups, item, setForPoints } = choice;
  if (!choice.points) return null;

  const { price, spare, affordable } = choice.points;
  const points = format.points(Math.max(0, spare));
  const hasPaidOptions = groups.some(({ options }) => options.some((option) => option.price > 0));
  return (
    <View style={tw`gap-2`}>
      <Card rows role="radiogroup" aria-label={t('dish.payment')}>
        <OptionRow
          label={t('dish.forRoubles')}
          value={format.roubles(dish.price)}
          selected={!item.paidWithPoints}
          onPress={() => setForPoints(false)}
        />
        <OptionRow
          label={t('forPoints')}
          value={format.points(price)}
          selected={item.paidWithPoints}
          disabled={affordable < 1}
          onPress={() => setForPoints(true)}
        />
      </Card>
      <AppText variant="small" style={tw`px-4`}>
        {affordable > 0
          ? t('dish.pointsEnough', { points, qty: affordable })
          : t('dish.pointsLacking', { points, missing: format.number(price - spare) })}
        {affordable > 0 && hasPaidOptions ? ` ${t('dish.pointsNoExtras')}` : ''}
      </AppText>
    </View>
  );
}
