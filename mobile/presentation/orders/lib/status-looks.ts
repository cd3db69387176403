import type { OrderStatus } from '@yuzhny-stol/contract';
import type { Tint } from '@/constants/theme';
import type { IconName } from '@/presentation/theme/components/icon';

export const statusLooks: Record<OrderStatus, { tone: Tint; icon: IconName }> = {
  submitted: { tone: 'warning', icon: 'hourglass-outline' },
  accepted: { tone: 'accent', icon: 'checkmark-outline' },
  cooking: { tone: 'accent', icon: 'flame-outline' },
  on_way: { tone: 'accent', icon: 'bicycle-outline' },
  delivered: { tone: 'success', icon: 'checkmark-done-outline' },
  rejected: { tone: 'danger', icon: 'close-outline' },
  cancelled: { tone: 'muted', icon: 'close-outline' },
  logged: { tone: 'muted', icon: 'call-outline' },
};
