import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import type { Action } from '@/presentation/theme/components/notice';

/** The button of an empty screen. A tab switches to the catalogue; a screen over the tabs closes. */
export function useWayToCatalogue(): Action {
  const { t } = useTranslation();
  return {
    label: t('toCatalogue'),
    onPress: () =>
      router.canDismiss() ? router.dismissTo(routes.catalogue) : router.navigate(routes.catalogue),
  };
}
