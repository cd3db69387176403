import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { payable, type PricedColumn } from '@/core/compare/priced-column';
import type { SideBySideCell } from '@/presentation/shared/components/side-by-side';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useObstacleText } from './useObstacleText';

/** Makes a column's total: the figure, the gift beside it, and why the venue cannot win. */
export function useTotalCell(): (column: PricedColumn, best: boolean) => SideBySideCell {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const reasonsOf = useObstacleText();

  function wordOtherTotal(
    { declinedGift, total }: PricedColumn,
    shown: number,
  ): string | undefined {
    if (declinedGift) {
      return t('declinedGift', { ...declinedGift, total: format.roubles(declinedGift.total) });
    }
    return total < shown ? t('withoutGift', { total: format.roubles(total) }) : undefined;
  }

  return (column, best) => {
    const reasons = reasonsOf(column);
    const price = payable(column);
    const total = price && format.roubles(price.total);
    const gift = price && column.gift;
    const otherTotal = price && wordOtherTotal(column, price.total);
    const ink = best ? 'success' : reasons.length > 0 ? 'muted' : 'default';

    return {
      best,
      text: [total, gift && t('withGift', { name: gift }), otherTotal, ...reasons]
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
          {otherTotal ? (
            <AppText variant="small" tone={ink}>
              {otherTotal}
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
