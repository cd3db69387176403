import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { queryClient } from '@/core/query/query-client';
import { UserGate } from '@/presentation/auth/components/user-gate';
import { useSession } from '@/presentation/auth/hooks/useSession';
import { stackOptions } from '@/presentation/navigation/components/flow-stack';
import '@/presentation/navigation/covered-screens.css';
import { useOpeningLink } from '@/presentation/navigation/hooks/useOpeningLink';
import { useStartUp } from '@/presentation/navigation/hooks/useStartUp';
import { OfflineBanner } from '@/presentation/shared/components/offline-banner';
import { KitProvider } from '@/presentation/theme/layout/kit-provider';

export { CrashScreen as ErrorBoundary } from '@/presentation/navigation/components/crash-screen';

export default function RootLayout(): ReactElement | null {
  const ready = useStartUp();
  const signedIn = useSession().userId !== null;
  useOpeningLink(ready);
  if (!ready) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <KitProvider banner={<OfflineBanner />}>
        <UserGate>
          <Stack screenOptions={stackOptions}>
            <Stack.Protected guard={signedIn}>
              <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={!signedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
            <Stack.Screen name="legal" />
          </Stack>
        </UserGate>
      </KitProvider>
    </QueryClientProvider>
  );
}
