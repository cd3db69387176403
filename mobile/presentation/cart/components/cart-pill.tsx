import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { floatingShadow } from '@/constants/theme';
import { missingToMinimum } from '@/core/cart/minimum';
import { isLineBlocker } from '@/core/receipt/line-blockers';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { usePricedCart } from '../hooks/usePricedCart';
import { useTextRoom } from '../hooks/useTextRoom';
import { useTrailingCart } from '../hooks/useTrailingCart';

/** The whole total, delivery and promotion included. Nothing while the cart is empty. */
export function CartPill(): ReactElement | null {
  const { t } = useTranslation(['cart', 'common', 'errors']);
  const format = useFormat();
  const online = useOnline();
  const cart = useTrailingCart();
  const { venue, items } = cart;
  const { current, shown, changes } = usePricedCart(cart);
  const room = useTextRoom();
  if (!venue) return null;

  const count = items.reduce((sum, item) => sum + item.qty, 0);
  const missing = missingToMinimum(shown);
  const needsMending = shown?.blockers.some(isLineBlocker);
  const dishes = t('common:dishes', { count });
  const remark = [
    !online && t('errors:offline'),
    changes.length > 0 && t('pill.changed'),
    needsMending && t('pill.mend'),
    missing > 0 && t('pill.missing', { missing: format.roubles(missing) }),
  ].find(Boolean);

  return (
    <Tap
      onPress={() => router.navigate(routes.cart)}
      style={[
        tw`min-h-15 flex-row items-center gap-3 rounded-full bg-primary px-5 py-2`,
        { boxShadow: floatingShadow },
      ]}
    >
      {room === 'wide' && <Icon name="bag-handle-outline" size={22} tone="inverse" />}
      <View style={tw`flex-1`}>
        <AppText weight="medium" tone="inverse">
          {room === 'wide' ? `${t('title')} · ${dishes}` : t('title')}
        </AppText>
        <AppText variant="small" tone="inverse" numberOfLines={remark ? undefined : 1}>
          {remark || (room === 'wide' ? venue.name : dishes)}
        </AppText>
      </View>
      <AppText
        weight="semibold"
        tone="inverse"
        aria-busy={!current}
        style={!current && tw`opacity-50`}
      >
        {shown && !needsMending ? format.roubles(shown.total) : '…'}
      </AppText>
    </Tap>
  );
}
