import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { CodeForm } from '@/presentation/auth/components/code-form';
import { useSentCode } from '@/presentation/auth/store/useSentCode';
import { Screen } from '@/presentation/theme/layout/screen';

export default function SignInCodeRoute(): ReactElement {
  const { t } = useTranslation('auth');
  const sent = useSentCode((state) => state.sent);
  if (!sent) return <Redirect href={routes.signIn} />;
  return (
    <Screen title={t('code.title')} back>
      {/* A new code starts from an empty field. */}
      <CodeForm key={sent.resendAt} sent={sent} />
    </Screen>
  );
}
