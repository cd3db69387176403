import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/presentation/theme/components/button';
import { useAuthenticator, usePasskeySignIn } from '../hooks/usePasskeys';

export function PasskeySignIn(): ReactElement | null {
  const { t } = useTranslation('account');
  const authenticator = useAuthenticator();
  const signIn = usePasskeySignIn();
  if (!authenticator) return null;
  return (
    <Button
      label={t('passkey.signIn')}
      icon="key-outline"
      variant="outline"
      loading={signIn.isPending}
      onPress={() => signIn.mutate(authenticator)}
    />
  );
}
