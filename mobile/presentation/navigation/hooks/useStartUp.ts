import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';
import { watchConnection } from '@/core/api/connection';
import { restoreSession } from '@/core/auth/session';
import { deviceMemory } from '@/core/device/device-memory';
import { setLanguage } from '@/core/i18n/i18n';
import { watchAppFocus } from '@/core/query/app-focus';
import { watchBrowserExits } from '@/helpers/adapters/browser-exits';
import { onReturnToTab } from '@/helpers/adapters/other-tabs';
import { usePreferences } from '@/presentation/shared/store/usePreferences';
import { useAppFonts } from '@/presentation/theme/hooks/useAppFonts';

void SplashScreen.preventAutoHideAsync();
watchConnection();
watchAppFocus();
watchBrowserExits();
// Another tab may have changed the cart, or ordered it.
onReturnToTab(() => void deviceMemory.load());
usePreferences.subscribe(({ language }) => setLanguage(language));
// Storage that cannot be read leaves the user signed out, which they can mend.
const restoring = restoreSession().catch(console.error);

/** True once the first screen can be drawn in full. The splash stays until then. */
export function useStartUp(): boolean {
  const [restored, setRestored] = useState(false);
  const ready = useAppFonts() && restored;

  useEffect(() => void restoring.then(() => setRestored(true)), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
