import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoUsers } from '@/presentation/auth/components/demo-users';
import { PhoneForm } from '@/presentation/auth/components/phone-form';
import { Welcome } from '@/presentation/auth/components/welcome';
import { useIsDemo } from '@/presentation/auth/hooks/useIsDemo';
import { useSession } from '@/presentation/auth/hooks/useSession';
import { PasskeySignIn } from '@/presentation/passkeys/components/passkey-sign-in';
import { Notice } from '@/presentation/theme/components/notice';
import { Screen } from '@/presentation/theme/layout/screen';

export default function SignInRoute(): ReactElement {
  const { t } = useTranslation('errors');
  const { expired } = useSession();
  const isDemo = useIsDemo();
  return (
    <Screen>
      <Welcome />
      {expired && <Notice tone="warning" message={t('unauthorized')} />}
      <PhoneForm />
      <PasskeySignIn />
      {isDemo && <DemoUsers />}
    </Screen>
  );
}
