import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { AppText } from '@/presentation/theme/components/app-text';
import { Meter } from '@/presentation/theme/components/meter';
import { Notice } from '@/presentation/theme/components/notice';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useBlockerText } from '../hooks/useBlockerText';
import { useOtherCity } from '../hooks/useOtherCity';
import type { PricedCart } from '../hooks/usePricedCart';

/** Above the main button, always in sight: the first reason why the order cannot be placed. */
export function CartStatus({ priced }: { priced: PricedCart }): ReactElement | null {
  const { t } = useTranslation(['cart', 'common', 'errors']);
  const online = useOnline();
  const wordBlocker = useBlockerText();
  const city = useOtherCity();
  const { shown, current, error, reprice } = priced;

  if (!online) {
    return (
      <Notice icon="cloud-offline-outline" title={t('errors:offline')} message={t('offline')} />
    );
  }
  if (error) {
    return (
      <Notice
        tone="danger"
        title={t('notPriced')}
        message={errorMessage(error)}
        action={{ label: t('common:retry'), onPress: () => void reprice() }}
      />
    );
  }

  const blockers = shown?.blockers ?? [];
  const [blocker] = blockers;
  if (!blocker && !city) return null;
  return (
    <View style={tw.style('gap-2 px-2', !current && 'opacity-50')}>
      <AppText variant="detail" weight="medium" tone="warning" aria-live="polite">
        {blocker ? wordBlocker(blocker, blockers).summary : t('otherCity.title', { city })}
      </AppText>
      {shown && blocker?.code === 'below_min_order' && (
        <Meter label={t('minimum')} value={shown.subtotal} max={shown.minOrder} tone="warning" />
      )}
    </View>
  );
}
