import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SideBySideCell } from '@/presentation/shared/components/side-by-side';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { payable, type Bill } from '../lib/pricing';
import { useObstacleText } from './useObstacleText';

/** Makes a column's total: the figure, the gift beside it, and why the venue cannot win. */
export function useTotalCell(): (bill: Bill, best: boolean) => SideBySideCell {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const reasonsOf = useObstacleText();

  return (bill, best) => {
    const reasons = reasonsOf(bill);
    const price = payable(bill);
    const total = price && format.roubles(price.total);
    const gift = bill.venue.promotions.find(({ id }) => id === price?.promotionId)?.gift?.name;
    const withoutGift =
      price && price.totalWithoutGift < price.total
        ? t('withoutGift', { total: format.roubles(price.totalWithoutGift) })
        : undefined;
    const ink = best ? 'success' : reasons.length > 0 ? 'muted' : 'default';

    return {
      best,
      text: [total, gift && t('withGift', { name: gift }), withoutGift, ...reasons]
        .filter(Boolean)
        .join(', '),
      content: (
        <>
          {total ? (
            <AppText variant="subheading" role="none" weight="semibold" tone={ink}>
              {total}
            </AppText>
          ) : null}
          {gift ? (
            <View>
              <View style={tw`flex-row items-center gap-1`}>
                <Icon name="gift-outline" size={14} tone="accent" />
                <AppText variant="small" tone="accent" weight="medium">
                  {t('gift')}
                </AppText>
              </View>
              <AppText variant="small" tone="accent">
                {gift}
              </AppText>
            </View>
          ) : null}
          {withoutGift ? (
            <AppText variant="small" weight="semibold" tone={ink}>
              {withoutGift}
            </AppText>
          ) : null}
          {reasons.map((reason) => (
            <AppText key={reason} variant="small" weight="medium" tone="warning">
              {reason}
            </AppText>
          ))}
        </>
      ),
    };
  };
}
