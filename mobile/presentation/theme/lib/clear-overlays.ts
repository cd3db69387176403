import { toast } from 'sonner-native';
import { withdrawQuestion } from '../components/confirm-dialog';

/** Takes away what lies over the screens and would outlive them: toasts, and an open question. */
export function clearOverlays(): void {
  toast.dismiss();
  withdrawQuestion();
}
