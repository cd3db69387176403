import type { Language } from '@/core/i18n/i18n';
import { createDeviceStore } from './create-device-store';

interface Preferences {
  language: Language;
  lastCityId: string | null;
}

/** Change one with `usePreferences.setState`. They stay after sign-out. */
export const usePreferences = createDeviceStore<Preferences>(
  { name: 'preferences', version: 1, scope: 'device' },
  () => ({ language: 'ru', lastCityId: null }),
);
