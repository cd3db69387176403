import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteMe } from '@/core/auth/services/me.service';
import { forgetSession, signOut } from '@/core/auth/session';
import { showError } from '@/presentation/shared/lib/errors';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { showToast } from '@/presentation/theme/components/toast';

interface Leaving {
  askToSignOut: () => Promise<void>;
  askToDelete: () => Promise<void>;
  deleting: boolean;
}

export function useLeaving(): Leaving {
  const { t } = useTranslation('account');
  const deletion = useMutation({
    mutationFn: deleteMe,
    onError: showError,
    onSuccess: async () => {
      await forgetSession();
      showToast(t('deletion.done'));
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
  };
}
