import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { ProfileChanges, User } from '@yuzhny-stol/contract';
import { editMe } from '@/core/auth/services/me.service';
import { queryKeys } from '@/core/query/query-keys';

export function useEditMe(): UseMutationResult<User, Error, ProfileChanges> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: editMe,
    onSuccess: async (user) => {
      // A read that began before the change would undo it on screen.
      await client.cancelQueries({ queryKey: queryKeys.me });
      client.setQueryData(queryKeys.me, user);
    },
  });
}
