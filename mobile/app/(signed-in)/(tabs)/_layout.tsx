import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useWorkTabBadge } from '@/presentation/incoming/hooks/useWorkTabBadge';
import { screenLayout } from '@/presentation/navigation/components/screen-layout';
import { tabBarOptions, tabOptions } from '@/presentation/navigation/components/tab-options';
import { staffOnly } from '@/presentation/work/components/staff-only';

const StationWarnings = staffOnly('StationWarnings', null);

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'tabs' });
  const { bottom } = useSafeAreaInsets();
  const me = useMe();
  const workBadge = useWorkTabBadge();
  return (
    <Tabs
      screenOptions={tabBarOptions(bottom)}
      screenLayout={screenLayout}
      tabBar={(bar) => (
        <>
          {me.operatedVenueIds.length > 0 && <StationWarnings />}
          <BottomTabBar {...bar} />
        </>
      )}
    >
      <Tabs.Screen name="index" options={tabOptions(t('catalogue'), 'restaurant')} />
      <Tabs.Screen name="promotions" options={tabOptions(t('promotions'), 'pricetags')} />
      <Tabs.Screen name="orders" options={tabOptions(t('orders'), 'receipt')} />
      <Tabs.Screen name="account" options={tabOptions(t('account'), 'person')} />
      <Tabs.Protected guard={me.role === 'admin' || me.operatedVenueIds.length > 0}>
        <Tabs.Screen
          name="work"
          options={{ ...tabOptions(t('work'), 'briefcase'), ...workBadge }}
        />
      </Tabs.Protected>
    </Tabs>
  );
}
