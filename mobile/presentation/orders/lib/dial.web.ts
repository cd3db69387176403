import { spellPhone } from '@yuzhny-stol/contract';
import { openURL } from 'expo-linking';
import { i18n } from '@/core/i18n/i18n';
import { showToast } from '@/presentation/theme/components/toast';

/** A browser never says whether it found a dialer, so the number is always shown. */
export function dial(phone: string): void {
  showToast(spellPhone(phone), { detail: i18n.t('orders:call.dialByHand') });
  void openURL(`tel:${phone}`);
}
