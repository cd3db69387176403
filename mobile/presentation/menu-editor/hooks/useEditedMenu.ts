import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { VenuePage } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { applyQuickEdit, type EditedMenu, type QuickEdit } from '@/core/menu-editor/quick-edit';
import { sendQuickEdit } from '@/core/menu-editor/services/menu-editor.service';
import { queryKeys } from '@/core/query/query-keys';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import type { Loadable } from '@/presentation/shared/components/query-state';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { createSessionStore } from '@/presentation/shared/store/create-session-store';
import { outdateStaffEdits } from '@/presentation/staff/hooks/useStaffWrite';
import { showToast } from '@/presentation/theme/components/toast';

// Not the mutations' own state, which is announced a tick later: a switch would flick back meanwhile.
const useUnanswered = createSessionStore<{ edits: QuickEdit[] }>({ edits: [] });

/** The server's menu with the unanswered quick edits laid over it, so a failed one just drops out. */
export function useEditedMenu(venueId: string): Loadable<EditedMenu> {
  const { data: venue, error, isFetching, refetch } = useVenuePage(venueId);
  const pending = useUnanswered(({ edits }) => edits);
  const data = venue && pending.reduce<EditedMenu>(applyQuickEdit, venue);
  return { data, error, isFetching, refetch };
}

export function useQuickEdit(): (edit: QuickEdit) => void {
  const { t } = useTranslation('menuEditor');
  const client = useQueryClient();
  const { mutate } = useMutation({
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
    onSettled: (_reply, _error, edit) => {
      const edits = useUnanswered.getState().edits.filter((other) => other !== edit);
      useUnanswered.setState({ edits });
      if (edits.length > 0) return;
      outdateStaffEdits();
      void client.refetchQueries({ queryKey: queryKeys.venues.page(edit.venueId) });
    },
  });
  return (edit) => {
    useUnanswered.setState(({ edits }) => ({ edits: [...edits, edit] }));
    mutate(edit);
  };
}
