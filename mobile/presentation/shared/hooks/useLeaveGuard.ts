import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { i18n } from '@/core/i18n/i18n';
import { guardBrowserExits } from '@/helpers/adapters/browser-exits';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { goBack } from '@/presentation/theme/layout/screen-header';

/** True when the user agrees to lose what they typed. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    destructive: true,
  });
}

/**
 * Asks before a screen with unsaved input is left: by its back button, Android's or the browser's.
 * Returns the way out that does not ask, for after a save. It goes back unless told otherwise.
 */
export function useLeaveGuard(unsaved: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const released = useRef(false);

  async function mayLeave(): Promise<boolean> {
    if (!released.current) released.current = await confirmDiscard();
    return released.current;
  }

  usePreventRemove(unsaved, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });

  const guardsBrowser = useIsFocused() && unsaved;
  const onBrowserExit = useEffectEvent(mayLeave);
  useEffect(
    () => (guardsBrowser ? guardBrowserExits(() => onBrowserExit()) : undefined),
    [guardsBrowser],
  );

  return (navigate = goBack) => {
    released.current = true;
    navigate();
  };
}
