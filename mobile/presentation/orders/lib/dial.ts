import { spellPhone } from '@yuzhny-stol/contract';
import { openURL } from 'expo-linking';
import { i18n } from '@/core/i18n/i18n';
import { showToast } from '@/presentation/theme/components/toast';

/** Opens the dialer. A tablet has none, so there the number is shown instead. */
export function dial(phone: string): void {
  openURL(`tel:${phone}`).catch(() =>
    showToast(i18n.t('orders:call.noDialer'), { detail: spellPhone(phone) }),
  );
}
