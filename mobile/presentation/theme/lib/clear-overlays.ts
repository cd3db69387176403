import { withdrawQuestion } from '../components/confirm-dialog';
import { dismissToasts } from '../components/toast';

/** Takes away what lies over the screens and would outlive them: toasts, and an open question. */
export function clearOverlays(): void {
  dismissToasts();
  withdrawQuestion();
}
