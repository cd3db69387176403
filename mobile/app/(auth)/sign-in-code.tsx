import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { routes } from '@/constants/routes';
import { CodeStep } from '@/presentation/auth/components/code-step';
import { useSentCode } from '@/presentation/auth/store/useSentCode';

export default function SignInCodeRoute(): ReactElement {
  const sent = useSentCode((state) => state.sent);
  // A new code starts from an empty field.
  return sent ? <CodeStep key={sent.resendAt} sent={sent} /> : <Redirect href={routes.signIn} />;
}
