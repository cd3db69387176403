import type { ReactElement } from 'react';
import { DemoUsers } from '@/presentation/auth/components/demo-users';
import { PhoneForm } from '@/presentation/auth/components/phone-form';
import { SessionEndNotice } from '@/presentation/auth/components/session-end-notice';
import { Welcome } from '@/presentation/auth/components/welcome';
import { useIsDemo } from '@/presentation/auth/hooks/useIsDemo';
import { LegalRows } from '@/presentation/legal/components/legal-rows';
import { PasskeySignIn } from '@/presentation/passkeys/components/passkey-sign-in';
import { Screen } from '@/presentation/theme/layout/screen';

export default function SignInRoute(): ReactElement {
  const isDemo = useIsDemo();
  return (
    <Screen>
      <Welcome />
      <SessionEndNotice />
      <PhoneForm />
      <PasskeySignIn />
      {isDemo && <DemoUsers />}
      <LegalRows />
    </Screen>
  );
}
