import { limits } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/presentation/theme/components/list-row';
import { useAddPasskey, useAuthenticator, usePasskeys } from '../hooks/usePasskeys';

export function AddPasskeyRow(): ReactElement | null {
  const { t } = useTranslation('account');
  const authenticator = useAuthenticator();
  const add = useAddPasskey();
  const full = usePasskeys().data?.length === limits.passkeysPerUser;
  if (!authenticator) return null;
  return (
    <ListRow
      icon="add-circle-outline"
      label={t('passkey.add')}
      hint={t(full ? 'passkey.full' : 'passkey.hint')}
      disabled={add.isPending || full}
      onPress={() => add.mutate(authenticator)}
    />
  );
}
