import { showError } from '@/presentation/shared/lib/errors';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { useStaffWrite } from './useStaffWrite';

export interface ConfirmedWrite {
  title: string;
  message: string;
  confirmLabel: string;
  write: () => Promise<unknown>;
  onDone?: () => void;
}

/** A write that takes something away, and so is made only after a question. */
export function useConfirmedWrite({ write, onDone, ...question }: ConfirmedWrite): {
  ask: () => Promise<void>;
  isPending: boolean;
} {
  // The write travels with the call: by the time of the answer, a list may have reused this row.
  const { mutate, isPending } = useStaffWrite((agreed: typeof write) => agreed());
  async function ask(): Promise<void> {
    if (!(await confirm({ ...question, destructive: true }))) return;
    mutate(write, { onSuccess: () => onDone?.(), onError: showError });
  }
  return { ask, isPending };
}
