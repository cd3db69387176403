import { findCheapest, type Dinner } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canGoToCart, dinnerColumn } from '@/core/compare/priced-column';
import { AppText } from '@/presentation/theme/components/app-text';
import { buttonGrounds, buttonInk } from '@/presentation/theme/components/button';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

interface OrderBarProps {
  dinners: readonly Dinner[];
  /** The totals are being renewed, and must not be ordered. */
  updating: boolean;
  /** Under their columns. Otherwise one above another, each with its venue's name. */
  abreast: boolean;
  onOrder: (dinner: Dinner) => void;
}

/** "Order here" for each column, with the total that the cart will have. */
export function OrderBar({ dinners, updating, abreast, onOrder }: OrderBarProps): ReactElement {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const columns = dinners.map((dinner) => ({ dinner, ...dinnerColumn(dinner) }));
  const { winners } = findCheapest(columns);

  return (
    <View style={abreast ? tw`flex-row gap-1` : tw`gap-2`}>
      {columns.map((column) => {
        const { venue, price, dinner } = column;
        const figure = price ? format.roubles(price.total) : '—';
        const variant = winners.includes(column) ? 'primary' : 'secondary';
        // Else a total below the winner's would stand there unexplained.
        const label = t(`order.when.${column.readiness}`);
        const text = { centred: true, tone: buttonInk(variant) };
        return (
          <Tap
            key={venue.id}
            aria-label={`${t('order.here')} ${figure}, ${venue.name}`}
            accessibilityHint={label}
            disabled={updating || !canGoToCart(column)}
            onPress={() => onOrder(dinner)}
            style={tw.style(
              'min-h-12 justify-center rounded-2xl px-1 py-1',
              abreast && 'flex-1',
              buttonGrounds[variant],
            )}
          >
            <AppText {...text} variant="small">
              {abreast ? label : `${label}: ${venue.name}`}
            </AppText>
            <AppText {...text} weight="semibold">
              {figure}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}
