import type { CodeRequest } from '@yuzhny-stol/contract';
import type { CodeDelivery } from '@/core/auth/services/sign-in.service';
import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

export interface SentCode extends CodeRequest {
  codeLength: number;
  delivery: CodeDelivery;
  /** When another code may be asked for. */
  resendAt: number;
  /** From then on the code is sure to be too old. */
  expiresAt: number;
}

/**
 * The sign-in that is under way. It is stored, since a phone may close the app while its user reads
 * the SMS. It belongs to the device, since it has no user yet.
 */
export const useSentCode = createDeviceStore<{ sent: SentCode | null }>(
  { name: 'sent-code', version: 1, scope: 'device' },
  () => ({ sent: null }),
);
