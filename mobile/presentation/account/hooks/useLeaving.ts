import { onlineManager, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/core/api/api-error';
import { deleteMe } from '@/core/auth/services/me.service';
import { forgetSession, signOut } from '@/core/auth/session';
import { meQuery } from '@/presentation/auth/hooks/useMe';
import { showError } from '@/presentation/shared/lib/errors';
import { confirm } from '@/presentation/theme/components/confirm-dialog';

interface Leaving {
  askToSignOut: () => Promise<void>;
  askToDelete: () => Promise<void>;
  deleting: boolean;
  /** After a deletion got no reply. Had it gone through, the next read ends the session. */
  unanswered: 'unknown' | 'kept' | null;
}

export function useLeaving(): Leaving {
  const { t } = useTranslation('account');
  const me = useQuery(meQuery);
  const [lostAt, setLostAt] = useState<number | null>(null);
  const deletion = useMutation({
    mutationFn: deleteMe,
    onMutate: () => {
      setLostAt(null);
      return { sent: onlineManager.isOnline() };
    },
    onSuccess: () => forgetSession('deletion'),
    onError: (error, _nothing, attempt) => {
      if (!attempt?.sent || !(error instanceof ApiError && error.isTransient))
        return showError(error);
      setLostAt(Date.now());
      void me.refetch();
    },
  });
  const agrees = (to: 'signOut' | 'deletion'): Promise<boolean> =>
    confirm({
      title: t(`${to}.title`),
      message: t(`${to}.message`),
      confirmLabel: t(`${to}.confirm`),
      destructive: to === 'deletion',
    });

  return {
    askToSignOut: async () => {
      if (await agrees('signOut')) await signOut();
    },
    askToDelete: async () => {
      if (await agrees('deletion')) deletion.mutate();
    },
    deleting: deletion.isPending,
    unanswered: lostAt === null ? null : me.dataUpdatedAt > lostAt ? 'kept' : 'unknown',
  };
}
