import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { meQuery } from '@/presentation/auth/hooks/useMe';
import { useIsCityRetired } from '@/presentation/cities/hooks/useIsCityRetired';
import { stackOptions } from '@/presentation/navigation/components/flow-stack';
import { Watchers } from '@/presentation/navigation/components/watchers';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';

/** Back from a screen that a link opened leads to the tabs, not out of the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement | null {
  // The balance, the role and the city can all change elsewhere.
  const me = useLiveQuery(meQuery).data;
  const cityRetired = useIsCityRetired(me?.cityId ?? null);
  if (!me) return null;

  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={me.cityId !== null && !cityRetired}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(ordering)" />
          <Stack.Protected guard={me.operatedVenueIds.length > 0}>
            <Stack.Screen name="(operator)" />
          </Stack.Protected>
          <Stack.Protected guard={me.role === 'admin'}>
            <Stack.Screen name="(admin)" />
          </Stack.Protected>
        </Stack.Protected>
        <Stack.Screen name="city" />
      </Stack>
      <Watchers />
    </>
  );
}
