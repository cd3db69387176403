import type { CodeRequest } from '@yuzhny-stol/contract';
import { create } from 'zustand';

export interface SentCode extends CodeRequest {
  codeLength: number;
  /** When another code may be asked for. */
  resendAt: number;
}

/** Passes the phone between the two steps of sign-in, which keeps it out of the browser's history. */
export const useSentCode = create<{ sent: SentCode | null }>(() => ({ sent: null }));
