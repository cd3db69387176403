import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import type { VenuePage } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { applyQuickEdit, type EditedMenu, type QuickEdit } from '@/core/menu-editor/quick-edit';
import { sendQuickEdit } from '@/core/menu-editor/services/menu-editor.service';
import { queryKeys } from '@/core/query/query-keys';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import type { Loadable } from '@/presentation/shared/components/query-state';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { outdateStaffEdits } from '@/presentation/staff/hooks/useStaffWrite';
import { showToast } from '@/presentation/theme/components/toast';

const mutationKey = ['quick-edit'];

/** The server's menu with the unanswered quick edits laid over it, so a failed one just drops out. */
export function useEditedMenu(venueId: string): Loadable<EditedMenu> {
  const { data: venue, error, isFetching, refetch } = useVenuePage(venueId);
  const pending = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as QuickEdit,
  });
  const data = venue && pending.reduce<EditedMenu>(applyQuickEdit, venue);
  return { data, error, isFetching, refetch };
}

export function useQuickEdit(): (edit: QuickEdit) => void {
  const { t } = useTranslation('menuEditor');
  const client = useQueryClient();
  return useMutation({
    mutationKey,
    // One at a time, or two quick taps could reach the server in the wrong order.
    scope: { id: 'quick-edit' },
    mutationFn: sendQuickEdit,
    onSuccess: async (_, edit) => {
      const queryKey = queryKeys.venues.page(edit.venueId);
      // A read that began before the change would undo it on screen.
      await client.cancelQueries({ queryKey });
      client.setQueryData<VenuePage>(queryKey, (venue) => venue && applyQuickEdit(venue, edit));
    },
    onError: (error, edit) =>
      showToast(edit.kind === 'order' ? t('notMoved') : t('notSwitched', { name: edit.name }), {
        tone: 'danger',
        detail: errorMessage(error),
      }),
    onSettled: (_reply, _error, { venueId }) => {
      if (client.isMutating({ mutationKey }) > 1) return;
      outdateStaffEdits();
      void client.refetchQueries({ queryKey: queryKeys.venues.page(venueId) });
    },
  }).mutate;
}
