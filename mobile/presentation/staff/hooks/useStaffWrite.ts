import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';

// The user is among them because an administrator may link their own phone to a venue.
const editedByStaff = [
  queryKeys.venues.all,
  queryKeys.cities.all,
  queryKeys.quotes.all,
  queryKeys.users.all,
  queryKeys.legal,
  queryKeys.me,
];

function renewStaffEdits(): Promise<unknown> {
  return Promise.all(editedByStaff.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Leaves the asking until a screen is opened or returned to, for edits that come in quick runs. */
export function outdateStaffEdits(): void {
  for (const queryKey of editedByStaff) {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

/** A write that stays pending until the open lists show its result. */
export function useStaffWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: write,
    onSuccess: renewStaffEdits,
    // A reply can be lost after the write was made, and a refusal often means a stale list.
    onError: () => void renewStaffEdits(),
  });
}
