import { SECOND } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { wordWait } from '@/presentation/shared/lib/errors';
import { Button } from '@/presentation/theme/components/button';
import { showToast } from '@/presentation/theme/components/toast';
import { useSendCode } from '../hooks/useSignIn';
import { whyNoCode } from '../lib/sign-in-problems';
import type { SentCode } from '../store/useSentCode';

/** It is the `main` button once the code in hand can no longer work. */
export function ResendButton({ sent, main }: { sent: SentCode; main: boolean }): ReactElement {
  const { t } = useTranslation('auth');
  const sendCode = useSendCode();
  const secondsLeft = Math.ceil((sent.resendAt - useNow(SECOND)) / SECOND);

  function resend(): void {
    // Not `mutate`'s callbacks: a new code redraws the form, and this button with it.
    sendCode.mutateAsync(sent).then(
      (delivery) => delivery === 'sent' && showToast(t('code.resent')),
      (error) => showToast(whyNoCode(error), { tone: 'danger' }),
    );
  }

  return (
    <Button
      variant={main ? 'primary' : 'text'}
      size={main ? 'large' : 'medium'}
      label={
        secondsLeft > 0 ? t('code.resendIn', { wait: wordWait(secondsLeft) }) : t('code.resend')
      }
      disabled={secondsLeft > 0}
      loading={sendCode.isPending}
      onPress={resend}
    />
  );
}
