import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { i18n } from '@/core/i18n/i18n';
import { askBeforeUnload } from '@/helpers/adapters/page-unload';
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
 * Asks before a screen with unsaved input is left: by its back button, Android's, or a swipe.
 * Returns the way out that does not ask, for after a save. It goes back unless told otherwise.
 */
export function useLeaveGuard(unsaved: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved]);

  return (navigate = goBack) => {
    released.current = true;
    navigate();
  };
}
