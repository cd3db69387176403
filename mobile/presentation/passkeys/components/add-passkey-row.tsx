import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/presentation/theme/components/list-row';
import { useAddPasskey, useAuthenticator } from '../hooks/usePasskeys';

export function AddPasskeyRow(): ReactElement | null {
  const { t } = useTranslation('account');
  const authenticator = useAuthenticator();
  const add = useAddPasskey();
  if (!authenticator) return null;
  return (
    <ListRow
      icon="key-outline"
      label={t('passkey.add')}
      hint={t('passkey.hint')}
      disabled={add.isPending}
      onPress={() => add.mutate(authenticator)}
    />
  );
}
