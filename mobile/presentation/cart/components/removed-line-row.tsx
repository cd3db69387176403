import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dishTitle } from '@/core/receipt/line-words';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { tw } from '@/presentation/theme/lib/tailwind';
import { putBack } from '../lib/cart-actions';
import type { RemovedLine } from '../store/useRemovedLine';

/** Stands where the line stood. A toast would cover the notices that the removal brings. */
export function RemovedLineRow({ removed }: { removed: RemovedLine }): ReactElement {
  const { t } = useTranslation('cart');
  const { name, portion } = removed.item;
  return (
    <View
      role="status"
      aria-live="polite"
      style={tw`flex-row flex-wrap items-center justify-between gap-2 rounded-3xl bg-surface py-2 pl-4 pr-2`}
    >
      <AppText variant="detail" tone="muted" style={tw`shrink`}>
        {t('removed', { name: dishTitle(name, portion) })}
      </AppText>
      <Button label={t('undo')} variant="outline" size="small" onPress={() => putBack(removed)} />
    </View>
  );
}
